import { uploadCapture } from '../../../dev/apiClient/captures';
import { createProject } from '../../../dev/apiClient/projects';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { updateCapture } from '../../../tools/actions/editCaptures';
import { followProject } from '../../../tools/actions/editProjects';
import { getCapture, listCaptures } from '../../../tools/database/captures';
import { listProjects } from '../../../tools/database/projects';
import { listUnsentUploads } from '../../../tools/database/uploadQueue';
import { isCaptureCreate, isFileUpload } from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

let server;
let team;
let phone;
let projectId;

beforeEach(async () => {
  ({ server, team, phone, projectId } = await startMemberPhone());
});

const uploadAsTeammate = (fields) =>
  uploadCapture(team.admin, { projectId, content: Buffer.from('photo'), ...fields });

it('pulls a teammate’s capture when the socket signals a change', async () => {
  const { id: captureId } = await uploadAsTeammate({ caption: 'Ridge cap' });

  const capture = await waitUntil('the capture is pulled', () =>
    phone.runQuery(getCapture, { captureId }),
  );

  expect(capture.caption).toBe('Ridge cap');
});

it('sends one request when nothing has changed', async () => {
  await uploadAsTeammate();
  await phone.finishSync();
  phone.requests.length = 0;

  await phone.session.sync.pullChanges();

  expect(phone.requests).toHaveLength(1);
});

it('follows a capture that a teammate moved to another project', async () => {
  const { id } = await uploadAsTeammate();
  await phone.finishSync();
  const otherProject = await createProject(team.admin, { address: '408 Larch Ave' });

  await team.admin.api.patch(`/captures/${id}`, { projectId: otherProject.id });
  await phone.finishSync();

  expect(await phone.runQuery(listCaptures)).toMatchObject([{ id, projectId: otherProject.id }]);
});

it('removes a capture that a teammate deleted', async () => {
  const { id } = await uploadAsTeammate();
  await phone.finishSync();

  await team.admin.api.delete(`/captures/${id}`);
  await phone.finishSync();

  expect(await phone.runQuery(listCaptures)).toEqual([]);
});

describe('an archived project', () => {
  beforeEach(async () => {
    await uploadAsTeammate();
    await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });
    await phone.finishSync();
  });

  it('keeps no captures on the phone', async () => {
    expect(await phone.runQuery(listCaptures)).toEqual([]);
  });

  it('is pulled when opened', async () => {
    await followProject(phone.session, { projectId });

    expect(await phone.runQuery(listCaptures)).toHaveLength(1);
  });
});

describe('after the server starts a new epoch', () => {
  const restoreBackup = async () => {
    await phone.finishSync();
    phone.requests.length = 0;
    server.state.epoch = 'restored';
    await phone.session.sync.pullChanges();
    await phone.finishSync();
  };

  it('sends an acknowledged file again, after its project and record', async () => {
    const captureId = await phone.takePhoto({ projectId });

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

  it('creates a capture again as team-only if it was made so after the shot', async () => {
    const captureId = await phone.takePhoto({ projectId });
    await updateCapture(phone.session, { captureId, fields: { isInternal: true } });

    await restoreBackup();

    expect(JSON.parse(phone.requests.find(isCaptureCreate).body).isInternal).toBe(true);
  });
});

describe('after the member is removed from the team', () => {
  let uploadedCapture;
  let unsentId;

  beforeEach(async () => {
    const captureId = await phone.takePhoto({ projectId });
    await phone.finishSync();
    uploadedCapture = await phone.runQuery(getCapture, { captureId });
    phone.controls.setConnectionType('none');
    unsentId = await phone.takePhoto({ projectId });
    await team.admin.api.delete(`/members/${team.member.id}`);
  });

  const reconnectPhone = async () => {
    phone.controls.setConnectionType('wifi');
    await phone.finishSync();
  };

  const getOriginalSize = () =>
    phone.session.services.files.getSizeBytes(uploadedCapture.originalPath);

  it('removes the team’s projects', async () => {
    await reconnectPhone();

    expect(await phone.runQuery(listProjects, { teamId: team.id })).toEqual([]);
  });

  it('deletes the originals that the server holds', async () => {
    await reconnectPhone();

    expect(await getOriginalSize()).toBeNull();
  });

  it('keeps an original that was acknowledged in an earlier epoch', async () => {
    server.state.epoch = 'restored';

    await reconnectPhone();

    expect(await getOriginalSize()).toBe(uploadedCapture.sizeBytes);
  });

  it('keeps an unsent capture with the reason', async () => {
    await reconnectPhone();

    expect(await phone.runQuery(listUnsentUploads)).toMatchObject([
      { id: unsentId, refusalCode: 'not_a_member' },
    ]);
  });
});

it('reports only the count of unsent captures on cellular', async () => {
  phone.controls.setConnectionType('cellular');
  await phone.takePhoto({ projectId });
  await phone.takePhoto({ projectId });

  await phone.session.sync.reportUnsentCaptures();

  const report = phone.requests.findLast(({ path }) => path === '/me/unsent-captures');
  expect(JSON.parse(report.body).projects).toEqual([
    { projectId, count: 2, since: expect.any(String) },
  ]);
});
