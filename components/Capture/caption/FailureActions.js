import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { retryTranscription } from '../../../tools/actions/editVoiceCaptions';
import { useConnectivity } from '../../../tools/hooks/useConnectivity';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import { useAsyncAction } from '../../Common/useAsyncAction';

// The same recording would fail again for these reasons.
const PERMANENT_FAILURE_REASONS = ['silence', 'damaged_audio', 'too_long'];

/** What an editor can do with a recording that did not become text. */
const FailureActions = ({ captureId, voiceCaption, onType }) => {
  const session = useSession();
  const canEdit = usePermission('edit');
  const { t } = useTranslation();
  const { isOnline } = useConnectivity();
  const params = { captureId, voiceCaptionId: voiceCaption.id };
  const { runAction, isPending } = useAsyncAction(() => retryTranscription(session, params));
  const canRetry = canEdit && !PERMANENT_FAILURE_REASONS.includes(voiceCaption.failureReason);
  // OnlineButton holds this hint inside it, which is too wide for a row of two buttons.
  const offlineHint = isOnline ? undefined : t('common.connectToUse');

  if (!canRetry && !onType) return null;
  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        {canRetry && (
          <Button
            variant="outline"
            isCompact
            icon={isOnline ? 'refresh' : 'cloud-offline-outline'}
            label={t('common.retry')}
            accessibilityHint={offlineHint}
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={runAction}
            style={styles.button}
          />
        )}
        {onType && (
          <Button
            variant="outline"
            isCompact
            icon="create-outline"
            label={t('capture.caption.type')}
            onPress={onType}
            style={styles.button}
          />
        )}
      </View>
      {canRetry && !isOnline && <AppText variant="caption">{offlineHint}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});

export default FailureActions;
