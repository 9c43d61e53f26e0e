// `server` is {apiUrl, inbox, fetch?}. An account is GET /me with its tokens, `teamId` and `api`.
import { randomInt } from 'node:crypto';

import { waitUntil } from '../stack/waitUntil';
import { createApiClient } from './createApiClient';

// The server limits codes per client address, and uvicorn takes that address from a proxy on
// loopback. Each account therefore names its own, from the IPv6 documentation range.
const createClientAddress = () =>
  `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`;

export const requestCode = async (server, email) => {
  const messageCount = (await server.inbox.listMessages(email)).length;
  const headers = { 'X-Forwarded-For': createClientAddress() };
  await createApiClient(server).post('/auth/code', { email }, headers);
  return waitUntil(`${email} receives a code`, async () => {
    const messages = await server.inbox.listMessages(email);
    return messages.slice(messageCount).find(({ code }) => code)?.code;
  });
};

const loadAccount = async (server, { accessToken, refreshToken, teamId = null }) => {
  const api = createApiClient(server, { accessToken, teamId });
  const user = await api.get('/me');
  return { ...user, user, accessToken, refreshToken, teamId, api, server };
};

export const signUp = async (server, { email, displayName, locale = 'en', password }) => {
  const code = await requestCode(server, email);
  const tokens = await createApiClient(server).post('/auth/verify', { email, code });
  const api = createApiClient(server, tokens);
  await api.patch('/me', { displayName, locale });
  if (password) {
    await api.put('/me/password', { password });
  }
  return loadAccount(server, tokens);
};

/** Resolves with the account as the new team's admin. */
export const createTeam = async (account, name) => {
  const team = await account.api.post('/teams', { name });
  return loadAccount(account.server, { ...account, teamId: team.id });
};

/** Resolves with the account as a teammate of admin. */
export const joinTeam = async (account, { admin, role }) => {
  const { token } = await admin.api.post('/invites', { kind: 'email', role, email: account.email });
  await account.api.post('/invites/accept', { token });
  return loadAccount(account.server, { ...account, teamId: admin.teamId });
};

/** Signs up an admin, a member and a viewer, in the order of `people`. */
export const createStaffedTeam = async (server, { name, people }) => {
  const accounts = await Promise.all(people.map((person) => signUp(server, person)));
  const admin = await createTeam(accounts[0], name);
  const [member, viewer] = await Promise.all([
    joinTeam(accounts[1], { admin, role: 'member' }),
    joinTeam(accounts[2], { admin, role: 'viewer' }),
  ]);
  return { id: admin.teamId, name, admin, member, viewer };
};
