import { getCurrentTime } from '../domain/captureTime';
import { saveFile } from './saveFile';

/** Saves the recording at uri as a voice caption of a capture, and returns its id. */
export const saveVoiceCaption = async (session, { captureId, language, uri, durationS }) => {
  const { clock, createId } = session.services;
  const payload = {
    id: createId(),
    captureId,
    language,
    durationS,
    createdAt: getCurrentTime(clock),
  };
  await saveFile(session, {
    kind: 'voiceCaption',
    extension: 'm4a',
    edit: { operation: 'createVoiceCaption', entityId: captureId, payload },
    createFile: async () => ({ uri }),
  });
  return payload.id;
};
