import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { describeExportFile } from '../../tools/api/exports';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import OnlineButton from '../Common/OnlineButton';
import { useCopyText } from '../Common/useCopyText';
import { useServerFile } from '../Common/useServerFile';
import DownloadProgress from '../FileJobs/DownloadProgress';

const ExportDownload = ({ exportJob, isMainAction }) => {
  const { t, formatDate } = useTranslation();
  const { shareFile, cancelDownload, isDownloading, receivedBytes } = useServerFile(
    describeExportFile(exportJob),
    { errorArea: 'exports' },
  );
  const copyLink = useCopyText(exportJob.url, t('exports.linkCopied'));
  const hasLink = exportJob.url !== null;

  return (
    <>
      {isDownloading ? (
        <DownloadProgress
          receivedBytes={receivedBytes}
          sizeBytes={exportJob.sizeBytes}
          onCancel={cancelDownload}
        />
      ) : (
        <View style={styles.buttons}>
          <OnlineButton
            variant={isMainAction ? 'filled' : 'outline'}
            icon="download-outline"
            label={t('exports.download')}
            onPress={shareFile}
            style={styles.button}
          />
          {hasLink && (
            <OnlineButton
              variant="outline"
              icon="link-outline"
              label={t('exports.copyLink')}
              onPress={copyLink}
              style={styles.button}
            />
          )}
        </View>
      )}
      {hasLink && (
        <AppText variant="detail">
          {t('exports.linkHint', { date: formatDate(exportJob.expiresAt) })}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default ExportDownload;
