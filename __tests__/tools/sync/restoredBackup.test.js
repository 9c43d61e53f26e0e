import {
  deleteCaptures,
  restoreCaptures,
  updateCapture,
} from '../../../tools/actions/editCaptures';
import { getCapture } from '../../../tools/database/captures';
import {
  answerMatching,
  buildErrorResponse,
  isCaptureCreate,
  isFileUpload,
  isPatch,
} from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

let server, team, phone, projectId;

beforeEach(async () => {
  ({ server, team, phone, projectId } = await startMemberPhone());
});

const pullAndSend = async () => {
  await phone.session.sync.pullChanges();
  await phone.finishSync();
};

const restoreBackup = async () => {
  await phone.finishSync();
  phone.requests.length = 0;
  server.state.epoch = 'restored';
  await pullAndSend();
};

const takeAndSyncPhoto = async () => {
  const captureId = await phone.takePhoto({ projectId, content: 'original bytes' });
  await phone.finishSync();
  return captureId;
};

const markTeamOnly = (captureId) =>
  updateCapture(phone.session, { captureId, fields: { isInternal: true } });

const uploadTeammatePhoto = () => uploadPhoto(team.admin, { projectId, isInternal: true });

const listSentBodies = (isMatch) => phone.requests.filter(isMatch).map(({ body }) => String(body));

it('sends an acknowledged file again, after its project and record', async () => {
  const captureId = await takeAndSyncPhoto();

  await restoreBackup();

  const writes = phone.requests.filter(
    (request) => request.method === 'POST' || isFileUpload(request),
  );
  expect(writes.map(({ path }) => path)).toEqual([
    '/projects',
    '/captures',
    `/captures/${captureId}/file`,
  ]);
});

it('sends only the last byte of a file that the server kept', async () => {
  await takeAndSyncPhoto();

  await restoreBackup();

  expect(listSentBodies(isFileUpload)).toEqual(['s']);
});

it('sends the whole of a file that the server lost', async () => {
  server.state.teams.get(team.id).files.delete(await takeAndSyncPhoto());

  await restoreBackup();

  expect(listSentBodies(isFileUpload)).toEqual(['s', 'original bytes']);
});

it('creates a capture again as team-only, also in a project that it no longer follows', async () => {
  await markTeamOnly(await takeAndSyncPhoto());
  await phone.finishSync();
  await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });

  await restoreBackup();

  expect(JSON.parse(phone.requests.find(isCaptureCreate).body).isInternal).toBe(true);
});

it('sends the team-only mark of a teammate’s capture again, and no other field', async () => {
  await uploadTeammatePhoto();

  await restoreBackup();

  expect(listSentBodies(isPatch)).toEqual(['{"isInternal":true}']);
});

it('repeats no edit that the backup holds', async () => {
  server.state.epochStartVersion = (await uploadTeammatePhoto()).version;

  await restoreBackup();

  expect(listSentBodies(isPatch)).toEqual([]);
});

it('keeps an edit that the restored server answers with 404', async () => {
  const captureId = await takeAndSyncPhoto();
  phone.controls.setForeground(false);
  server.state.epoch = 'restored';
  phone.interceptRequests(answerMatching(isPatch, () => buildErrorResponse(404, 'not_found')));

  await markTeamOnly(captureId);
  await phone.session.sync.flushOutbox();

  expect(await phone.runQuery(getCapture, { captureId })).toMatchObject({ isInternal: true });
});

it('sends a file that was in the trash during the restore once it is taken out', async () => {
  const capture = await phone.runQuery(getCapture, { captureId: await takeAndSyncPhoto() });
  await deleteCaptures(phone.session, { captureIds: [capture.id] });
  await restoreBackup();

  await restoreCaptures(phone.session, { captures: [capture] });
  await pullAndSend();

  expect(listSentBodies(isFileUpload)).toHaveLength(1);
});
