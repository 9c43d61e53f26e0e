import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, spacing } from '../../constants/theme';
import { getReceivedSiteTime } from '../../tools/domain/captureTime';
import { NEARBY_RADIUS_M, computeDistanceMeters } from '../../tools/domain/distance';
import { formatCoordinates } from '../../tools/domain/formatCoordinates';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { useLocalUpload } from '../../tools/hooks/useLocalUpload';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useSentBytes } from '../../tools/hooks/useUploadQueue';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import UploadStatusText from '../Uploads/UploadStatusText';

const FactRow = (rowProps) => <ListRow style={styles.row} {...rowProps} />;

const LocationRow = ({ capture, project }) => {
  const { t, formatDistance } = useTranslation();
  const { lat, accuracyM, isLocationMocked } = capture;
  if (lat === null) return <FactRow icon="location-outline" title={t('capture.location.none')} />;

  const getTitle = () => {
    if (!project || project.lat === null) return t('capture.location.recorded');
    const distanceM = computeDistanceMeters(capture, project);
    return t(distanceM <= NEARBY_RADIUS_M ? 'capture.location.near' : 'capture.location.far', {
      project: getProjectTitle(project),
      distance: formatDistance(distanceM),
    });
  };
  const accuracy =
    accuracyM !== null && t('capture.location.accuracy', { distance: formatDistance(accuracyM) });

  return (
    <FactRow
      icon={isLocationMocked ? 'warning-outline' : 'location-outline'}
      iconColor={isLocationMocked ? 'warning' : 'muted'}
      title={getTitle()}
      subtitle={[formatCoordinates(capture), accuracy].filter(Boolean).join(' · ')}
    >
      {isLocationMocked && (
        <AppText variant="detail" color="warning">
          {t('capture.location.mocked')}
        </AppText>
      )}
    </FactRow>
  );
};

const UnsentRow = ({ upload }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const sentBytes = useSentBytes(upload);
  const isBlocked = isUploadBlocked(upload);

  return (
    <FactRow
      icon={isBlocked ? 'alert-circle-outline' : 'cloud-upload-outline'}
      iconColor={isBlocked ? 'danger' : 'warning'}
      title={t('capture.upload.unsent')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Uploads' })}
    >
      <UploadStatusText upload={upload} sentBytes={sentBytes} />
    </FactRow>
  );
};

/** When, where and by whom a capture was taken, and whether the server holds it. */
const CaptureFacts = ({ capture, project, onOpenEvidence }) => {
  const { t, formatSiteDateTime } = useTranslation();
  const upload = useLocalUpload(capture.id);
  const name = capture.authorName ?? t('common.formerMember');
  const receivedAt = getReceivedSiteTime(capture);

  return (
    <View style={styles.rows}>
      <FactRow
        icon="time-outline"
        title={formatSiteDateTime(capture.takenAt)}
        subtitle={t(`capture.author.${capture.source}`, { name })}
      />
      <LocationRow capture={capture} project={project} />
      {capture.isUnsent && upload && upload.status !== 'uploaded' && <UnsentRow upload={upload} />}
      {!capture.isUnsent && (
        <FactRow
          icon="shield-checkmark-outline"
          iconColor="success"
          title={t('capture.upload.done')}
          subtitle={
            receivedAt && t('capture.upload.received', { time: formatSiteDateTime(receivedAt) })
          }
          onPress={onOpenEvidence}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { marginTop: -spacing.xs },
  row: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.xs, paddingVertical: 6 },
});

export default CaptureFacts;
