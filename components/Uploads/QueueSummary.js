import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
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

const QueueSummary = ({ uploads, onRetry }) => {
  const session = useSession();
  const { t, formatBytes } = useTranslation();
  const { connectionType } = useConnectivity();
  const { runAction: sendOnCellular } = useAsyncAction(() => sendQueuedUploadsOnCellular(session));
  const summary = summarizeUploads(uploads);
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
          label={t('uploads.sendOnCellular', values)}
          onPress={sendOnCellular}
          style={styles.sendButton}
        />
      )}
      {canRetry && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('uploads.retryAll')}
          onPress={() => onRetry(uploads)}
        />
      )}
    </Banner>
  );
};

const styles = StyleSheet.create({
  sendButton: { paddingVertical: spacing.sm },
});

export default QueueSummary;
