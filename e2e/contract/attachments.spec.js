import { uploadAttachment } from '../../dev/apiClient/attachments';
import { expect, test } from '../support/contractFixtures';

const findChange = async (account, { id, projectId }) => {
  const { changes } = await account.api.get(`/sync?projectId=${projectId}`);
  return changes.find(({ entityId }) => entityId === id);
};

test('an uploaded file is synced with its project', async ({ team, project }) => {
  const attachment = await uploadAttachment(team.member, { projectId: project.id });

  const { entity } = await findChange(team.viewer, attachment);

  expect(entity).toMatchObject({ name: 'Permit.pdf', uploadState: 'uploaded' });
});

test('a file downloads unchanged', async ({ team, project }) => {
  const content = Buffer.from('permit');
  const { id } = await uploadAttachment(team.member, { projectId: project.id, content });

  expect(await team.viewer.api.downloadFile(`/attachments/${id}/file`)).toEqual(content);
});

test('a deleted file is a tombstone', async ({ team, project }) => {
  const attachment = await uploadAttachment(team.member, { projectId: project.id });

  await team.member.api.delete(`/attachments/${attachment.id}`);

  expect(await findChange(team.viewer, attachment)).toMatchObject({ isDeleted: true });
});
