import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { deleteVoiceCaption, retryTranscription } from '../../../tools/actions/editVoiceCaptions';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Button from '../../Common/Button';
import ConfirmSheet from '../../Common/ConfirmSheet';
import IconButton from '../../Common/IconButton';
import OnlineButton from '../../Common/OnlineButton';
import { useAsyncAction } from '../../Common/useAsyncAction';
import { useCanDelete } from '../useCanDelete';

/** What an editor can do with a recording that did not become text. */
const FailureActions = ({ captureId, voiceCaption, onType }) => {
  const session = useSession();
  const canEdit = usePermission('edit');
  const canDelete = useCanDelete(voiceCaption);
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const params = { captureId, voiceCaptionId: voiceCaption.id };
  const { runAction, isPending } = useAsyncAction(() => retryTranscription(session, params));

  if (!canEdit) return null;
  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        <OnlineButton
          variant="outline"
          isCompact
          label={t('common.retry')}
          isLoading={isPending}
          onPress={runAction}
          style={styles.button}
        />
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
      {canDelete && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('capture.caption.delete.action')}
          onPress={() => setIsConfirming(true)}
          style={styles.delete}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('capture.caption.delete.title')}
        message={t('capture.caption.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteVoiceCaption(session, params)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  delete: { marginRight: -spacing.md },
});

export default FailureActions;
