import { createTestAccount } from '../support/accounts';
import { expect, readError, test } from '../support/contractFixtures';

test('an accepted invite gives its role in the team', async ({ team }) => {
  const { memberships } = await team.viewer.api.get('/me');

  expect(memberships).toEqual([{ teamId: team.id, teamName: team.name, role: 'viewer' }]);
});

test('a revoked invite answers invite_revoked', async ({ server, team }) => {
  const { api } = await createTestAccount(server);
  const { id, token } = await team.admin.api.post('/invites', { kind: 'link', role: 'member' });
  await team.admin.api.post(`/invites/${id}/revoke`);

  const response = await api.sendRequest('POST', '/invites/accept', { json: { token } });

  expect(await readError(response)).toMatchObject({ status: 410, code: 'invite_revoked' });
});

test('a preview names the team, role and inviter', async ({ server, team }) => {
  const { api } = await createTestAccount(server);
  const { token } = await team.admin.api.post('/invites', { kind: 'link', role: 'viewer' });

  const preview = await api.post('/invites/preview', { token });

  expect(preview).toEqual({
    teamName: team.name,
    role: 'viewer',
    inviterName: team.admin.displayName,
  });
});

test('a changed role shows in the member list', async ({ team: { admin, viewer } }) => {
  await admin.api.patch(`/members/${viewer.id}`, { role: 'member' });

  const { results } = await admin.api.get('/members');
  expect(results).toContainEqual(expect.objectContaining({ userId: viewer.id, role: 'member' }));
});

test('a removed member gets not_a_member', async ({ team: { admin, member } }) => {
  await admin.api.delete(`/members/${member.id}`);

  const response = await member.api.sendRequest('GET', '/projects');
  expect(await readError(response)).toMatchObject({ status: 404, code: 'not_a_member' });
});

test('a renamed team keeps its owner', async ({ team: { admin } }) => {
  await admin.api.patch('/team', { name: 'Summit Roofing' });

  expect(await admin.api.get('/team')).toMatchObject({ name: 'Summit Roofing', ownerId: admin.id });
});
