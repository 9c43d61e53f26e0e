import { createCapture } from '../../dev/apiClient/captures';
import { RECORDING, uploadVoiceCaption } from '../../dev/apiClient/voiceCaptions';
import { test as contractTest, expect } from '../support/contractFixtures';

const test = contractTest.extend({
  voiceCaption: async ({ team: { member }, project }, provide) => {
    const { id: captureId } = await createCapture(member, { projectId: project.id });
    await provide({ captureId, id: await uploadVoiceCaption(member, { captureId }) });
  },
});

test('a voice caption is part of its capture', async ({ team: { viewer }, voiceCaption }) => {
  const { voiceCaptions } = await viewer.api.get(`/captures/${voiceCaption.captureId}`);

  expect(voiceCaptions).toMatchObject([{ id: voiceCaption.id, uploadState: 'uploaded' }]);
});

test('the audio downloads unchanged', async ({ team: { viewer }, voiceCaption }) => {
  const audio = await viewer.api.downloadFile(`/voice-captions/${voiceCaption.id}/file`);

  expect(audio.equals(RECORDING)).toBe(true);
});

test('a deleted voice caption leaves its capture', async ({ team: { member }, voiceCaption }) => {
  await member.api.delete(`/voice-captions/${voiceCaption.id}`);

  const { voiceCaptions } = await member.api.get(`/captures/${voiceCaption.captureId}`);
  expect(voiceCaptions).toEqual([]);
});
