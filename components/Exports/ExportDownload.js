import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { describeExportFile } from '../../tools/api/exports';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import OnlineButton from '../Common/OnlineButton';
import { useCopyText } from '../Common/useCopyText';
import { useServerFile } from '../Common/useServerFile';
import JobProgress from '../FileJobs/JobProgress';

const ExportDownload = ({ exportJob }) => {
  const { t, formatBytes, formatLongDate } = useTranslation();
  const { shareFile, cancelDownload, isDownloading, receivedBytes } = useServerFile(
    describeExportFile(exportJob),
    { errorArea: 'exports' },
  );
  const copyLink = useCopyText(exportJob.url, t('exports.linkCopied'));

  const progressLabel = t('exports.downloading', {
    received: formatBytes(receivedBytes),
    total: formatBytes(exportJob.sizeBytes),
  });

  return (
    <>
      {isDownloading ? (
        <View style={styles.download}>
          <JobProgress
            label={progressLabel}
            progress={receivedBytes / exportJob.sizeBytes}
            style={styles.progress}
          />
          <Button variant="text" label={t('common.cancel')} onPress={cancelDownload} />
        </View>
      ) : (
        <View style={styles.buttons}>
          <OnlineButton
            variant="outline"
            icon="download-outline"
            label={t('exports.download')}
            onPress={shareFile}
            style={styles.button}
          />
          <OnlineButton
            variant="outline"
            icon="link-outline"
            label={t('exports.copyLink')}
            onPress={copyLink}
            style={styles.button}
          />
        </View>
      )}
      <AppText variant="detail">
        {t('exports.linkHint', { date: formatLongDate(exportJob.expiresAt) })}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  download: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  progress: { flex: 1 },
});

export default ExportDownload;
