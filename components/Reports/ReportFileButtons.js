import { useTranslation } from '../../tools/hooks/useTranslation';
import OnlineButton from '../Common/OnlineButton';
import DownloadProgress from '../FileJobs/DownloadProgress';
import { useReportFile } from './useReportFile';

/** The server opens no outdated report in a browser, so its main action is `onReplace`. */
const ReportFileButtons = ({ report, onReplace }) => {
  const { t } = useTranslation();
  const file = useReportFile(report);
  const isOutdated = report.hasWithdrawnContent;

  return (
    <>
      {!isOutdated && (
        <OnlineButton
          variant="outline"
          label={t('reports.open')}
          icon="open-outline"
          isLoading={file.isOpening}
          onPress={file.openFile}
        />
      )}
      {file.isDownloading ? (
        <DownloadProgress
          receivedBytes={file.receivedBytes}
          sizeBytes={report.sizeBytes}
          onCancel={file.cancelDownload}
        />
      ) : (
        <OnlineButton
          variant={isOutdated ? 'outline' : 'filled'}
          label={isOutdated ? t('reports.outdated.share') : t('reports.share')}
          icon="share-outline"
          onPress={file.shareFile}
        />
      )}
      {isOutdated && onReplace && (
        <OnlineButton label={t('reports.newReport')} icon="add" onPress={onReplace} />
      )}
    </>
  );
};

export default ReportFileButtons;
