import { uploadVoiceCaption } from '../../apiClient/voiceCaptions';

export const seedVoiceCaptions = async ({ member, stainCapture }) => {
  await uploadVoiceCaption(member, { captureId: stainCapture.id });
};
