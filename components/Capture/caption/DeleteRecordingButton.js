import { useState } from 'react';

import { deleteVoiceCaption } from '../../../tools/actions/editVoiceCaptions';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ConfirmSheet from '../../Common/ConfirmSheet';
import IconButton from '../../Common/IconButton';

const DeleteRecordingButton = ({ captureId, voiceCaptionId }) => {
  const session = useSession();
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('capture.caption.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('capture.caption.delete.title')}
        message={t('capture.caption.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteVoiceCaption(session, { captureId, voiceCaptionId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteRecordingButton;
