import {
  deleteCaptures,
  moveCaptures,
  restoreCaptures,
  updateCapture,
} from '../../../tools/actions/editCaptures';
import { createProject, updateProject } from '../../../tools/actions/editProjects';
import { maintainLocalFiles } from '../../../tools/actions/maintainLocalFiles';
import { discardUpload, retryUploads } from '../../../tools/actions/manageUploads';
import { getCapture } from '../../../tools/database/captures';
import { getProject } from '../../../tools/database/projects';
import { listUnsentUploads } from '../../../tools/database/uploadQueue';
import {
  answerMatching,
  buildErrorResponse,
  isCaptureCreate,
  isFileUpload,
  isPatch,
  loseReply,
} from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

let team, phone, projectId;

beforeEach(async () => {
  ({ team, phone, projectId } = await startMemberPhone());
});

const renameProject = (name) => updateProject(phone.session, { projectId, fields: { name } });

it('shows an offline edit at once', async () => {
  phone.controls.setConnectionType('none');

  await renameProject('Gutters');

  expect(await phone.runQuery(getProject, { projectId })).toMatchObject({ name: 'Gutters' });
});

it('merges an offline edit with a teammate’s edit of another field', async () => {
  phone.controls.setConnectionType('none');
  await renameProject('Gutters');
  await team.admin.api.patch(`/projects/${projectId}`, { address: '14 Oak St' });

  phone.controls.setConnectionType('cellular');
  await phone.finishSync();

  const project = await phone.runQuery(getProject, { projectId });
  expect(project).toMatchObject({ name: 'Gutters', address: '14 Oak St' });
});

it('repeats an edit with the same idempotency key after a lost reply', async () => {
  phone.interceptRequests(answerMatching(isPatch, loseReply));
  await renameProject('Gutters');
  await phone.finishSync();

  phone.controls.advanceClock(30_000);
  await phone.finishSync();

  const [first, second] = phone.requests
    .filter(isPatch)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(second).toEqual(expect.stringMatching(first));
});

it('keeps an edit that something other than the server answered with 204', async () => {
  phone.interceptRequests(answerMatching(isPatch, () => new Response(null, { status: 204 })));

  await renameProject('Gutters');
  await phone.finishSync();

  expect(await phone.runQuery(getProject, { projectId })).toMatchObject({ name: 'Gutters' });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    phone.interceptRequests(
      answerMatching(isPatch, () => buildErrorResponse(403, 'permission_denied')),
    );
    await renameProject('Gutters');
    await phone.finishSync();
  });

  it('is undone', async () => {
    expect(await phone.runQuery(getProject, { projectId })).toMatchObject({
      name: 'Hartley re-roof',
    });
  });

  it('is reported', () => {
    expect(phone.runtime.stores.sync.getState().refusedEditError.code).toBe('permission_denied');
  });
});

it('sends a capture’s edits before its bytes', async () => {
  phone.controls.setConnectionType('none');
  const captureId = await phone.takePhoto({ projectId });
  await updateCapture(phone.session, { captureId, fields: { isInternal: true } });

  await phone.syncOnWifi();

  const writes = phone.requests.filter(
    ({ method, path }) => method !== 'GET' && path.startsWith('/captures'),
  );
  expect(writes.map(({ method }) => method)).toEqual(['POST', 'PATCH', 'PUT']);
});

it('sends a team-only mark on cellular when the file’s acknowledgement was lost', async () => {
  phone.interceptRequests(answerMatching(isFileUpload, loseReply));
  const captureId = await phone.takePhoto({ projectId });
  await phone.finishSync();
  phone.controls.setConnectionType('cellular');

  await updateCapture(phone.session, { captureId, fields: { isInternal: true } });
  await phone.finishSync();

  expect(await team.admin.api.get(`/captures/${captureId}`)).toMatchObject({ isInternal: true });
});

describe('a capture refused because its project was deleted', () => {
  let captureId;

  beforeEach(async () => {
    const isForDeletedProject = (request) =>
      isCaptureCreate(request) && request.body.includes(projectId);
    phone.interceptRequests(
      answerMatching(isForDeletedProject, () => buildErrorResponse(409, 'project_deleted')),
    );
    captureId = await phone.takePhoto({ projectId });
    await team.admin.api.delete(`/projects/${projectId}`);
    await phone.finishSync();
  });

  it('stays in the queue with the reason', async () => {
    const uploads = await phone.runQuery(listUnsentUploads);

    expect(uploads).toMatchObject([{ id: captureId, refusalCode: 'project_deleted' }]);
  });

  it('uploads after a move to a new project', async () => {
    const newProjectId = await createProject(phone.session, { name: 'New build' });

    await moveCaptures(phone.session, { captureIds: [captureId], projectId: newProjectId });
    await phone.finishSync();

    const capture = await team.admin.api.get(`/captures/${captureId}`);
    expect(capture).toMatchObject({ projectId: newProjectId, uploadState: 'uploaded' });
  });

  it('leaves the phone when the user discards it', async () => {
    const [{ path }] = await phone.runQuery(listUnsentUploads);

    await discardUpload(phone.session, { uploadId: captureId });

    expect(await phone.session.services.files.getSizeBytes(path)).toBeNull();
  });
});

describe('a capture deleted before its upload', () => {
  let capture;

  beforeEach(async () => {
    phone.controls.setConnectionType('none');
    const captureId = await phone.takePhoto({ projectId });
    capture = await phone.runQuery(getCapture, { captureId });
    await deleteCaptures(phone.session, { captureIds: [captureId] });
    await phone.syncOnWifi();
  });

  it('sends no bytes', () => {
    expect(phone.requests.filter(isFileUpload)).toEqual([]);
  });

  it('uploads after it is restored', async () => {
    await restoreCaptures(phone.session, { captures: [capture] });
    await phone.finishSync();

    expect(await team.admin.api.get(`/captures/${capture.id}`)).toMatchObject({
      uploadState: 'uploaded',
    });
  });
});

it('keeps a deleted capture’s file past the trash period until the deletion is answered', async () => {
  phone.controls.setConnectionType('none');
  const captureId = await phone.takePhoto({ projectId, content: 'photo' });
  const { originalPath } = await phone.runQuery(getCapture, { captureId });
  await deleteCaptures(phone.session, { captureIds: [captureId] });

  phone.controls.setNowMs(Date.parse('2100-01-01'));
  await maintainLocalFiles(phone.session);

  expect(await phone.session.services.files.getSizeBytes(originalPath)).toBe(5);
});

it('does not keep a deleted project because a refused file in it was retried', async () => {
  const refuseRequest = () => buildErrorResponse(409, 'project_deleted');
  const isRefused = (request) => isFileUpload(request) || request.path === '/projects';
  phone.interceptRequests(answerMatching(isRefused, refuseRequest));
  await phone.takePhoto({ projectId });
  await phone.finishSync();

  await retryUploads(phone.session, { uploads: await phone.runQuery(listUnsentUploads) });
  await team.admin.api.delete(`/projects/${projectId}`);
  await phone.finishSync();

  expect(await phone.runQuery(getProject, { projectId })).toBeNull();
});

it('uploads a capture that was moved into a refused project and out again', async () => {
  const isProjectCreate = ({ path }) => path === '/projects';
  phone.interceptRequests(
    answerMatching(isProjectCreate, () => buildErrorResponse(403, 'permission_denied')),
  );
  phone.controls.setConnectionType('none');
  const captureIds = [await phone.takePhoto({ projectId })];
  const refusedProjectId = await createProject(phone.session, { name: 'New build' });
  await moveCaptures(phone.session, { captureIds, projectId: refusedProjectId });
  await moveCaptures(phone.session, { captureIds, projectId });

  await phone.syncOnWifi();

  expect(await phone.runQuery(listUnsentUploads)).toEqual([]);
});

it('gives an after photo the reason for which its before photo was refused', async () => {
  phone.interceptRequests(
    answerMatching(isCaptureCreate, () => buildErrorResponse(409, 'project_deleted')),
  );
  const beforeCaptureId = await phone.takePhoto({ projectId });
  await phone.takePhoto({ projectId, beforeCaptureId });

  await phone.finishSync();

  const [, afterUpload] = await phone.runQuery(listUnsentUploads);
  expect(afterUpload.refusalCode).toBe('project_deleted');
});
