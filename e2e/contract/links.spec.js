import { randomUUID } from 'node:crypto';

import { createLink, revokeLink } from '../../dev/apiClient/links';
import { expect, readError, test } from '../support/contractFixtures';

test('a repeated create stores one link', async ({ team: { member }, project }) => {
  const fields = { id: randomUUID(), projectId: project.id };

  await createLink(member, fields);
  await createLink(member, fields);

  const { results } = await member.api.get(`/links?projectId=${project.id}`);
  expect(results).toMatchObject([{ id: fields.id, state: 'active', viewCount: 0 }]);
});

test('a short link password answers validation_error', async ({ team: { member }, project }) => {
  const json = { projectId: project.id, all: true, password: 'short' };

  const response = await member.api.sendRequest('POST', '/links', { json });

  expect(await readError(response)).toMatchObject({ status: 400, code: 'validation_error' });
});

test('a link edit changes only the fields that it carries', async ({ team, project }) => {
  const link = await createLink(team.member, { projectId: project.id, label: 'Adjuster' });

  const editedLink = await team.member.api.patch(`/links/${link.id}`, { password: 'secret1' });

  expect(editedLink).toEqual({ ...link, hasPassword: true });
});

test('revoking a link changes its state', async ({ team: { member }, project }) => {
  const link = await createLink(member, { projectId: project.id });

  await revokeLink(member, link);

  expect(await member.api.get(`/links/${link.id}`)).toMatchObject({ state: 'revoked' });
});
