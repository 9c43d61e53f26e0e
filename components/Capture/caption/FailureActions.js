import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { retryTranscription } from '../../../tools/actions/editVoiceCaptions';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Button from '../../Common/Button';
import OnlineButton from '../../Common/OnlineButton';
import { useAsyncAction } from '../../Common/useAsyncAction';

// The same recording would fail again for these reasons.
const PERMANENT_FAILURE_REASONS = ['silence', 'damaged_audio', 'too_long'];

/** What an editor can do with a recording that did not become text. */
const FailureActions = ({ captureId, voiceCaption, onType }) => {
  const session = useSession();
  const canEdit = usePermission('edit');
  const { t } = useTranslation();
  const params = { captureId, voiceCaptionId: voiceCaption.id };
  const { runAction, isPending } = useAsyncAction(() => retryTranscription(session, params));
  const canRetry = canEdit && !PERMANENT_FAILURE_REASONS.includes(voiceCaption.failureReason);

  if (!canRetry && !onType) return null;
  return (
    <View style={styles.row}>
      {canRetry && (
        <OnlineButton
          variant="outline"
          isCompact
          label={t('common.retry')}
          isLoading={isPending}
          onPress={runAction}
          style={styles.button}
        />
      )}
      {onType && (
        <Button
          variant="outline"
          isCompact
          label={t('capture.caption.type')}
          onPress={onType}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});

export default FailureActions;
