import { createProject } from '../../dev/apiClient/projects';
import { createEmail } from '../../e2e/support/accounts';
import { computeSha256, generateVideoBlocks } from '../support/media';
import { uploadInChunks } from '../support/uploadInChunks';
import { expect, test } from './fixtures';

const VIDEO_SIZE_BYTES = 50_000_000;
const GUESS_COUNT = 60;

test('a file whose chunks reach different processes arrives intact', async ({ team }) => {
  const { id: projectId } = await createProject(team.admin);
  const content = Buffer.concat([...generateVideoBlocks(VIDEO_SIZE_BYTES)]);

  const upload = await uploadInChunks(team.member, { projectId, kind: 'video', content });

  expect(new Set(upload.responses.map(({ headers }) => headers['x-upstream-port'])).size).toBe(2);
  expect(computeSha256(await team.viewer.api.downloadFile(upload.path))).toBe(
    computeSha256(content),
  );
});

test('concurrent password guesses on both processes get 10 attempts in all', async ({ team }) => {
  const json = { email: createEmail(), password: 'wrong password' };
  const sendGuess = () => team.admin.api.sendRequest('POST', '/auth/password', { json });

  const responses = await Promise.all(Array.from({ length: GUESS_COUNT }, sendGuess));

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(400),
    ...Array(GUESS_COUNT - 10).fill(429),
  ]);
});
