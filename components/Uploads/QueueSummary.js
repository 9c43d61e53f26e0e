import { sendQueuedUploadsOnCellular } from '../../tools/actions/manageUploads';
import { summarizeUploads } from '../../tools/domain/uploadSummary';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import { useAsyncAction } from '../Common/useAsyncAction';

const APPEARANCES = {
  sending: { tone: 'accent', icon: 'cloud-upload' },
  waitingForWifi: { tone: 'warning', icon: 'wifi' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
  unreachable: { tone: 'warning', icon: 'cloud-offline', canRetry: true },
  retrying: { tone: 'warning', icon: 'time', canRetry: true },
  blocked: { tone: 'danger', icon: 'alert-circle', canRetry: true },
};

const QueueSummary = ({ uploads, refusedCreateCount, onRetry }) => {
  const session = useSession();
  const { t, formatBytes } = useTranslation();
  const { connectionType } = useConnectivity();
  const { runAction: sendOnCellular } = useAsyncAction(() => sendQueuedUploadsOnCellular(session));
  const summary = summarizeUploads(uploads, refusedCreateCount);
  const state =
    summary.state === 'offline' && connectionType !== 'none' ? 'unreachable' : summary.state;
  const { tone, icon, canRetry } = APPEARANCES[state];
  const values = { count: summary.count, size: formatBytes(summary.remainingBytes) };

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(`uploads.summary.${state}.title`, values)}
      message={t(`uploads.summary.${state}.message`, values)}
    >
      {state === 'waitingForWifi' && (
        <Button
          variant="outline"
          label={t('uploads.sendOnCellular')}
          hint={t('uploads.cellularUsage', values)}
          onPress={sendOnCellular}
        />
      )}
      {canRetry && (
        <Button variant="outline" icon="refresh" label={t('uploads.retryAll')} onPress={onRetry} />
      )}
    </Banner>
  );
};

export default QueueSummary;
