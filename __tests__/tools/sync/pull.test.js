import { joinTeam, signUp } from '../../../dev/apiClient/accounts';
import { createProject } from '../../../dev/apiClient/projects';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { followProject } from '../../../tools/actions/editProjects';
import { getCapture, listCaptures } from '../../../tools/database/captures';
import { listProjects } from '../../../tools/database/projects';
import { listUnsentUploads } from '../../../tools/database/uploadQueue';
import { startMemberPhone } from '../../support/startMemberPhone';
import { startPhone } from '../../support/startPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

let server, team, phone, projectId;

beforeEach(async () => {
  ({ server, team, phone, projectId } = await startMemberPhone());
});

const uploadAsTeammate = (fields) => uploadPhoto(team.admin, { projectId, ...fields });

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

describe('after the member is removed from the team', () => {
  let uploadedCapture, unsentId;

  beforeEach(async () => {
    const captureId = await phone.takePhoto({ projectId });
    await phone.finishSync();
    uploadedCapture = await phone.runQuery(getCapture, { captureId });
    phone.controls.setConnectionType('none');
    unsentId = await phone.takePhoto({ projectId });
    await team.admin.api.delete(`/members/${team.member.id}`);
  });

  const getOriginalSize = () =>
    phone.session.services.files.getSizeBytes(uploadedCapture.originalPath);

  it('removes the team’s projects', async () => {
    await phone.syncOnWifi();

    expect(await phone.runQuery(listProjects, { teamId: team.id })).toEqual([]);
  });

  it('deletes the originals that the server holds', async () => {
    await phone.syncOnWifi();

    expect(await getOriginalSize()).toBeNull();
  });

  it('keeps an original that was acknowledged in an earlier epoch', async () => {
    server.state.epoch = 'restored';

    await phone.syncOnWifi();

    expect(await getOriginalSize()).toBe(uploadedCapture.sizeBytes);
  });

  it('keeps an unsent capture with the reason', async () => {
    await phone.syncOnWifi();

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

it('finds a team that a user without one joined on another phone', async () => {
  const account = await signUp(server, { email: 'sam@example.com', displayName: 'Sam Becker' });
  const { controls, runtime } = await startPhone({ account });
  controls.setForeground(false);
  await joinTeam(account, { admin: team.admin, role: 'member' });

  controls.setForeground(true);

  const getTeamId = () => runtime.stores.account.getState().teamId;
  expect(await waitUntil('the phone has a team', getTeamId)).toBe(team.id);
});
