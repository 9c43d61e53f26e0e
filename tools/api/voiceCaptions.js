/** @returns {Promise<import('./schema').components['schemas']['VoiceCaption']>} */
export const postVoiceCaption = async (client, voiceCaption) => {
  const { data } = await client.post('/voice-captions', voiceCaption);
  return data;
};
