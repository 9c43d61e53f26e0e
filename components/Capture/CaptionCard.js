import { useState } from 'react';

import maxLengths from '../../constants/maxLengths.json';
import { updateCapture } from '../../tools/actions/editCaptures';
import { hasTypedCaption } from '../../tools/domain/voiceCaptions';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useItemTitle } from '../Checklists/useItemTitle';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import PromptSheet from '../Common/PromptSheet';
import CaptionRow from './caption/CaptionRow';
import VoiceCaptionRow from './caption/VoiceCaptionRow';

/** A capture's caption and recordings. `children` are further rows. */
const CaptionCard = ({ capture, isRecording, children }) => {
  const session = useSession();
  const canEdit = usePermission('edit');
  const { t } = useTranslation();
  // The caption as it was when the editor opened, or null while that is closed.
  const [initialCaption, setInitialCaption] = useState(null);
  const itemTitle = useItemTitle(capture);
  const showsItemTitle = Boolean(itemTitle) && !capture.caption;
  const isTyped = hasTypedCaption(capture);
  const isEmpty = !isTyped && capture.voiceCaptions.length === 0;
  const openEditor = canEdit ? () => setInitialCaption(capture.caption) : undefined;

  const saveCaption = async (caption) => {
    if (caption === initialCaption) return;
    await updateCapture(session, { captureId: capture.id, fields: { caption } });
  };

  if (isEmpty && !canEdit && !showsItemTitle) return null;
  return (
    <>
      <Card hasDividers>
        {showsItemTitle && (
          <ListRow
            icon="checkbox-outline"
            iconColor="success"
            title={itemTitle}
            subtitle={t('checklists.item.label')}
            isStrong
          />
        )}
        {isEmpty && canEdit && (
          <ListRow
            icon="create-outline"
            iconColor="accent"
            title={t('capture.caption.add')}
            hasChevron={false}
            onPress={openEditor}
          />
        )}
        {isTyped && <CaptionRow text={capture.caption} onEdit={openEditor} />}
        {capture.voiceCaptions.map((voiceCaption, index) => (
          <VoiceCaptionRow
            key={voiceCaption.id}
            captureId={capture.id}
            voiceCaption={voiceCaption}
            isSuperseded={isTyped}
            isRecording={isRecording}
            onEdit={!isTyped && index === 0 ? openEditor : undefined}
            onType={isTyped ? undefined : openEditor}
          />
        ))}
        {children}
      </Card>
      <PromptSheet
        isVisible={initialCaption !== null}
        title={initialCaption ? t('capture.caption.edit') : t('capture.caption.add')}
        subtitle={t('capture.caption.hint')}
        label={t('capture.caption.field')}
        initialValue={initialCaption}
        isRequired={false}
        multiline
        maxLength={maxLengths.PatchedCaptureUpdateRequest.caption}
        onSubmit={saveCaption}
        onClose={() => setInitialCaption(null)}
      />
    </>
  );
};

export default CaptionCard;
