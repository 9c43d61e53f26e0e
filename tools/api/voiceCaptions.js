/** @returns {Promise<import('./schema').components['schemas']['VoiceCaption']>} */
export const postVoiceCaption = async (client, voiceCaption) => {
  const { data } = await client.post('/voice-captions', voiceCaption);
  return data;
};

/** @returns {Promise<import('./schema').components['schemas']['Capture']>} */
export const postVoiceCaptionRetry = async (client, voiceCaptionId) => {
  const { data } = await client.post(`/voice-captions/${voiceCaptionId}/retry`);
  return data;
};

/** @returns {Promise<null>} */
export const requestVoiceCaptionDeletion = async (client, voiceCaptionId) => {
  const { data } = await client.delete(`/voice-captions/${voiceCaptionId}`);
  return data;
};

export const getVoiceCaptionFileRoute = (voiceCaptionId) =>
  `/voice-captions/${voiceCaptionId}/file`;
