import { createCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { expect, test } from '../support/contractFixtures';

const pullCaptureChanges = async (account, projectId) => {
  const { changes } = await account.api.get(`/sync?projectId=${projectId}`);
  return changes.filter(({ entityType }) => entityType === 'capture');
};

test('a pull returns only what changed after its cursor', async ({ team: { member } }) => {
  const { cursor } = await member.api.get('/sync');
  const project = await createProject(member);

  const { changes } = await member.api.get(`/sync?${new URLSearchParams({ cursor })}`);

  expect(changes).toMatchObject([
    { entityType: 'project', version: project.version, entity: project },
  ]);
});

test("a new capture raises its project's contentVersion", async ({ team: { member }, project }) => {
  await createCapture(member, { projectId: project.id });

  const { contentVersion } = await member.api.get(`/projects/${project.id}`);
  expect(contentVersion).toBeGreaterThan(project.contentVersion);
});

test('a deleted capture becomes a tombstone', async ({ team: { member }, project }) => {
  const { id } = await createCapture(member, { projectId: project.id });

  await member.api.delete(`/captures/${id}`);

  expect(await pullCaptureChanges(member, project.id)).toMatchObject([
    { entityId: id, isDeleted: true, entity: null },
  ]);
});

test('a moved capture leaves one scope and enters the other', async ({
  team: { member },
  project,
}) => {
  const otherProject = await createProject(member);
  const { id } = await createCapture(member, { projectId: project.id });

  await member.api.patch(`/captures/${id}`, { projectId: otherProject.id });

  expect(await pullCaptureChanges(member, project.id)).toMatchObject([{ isDeleted: true }]);
  expect(await pullCaptureChanges(member, otherProject.id)).toMatchObject([{ isDeleted: false }]);
});
