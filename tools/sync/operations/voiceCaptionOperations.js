import { fetchCapture } from '../../api/captures';
import { postVoiceCaption } from '../../api/voiceCaptions';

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
};
