import { uploadVoiceCaption } from '../../apiClient/voiceCaptions';

export const seedVoiceCaptions = async ({ member, captures }) => {
  const capture = captures.water.find(({ caption }) => caption.startsWith('Water stain'));
  await uploadVoiceCaption(member, { captureId: capture.id });
};
