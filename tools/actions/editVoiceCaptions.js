import { postVoiceCaptionRetry } from '../api/voiceCaptions';
import { commitEdit } from '../sync/enqueueEdits';

/** Needs the network. */
export const retryTranscription = async ({ client, sync }, { voiceCaptionId }) => {
  await postVoiceCaptionRetry(client, voiceCaptionId);
  await sync.pullChanges();
};

export const deleteVoiceCaption = (session, { captureId, voiceCaptionId }) =>
  commitEdit(session, {
    operation: 'deleteVoiceCaption',
    entityId: captureId,
    payload: { voiceCaptionId },
  });
