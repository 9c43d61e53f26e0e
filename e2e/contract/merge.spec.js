import { createCapture } from '../../dev/apiClient/captures';
import { createProject, mergeProject } from '../../dev/apiClient/projects';
import { expect, test } from '../support/contractFixtures';

test('the target of a merge names the source', async ({ team: { admin }, project: source }) => {
  const target = await mergeProject(admin, { source, target: await createProject(admin) });

  expect(target.mergedProjectIds).toEqual([source.id]);
});

test('a merge moves the captures', async ({ team: { admin }, project: source }) => {
  const { id } = await createCapture(admin, { projectId: source.id });

  const target = await mergeProject(admin, { source, target: await createProject(admin) });

  expect(await admin.api.get(`/captures/${id}`)).toMatchObject({ projectId: target.id });
});

test('a merged project is not in the trash', async ({ team: { admin }, project: source }) => {
  await mergeProject(admin, { source, target: await createProject(admin) });

  expect(await admin.api.get('/trash')).toMatchObject({ projects: [] });
});
