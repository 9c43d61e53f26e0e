import { createProject } from '../../dev/apiClient/projects';
import { listUnsentUploads } from '../../tools/database/uploadQueue';
import { expect, test } from '../support/fixtures';
import { computeSha256, createJpeg } from '../support/media';
import { sendUntilEmpty } from './sendUntilEmpty';
import { startCuttingProxy } from './startCuttingProxy';

const PHOTO_SIZE_BYTES = 4_000_000;
const CUT_INTERVAL_BYTES = 2_000_000;

// What the phone reports as its connection after each cut, until Wi-Fi returns at the next tick.
const CONNECTION_TYPES_BY_FAILURE = {
  'resets its connections': 'wifi',
  'goes offline': 'none',
  'drops to cellular': 'cellular',
};

const takePhotosOffline = async (phone, { projectId, contents }) => {
  phone.controls.setConnectionType('none');
  const captureIds = [];
  for (const content of contents) captureIds.push(await phone.takePhoto({ projectId, content }));
  phone.controls.setConnectionType('wifi');
  return captureIds;
};

const createPhotos = (length) =>
  Promise.all(Array.from({ length }, () => createJpeg(PHOTO_SIZE_BYTES)));

const fetchSha256s = ({ api }, captureIds) =>
  Promise.all(captureIds.map(async (id) => (await api.get(`/captures/${id}`)).sha256));

for (const [failure, connectionType] of Object.entries(CONNECTION_TYPES_BY_FAILURE)) {
  for (const photoCount of [1, 5]) {
    test(`${photoCount} × 4 MB arrive over a link that ${failure} after every 2 MB`, async ({
      stack,
      team,
      startPhone,
    }) => {
      const { id: projectId } = await createProject(team.admin);
      const { apiUrl, counters } = await startCuttingProxy({
        targetPort: stack.settings.ports.api,
        cutIntervalBytes: CUT_INTERVAL_BYTES,
        onCut: () => phone.controls.setConnectionType(connectionType),
      });
      const phone = await startPhone({ account: team.member, server: { apiUrl, fetch } });
      const contents = await createPhotos(photoCount);
      const captureIds = await takePhotosOffline(phone, { projectId, contents });

      const waitMs = await sendUntilEmpty(phone, {
        onTick: () => phone.controls.setConnectionType('wifi'),
      });

      const sentRatio = counters.sentBytes / (photoCount * PHOTO_SIZE_BYTES);
      console.log({ cutCount: counters.cutCount, sentRatio, waitS: waitMs / 1000 });
      expect(await fetchSha256s(team.admin, captureIds)).toEqual(contents.map(computeSha256));
    });
  }
}

test('a refused file delays no other', async ({ team, startPhone }) => {
  const { id: projectId } = await createProject(team.admin);
  const phone = await startPhone({ account: team.member });
  const contents = [Buffer.from('not an image'), ...(await createPhotos(5))];
  const [refusedId] = await takePhotosOffline(phone, { projectId, contents });

  // The manual clock stands still, so a file that waited for any back-off would stay unsent.
  await phone.finishSync();

  expect(await phone.runQuery(listUnsentUploads)).toMatchObject([
    { id: refusedId, refusalCode: 'invalid_media' },
  ]);
});
