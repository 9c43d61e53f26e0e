import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY } from '../stack/paths';

export const RECORDING = fs.readFileSync(
  path.join(DEV_DIRECTORY, 'fakes/audio/water-stain-on-ceiling.m4a'),
);

/** Adds the spoken words "water stain on ceiling" to a capture, and resolves with the caption's id. */
export const uploadVoiceCaption = async ({ api }, { captureId }) => {
  const id = randomUUID();
  await api.post('/voice-captions', { id, captureId, language: 'en', sizeBytes: RECORDING.length });
  await api.uploadFile(`/voice-captions/${id}/file`, RECORDING);
  return id;
};
