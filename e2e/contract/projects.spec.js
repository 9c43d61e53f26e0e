import { randomUUID } from 'node:crypto';

import { createTestTeam } from '../support/accounts';
import { expect, readError, test } from '../support/contractFixtures';

test('creating a project answers 201, and 200 when repeated', async ({ team: { member } }) => {
  const json = { id: randomUUID(), name: '12 Oak St', address: '12 Oak St' };

  const firstResponse = await member.api.sendRequest('POST', '/projects', { json });
  const secondResponse = await member.api.sendRequest('POST', '/projects', { json });

  expect([firstResponse.status, secondResponse.status]).toEqual([201, 200]);
});

test('a project with no name answers validation_error', async ({ team: { member } }) => {
  const response = await member.api.sendRequest('POST', '/projects', {
    json: { id: randomUUID() },
  });

  expect(await readError(response)).toMatchObject({ status: 400, code: 'validation_error' });
});

test('an edit changes only the fields that it carries', async ({ team: { member }, project }) => {
  const editedProject = await member.api.patch(`/projects/${project.id}`, { status: 'archived' });

  expect(editedProject).toMatchObject({ name: project.name, status: 'archived' });
});

test('a deleted project leaves the list', async ({ team: { admin }, project }) => {
  await admin.api.delete(`/projects/${project.id}`);

  expect(await admin.api.get('/projects')).toEqual({ results: [], nextCursor: null });
});

test("another team's project answers not_found", async ({ server, project }) => {
  const { admin } = await createTestTeam(server);

  const response = await admin.api.sendRequest('GET', `/projects/${project.id}`);

  expect(await readError(response)).toMatchObject({ status: 404, code: 'not_found' });
});
