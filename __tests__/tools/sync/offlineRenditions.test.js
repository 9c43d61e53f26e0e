import { createProject } from '../../../dev/apiClient/projects';
import { setProjectKeptOffline } from '../../../tools/actions/manageStorage';
import { listKeptProjects } from '../../../tools/database/offlineRenditions';
import { getRenditionFile } from '../../../tools/database/renditionFiles';
import { getOfflineDirectory } from '../../../tools/domain/accountPaths';
import { answerMatching, buildErrorResponse, isFileUpload } from '../../support/interceptors';
import { listFileNames } from '../../support/phoneFiles';
import { startMemberPhone } from '../../support/startMemberPhone';
import { PHOTO_SIZE_BYTES, uploadPhoto } from '../../support/uploadPhoto';

let server, team, projectId, phone;

beforeEach(async () => {
  ({ server, team, projectId, phone } = await startMemberPhone());
});

const uploadOnDay = async (day, fields) => {
  const takenAt = `2026-03-0${day}T09:00:00Z`;
  return (await uploadPhoto(team.admin, { projectId, takenAt, ...fields })).id;
};

const syncRenditions = async () => {
  await phone.session.sync.pullChanges();
  await phone.session.sync.downloadRenditions();
};

const setKeptOffline = async (isKeptOffline) => {
  await setProjectKeptOffline(phone.session, { projectId, isKeptOffline });
  await syncRenditions();
};

const setBudget = (fileCount) =>
  phone.runtime.stores.settings.setState({ thumbnailBudgetBytes: fileCount * PHOTO_SIZE_BYTES });

const getFile = (captureId, variant = 'thumbnail') =>
  phone.runQuery(getRenditionFile, { captureId, variant });

const listStoredFiles = () => listFileNames(phone, getOfflineDirectory(phone.session, team.id));

const listRequestedIds = () =>
  phone.requests
    .filter(({ path }) => path.includes('variant='))
    .map(({ path }) => path.split('/')[2]);

it('downloads the thumbnails of an active project once, newest first', async () => {
  const captureIds = [await uploadOnDay(1), await uploadOnDay(2), await uploadOnDay(3)];

  await syncRenditions();
  await syncRenditions();

  expect(listRequestedIds()).toEqual(captureIds.reverse());
});

it('downloads nothing of an archived project', async () => {
  await uploadOnDay(1);
  await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });

  await syncRenditions();

  expect(listRequestedIds()).toEqual([]);
});

it.each([
  [true, 0],
  [false, 1],
])('on cellular with wifiOnly %s, downloads %i thumbnails', async (wifiOnly, expectedCount) => {
  await uploadOnDay(1);
  phone.controls.setConnectionType('cellular');
  phone.runtime.stores.settings.setState({ wifiOnly });

  await syncRenditions();

  expect(listRequestedIds()).toHaveLength(expectedCount);
});

it('waits while an upload is in progress', async () => {
  await uploadOnDay(1);
  phone.interceptRequests(answerMatching(isFileUpload, () => new Promise(() => {})));
  await phone.takePhoto({ projectId });

  await syncRenditions();

  expect(listRequestedIds()).toEqual([]);
});

it('leaves the last free space to the camera', async () => {
  await uploadOnDay(1);
  phone.controls.setFreeBytes(500_000_000);

  await syncRenditions();

  expect(listRequestedIds()).toEqual([]);
});

it('continues past a thumbnail that fails', async () => {
  const [olderId, failingId] = [await uploadOnDay(1), await uploadOnDay(2)];
  phone.interceptRequests(
    answerMatching(
      ({ path }) => path.includes(failingId),
      () => buildErrorResponse(500, 'server_error'),
    ),
  );

  await syncRenditions();

  expect(await getFile(olderId)).toBeTruthy();
});

it('stores no page that a captive portal sent in place of a thumbnail', async () => {
  const captureId = await uploadOnDay(1);
  await phone.finishSync();
  phone.interceptRequests(() => new Response('<html>Sign in to Wi-Fi</html>'));

  await phone.session.sync.downloadRenditions();

  expect(await getFile(captureId)).toBeFalsy();
});

it('evicts the oldest thumbnail when the budget is exceeded', async () => {
  const [oldestId, newerId] = [await uploadOnDay(1), await uploadOnDay(2), await uploadOnDay(3)];
  setBudget(1);

  await syncRenditions();

  expect(await getFile(oldestId)).toBeFalsy();
  expect(await getFile(newerId)).toBeTruthy();
});

it('does not download an evicted thumbnail again', async () => {
  for (const day of [1, 2, 3]) await uploadOnDay(day);
  setBudget(1);
  await syncRenditions();
  phone.requests.length = 0;

  await syncRenditions();

  expect(listRequestedIds()).toEqual([]);
});

it('keeps a project cover that is older than the budget allows', async () => {
  const oldProject = await createProject(team.admin);
  const coverId = await uploadOnDay(1, { projectId: oldProject.id });
  for (const day of [2, 3, 4]) await uploadOnDay(day);
  setBudget(1);

  await syncRenditions();

  expect(await getFile(coverId)).toBeTruthy();
});

it('replaces a thumbnail whose rendition key changed', async () => {
  const captureId = await uploadOnDay(1);
  await syncRenditions();
  server.state.teams.get(team.id).updateEntity('capture', captureId, { renditionKey: 'annotated' });

  await syncRenditions();

  expect(listStoredFiles()).toEqual([expect.stringContaining('annotated')]);
});

it('deletes the thumbnail of a deleted capture', async () => {
  const captureId = await uploadOnDay(1);
  await syncRenditions();
  await team.admin.api.delete(`/captures/${captureId}`);

  await syncRenditions();

  expect(listStoredFiles()).toEqual([]);
});

it('deletes the thumbnails of a team that removed the user', async () => {
  await uploadOnDay(1);
  await syncRenditions();
  await team.admin.api.delete(`/members/${team.member.id}`);

  await phone.finishSync();

  expect(listStoredFiles()).toEqual([]);
});

describe('a project that is kept offline', () => {
  it('gets its thumbnails and previews, also when it is archived', async () => {
    await uploadOnDay(1);
    await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });

    await setKeptOffline(true);

    expect(await phone.runQuery(listKeptProjects)).toMatchObject([
      { id: projectId, fileCount: 2, heldCount: 2, sizeBytes: 2 * PHOTO_SIZE_BYTES },
    ]);
  });

  it('is exempt from the budget', async () => {
    for (const day of [1, 2, 3]) await uploadOnDay(day);
    setBudget(1);

    await setKeptOffline(true);

    expect(listStoredFiles()).toHaveLength(6);
  });

  it('loses only its previews when it is no longer kept', async () => {
    await uploadOnDay(1);
    await setKeptOffline(true);

    await setKeptOffline(false);

    expect(listStoredFiles()).toEqual([expect.stringContaining('thumbnail')]);
  });
});
