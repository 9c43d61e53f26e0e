import { useNowMs } from '../../tools/hooks/useNowMs';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';

const RetryCountdown = ({ retryAtMs }) => {
  const { t, formatDuration } = useTranslation();
  const remainingS = Math.max(0, retryAtMs - useNowMs(1000)) / 1000;

  return t('uploads.status.retrying', { duration: formatDuration(remainingS) });
};

/** Says how far an upload is, or why it waits. */
const UploadStatusText = ({ upload, sentBytes, color }) => {
  const { t, formatBytes, getErrorMessage } = useTranslation();
  const { status, sizeBytes, refusalCode, failureCount, retryAtMs } = upload;
  const sizes = { sent: formatBytes(sentBytes), size: formatBytes(sizeBytes) };

  const renderStatus = () => {
    if (status === 'sending') return t('uploads.status.sending', sizes);
    if (status === 'refused') return getErrorMessage(refusalCode, 'uploads');
    if (status === 'failed') return t('uploads.status.failed', { count: failureCount });
    if (status === 'retrying') return <RetryCountdown retryAtMs={retryAtMs} />;
    if (sentBytes > 0) return t('uploads.status.paused', sizes);
    return `${sizes.size} · ${t(`uploads.status.${status}`)}`;
  };

  return (
    <AppText variant="detail" color={color}>
      {renderStatus()}
    </AppText>
  );
};

export default UploadStatusText;
