import { uploadCapture } from '../../dev/apiClient/captures';
import { waitUntil } from '../../dev/stack/waitUntil';
import { createJpeg } from '../support/media';
import {
  listChildPids,
  readMemoryUsage,
  setResourceLimit,
  stopProcess,
} from '../support/processes';
import { uploadInChunks } from '../support/uploadInChunks';
import { createBlankImage } from './bombs';
import { test as base, expect } from './fixtures';

const GIBIBYTE = 1024 ** 3;
const LARGEST_IMAGES = {
  PNG: () => createBlankImage(210).png(),
  'PNG with transparency': () => createBlankImage(210, 4).png(),
  'progressive JPEG': () =>
    createBlankImage(210).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
};

const test = base.extend({
  poolProcess: async ({ stack }, provide) => {
    const worker = stack.startWorker({ queues: 'default', args: ['--concurrency', '1'] });
    await provide({ pid: await waitUntil('the worker forks', () => listChildPids(worker)[0]) });
    await stopProcess(worker);
  },
});

for (const [description, createImage] of Object.entries(LARGEST_IMAGES)) {
  test(`a ${description} of 210 megapixels gets its renditions within 2 GiB`, async ({
    team,
    projectId,
    poolProcess,
  }) => {
    await setResourceLimit(poolProcess.pid, 'data', 2 * GIBIBYTE);
    const content = await createImage().toBuffer();

    const capture = await uploadCapture(team.member, { projectId, content });

    console.log(readMemoryUsage(poolProcess));
    expect(capture.renditionKey).toBe(capture.id);
  });
}

test("an image too large for the worker's memory fails alone", async ({
  team,
  projectId,
  poolProcess,
}) => {
  await setResourceLimit(poolProcess.pid, 'data', GIBIBYTE / 2);
  const content = await LARGEST_IMAGES.PNG().toBuffer();
  const { id } = await uploadInChunks(team.member, { projectId, content });

  const nextCapture = await uploadCapture(team.member, { projectId, content: await createJpeg() });

  expect([await team.member.api.get(`/captures/${id}`), nextCapture]).toMatchObject([
    { uploadState: 'uploaded', renditionKey: null },
    { renditionKey: nextCapture.id },
  ]);
});
