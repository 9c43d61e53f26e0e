import { fetchCapture } from '../../api/captures';
import { postVoiceCaption, requestVoiceCaptionDeletion } from '../../api/voiceCaptions';

const SERVER_FIELD_DEFAULTS = {
  uploadState: 'pending',
  transcribeState: 'pending',
  failureReason: null,
  text: null,
};

const appendVoiceCaption = (capture, payload) => {
  if (capture.voiceCaptions.some(({ id }) => id === payload.id)) return capture;
  const voiceCaption = { ...SERVER_FIELD_DEFAULTS, ...payload };
  return { ...capture, voiceCaptions: [...capture.voiceCaptions, voiceCaption] };
};

export const voiceCaptionOperations = {
  createVoiceCaption: {
    entityType: 'capture',
    applyPayload: (capture, payload) => capture && appendVoiceCaption(capture, payload),
    sendRequest: async (client, { entityId, payload: { createdAt, ...voiceCaption } }) => {
      await postVoiceCaption(client, voiceCaption);
      return fetchCapture(client, entityId);
    },
  },
  deleteVoiceCaption: {
    entityType: 'capture',
    applyPayload: (capture, { voiceCaptionId }) =>
      capture && {
        ...capture,
        voiceCaptions: capture.voiceCaptions.filter(({ id }) => id !== voiceCaptionId),
      },
    sendRequest: async (client, { entityId, payload }) => {
      await requestVoiceCaptionDeletion(client, payload.voiceCaptionId);
      return fetchCapture(client, entityId);
    },
  },
};
