import maxLengths from '../../../constants/maxLengths.json';
import { updateCapture } from '../../../tools/actions/editCaptures';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import PromptSheet from '../../Common/PromptSheet';

const CaptionSheet = ({ photo, number, onClose }) => {
  const { t } = useTranslation();
  const session = useSession();

  const saveCaption = async (caption) => {
    // Saving marks the caption as typed, which stops a late transcript from filling it in.
    if (caption === photo.caption) return;
    await updateCapture(session, { captureId: photo.id, fields: { caption } });
  };

  return (
    <PromptSheet
      isVisible
      title={t('reports.photos.numbered', { number })}
      label={t('reports.photos.caption')}
      hint={t('reports.photos.captionHint')}
      initialValue={photo.caption}
      isRequired={false}
      maxLength={maxLengths.PatchedCaptureUpdateRequest.caption}
      multiline
      onSubmit={saveCaption}
      onClose={onClose}
    />
  );
};

export default CaptionSheet;
