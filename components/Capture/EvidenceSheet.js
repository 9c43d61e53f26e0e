import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getReceivedSiteTime } from '../../tools/domain/captureTime';
import { formatCoordinates } from '../../tools/domain/formatCoordinates';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import CopyField from '../Common/CopyField';
import Sheet from '../Common/Sheet';

/** Shows values side by side. Each key names its label under capture.evidence. */
const FieldRow = ({ values }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {Object.entries(values).map(([name, value]) => (
        <View key={name} accessible style={styles.field}>
          <AppText variant="detail">{t(`capture.evidence.${name}`)}</AppText>
          <AppText variant="label" color="text">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const EvidenceSheet = ({ capture, ...sheetProps }) => {
  const { t, formatBytes, formatDistance, formatSiteDateWithYear, formatSiteTime } =
    useTranslation();
  const { accuracyM, width, height, sha256 } = capture;
  const receivedAt = getReceivedSiteTime(capture);
  const notRecorded = t('capture.evidence.notRecorded');
  const formatTimestamp = (isoTime) =>
    `${formatSiteDateWithYear(isoTime)}\n${formatSiteTime(isoTime)}`;
  const fileDetails = [formatBytes(capture.sizeBytes), width && `${width} × ${height}`];

  return (
    <Sheet
      title={t('capture.evidence.title')}
      subtitle={t('capture.evidence.subtitle')}
      {...sheetProps}
    >
      {capture.isLocationMocked && (
        <Banner icon="warning-outline" message={t('capture.location.mocked')} />
      )}
      <Card hasDividers>
        <FieldRow
          values={{
            takenAt: formatTimestamp(capture.takenAt),
            receivedAt: receivedAt ? formatTimestamp(receivedAt) : t('capture.evidence.notYet'),
          }}
        />
        <FieldRow
          values={{
            location: capture.lat === null ? notRecorded : formatCoordinates(capture),
            accuracy: accuracyM === null ? notRecorded : `±${formatDistance(accuracyM)}`,
          }}
        />
        <FieldRow
          values={{
            source: t(`capture.evidence.sources.${capture.source}`),
            file: fileDetails.filter(Boolean).join('\n'),
          }}
        />
      </Card>
      <View style={styles.checksum}>
        <AppText variant="label" color="body">
          {t('capture.evidence.checksum')}
        </AppText>
        {Boolean(sha256) && <CopyField text={sha256} isMultiline />}
        <AppText variant="detail">
          {sha256 ? t('capture.evidence.checksumHint') : t('capture.evidence.checksumPending')}
        </AppText>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  field: { flex: 1, gap: 2 },
  checksum: { gap: spacing.sm, paddingTop: spacing.xs },
});

export default EvidenceSheet;
