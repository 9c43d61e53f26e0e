import { createTeam, joinTeam } from '../../dev/apiClient/accounts';
import { createApiClient } from '../../dev/apiClient/createApiClient';
import { createTestAccount } from '../../e2e/support/accounts';
import { completeSignIn } from '../../tools/actions/openAccount';

const PASSWORD = 'plumb-line-and-chalk';

/** Returns an admin, two members of the admin's team, and the admin of another team. */
export const createAccounts = async (server) => {
  const createAccount = () => createTestAccount(server, { password: PASSWORD });
  const admin = await createTeam(await createAccount(), 'Ridgeline Roofing');
  const createMember = async () => joinTeam(await createAccount(), { admin, role: 'member' });
  return {
    admin,
    members: [await createMember(), await createMember()],
    outsider: await createTeam(await createAccount(), 'Harbor Plumbing'),
  };
};

export const signIn = async (phone, account) => {
  const credentials = { email: account.email, password: PASSWORD };
  const reply = await createApiClient(account.server).post('/auth/password', credentials);
  phone.accounts = [...new Set([account, ...phone.accounts])];
  await phone.startAction(() => completeSignIn(phone.runtime, reply));
};
