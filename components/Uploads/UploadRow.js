import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isUploadBlocked } from '../../tools/domain/uploadSummary';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useSentBytes } from '../../tools/hooks/useUploadQueue';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import ProgressBar from '../Common/ProgressBar';
import Touchable from '../Common/Touchable';
import UploadStatusText from './UploadStatusText';
import UploadThumbnail from './UploadThumbnail';
import { useUploadDescription } from './useUploadDescription';

const RETRYABLE_STATUSES = ['retrying', 'failed'];

const STATUS_ICONS = {
  sending: { name: 'arrow-up-circle', color: 'accent' },
  queued: { name: 'time-outline', color: 'muted' },
  waitingForWifi: { name: 'time-outline', color: 'warning' },
  offline: { name: 'time-outline', color: 'warning' },
  refused: { name: 'alert-circle', color: 'danger' },
};

const UploadRow = ({ upload, onPress, onRetry }) => {
  const { t } = useTranslation();
  const description = useUploadDescription(upload);
  const sentBytes = useSentBytes(upload);
  const isBlocked = isUploadBlocked(upload);
  const canRetry = RETRYABLE_STATUSES.includes(upload.status);
  const hasProgress = !isBlocked && (upload.status === 'sending' || sentBytes > 0);

  return (
    <>
      <Touchable onPress={onPress} style={styles.body}>
        <UploadThumbnail upload={upload} />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={1}>
            {upload.projectName ?? t('uploads.noProject')}
          </AppText>
          <AppText variant="detail" color="body" numberOfLines={2}>
            {description}
          </AppText>
          <UploadStatusText
            upload={upload}
            sentBytes={sentBytes}
            color={isBlocked ? 'danger' : 'muted'}
          />
          {hasProgress && (
            <ProgressBar
              key={upload.id}
              progress={sentBytes / upload.sizeBytes}
              style={styles.progress}
            />
          )}
        </View>
        {!canRetry && <Icon {...STATUS_ICONS[upload.status]} />}
      </Touchable>
      {canRetry && (
        <IconButton
          variant="outline"
          icon="refresh"
          label={t('uploads.retry')}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  progress: { marginTop: spacing.xs + 2 },
  retry: { alignSelf: 'center', marginRight: spacing.md },
});

export default UploadRow;
