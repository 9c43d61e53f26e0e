import { createProject, mergeProject } from '../../../dev/apiClient/projects';
import { getCapture } from '../../../tools/database/captures';
import { startMemberPhone } from '../../support/startMemberPhone';

let captureId, checklistItemId, phone, target, team;

beforeEach(async () => {
  let projectId;
  ({ phone, projectId, team } = await startMemberPhone());
  phone.controls.setConnectionType('cellular');
  checklistItemId = phone.session.services.createId();
  captureId = await phone.takePhoto({ projectId, checklistItemId });
  target = await createProject(team.admin);
  await mergeProject(team.admin, { source: { id: projectId }, target });
  await phone.finishSync();
});

it('shows a capture that waits for Wi-Fi in the surviving project', async () => {
  const capture = await phone.runQuery(getCapture, { captureId });

  expect(capture).toMatchObject({ projectId: target.id, isUnsent: true });
});

it('uploads that capture to the surviving project with its checklist item', async () => {
  await phone.syncOnWifi();

  expect(await team.admin.api.get(`/captures/${captureId}`)).toMatchObject({
    projectId: target.id,
    checklistItemId,
    uploadState: 'uploaded',
  });
});
