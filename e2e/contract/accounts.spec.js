import { requestCode } from '../../dev/apiClient/accounts';
import { createApiClient } from '../../dev/apiClient/createApiClient';
import { createEmail, createTestAccount } from '../support/accounts';
import { expect, readError, test } from '../support/contractFixtures';

const PASSWORD = 'chalk-line-77';

test('a code creates an account with no name and no team', async ({ server }) => {
  const email = createEmail();
  const code = await requestCode(server, email);

  const { user } = await createApiClient(server).post('/auth/verify', { email, code });

  expect(user).toMatchObject({ email, displayName: '', hasPassword: false, memberships: [] });
});

test('a wrong code answers wrong_code', async ({ server }) => {
  const email = createEmail();
  const code = (await requestCode(server, email)) === '111111' ? '222222' : '111111';

  const response = await createApiClient(server).sendRequest('POST', '/auth/verify', {
    json: { email, code },
  });

  expect(await readError(response)).toMatchObject({ status: 400, code: 'wrong_code' });
});

test('a password signs in whatever the case of the email address', async ({ server }) => {
  const account = await createTestAccount(server, { password: PASSWORD });

  const { user } = await createApiClient(server).post('/auth/password', {
    email: account.email.toUpperCase(),
    password: PASSWORD,
  });

  expect(user.id).toBe(account.id);
});

test('a wrong password answers wrong_password', async ({ server }) => {
  const { email } = await createTestAccount(server, { password: PASSWORD });

  const response = await createApiClient(server).sendRequest('POST', '/auth/password', {
    json: { email, password: 'another-password' },
  });

  expect(await readError(response)).toMatchObject({ status: 400, code: 'wrong_password' });
});

test('a refresh token yields a working access token', async ({ server }) => {
  const { id, refreshToken } = await createTestAccount(server);

  const tokens = await createApiClient(server).post('/auth/refresh', { refreshToken });

  expect(await createApiClient(server, tokens).get('/me')).toMatchObject({ id });
});

test('signing out revokes the refresh token', async ({ server }) => {
  const { refreshToken } = await createTestAccount(server);
  const api = createApiClient(server);

  await api.post('/auth/sign-out', { refreshToken });

  const response = await api.sendRequest('POST', '/auth/refresh', { json: { refreshToken } });
  expect(response.status).toBe(401);
});

test('a refresh for a deleted account answers account_deleted', async ({ server }) => {
  const { api, refreshToken, epoch } = await createTestAccount(server);
  await api.delete('/me');

  const response = await createApiClient(server).sendRequest('POST', '/auth/refresh', {
    json: { refreshToken },
  });

  expect(await readError(response)).toMatchObject({ status: 401, code: 'account_deleted', epoch });
});

test('a request with no token answers not_authenticated', async ({ server }) => {
  const response = await createApiClient(server).sendRequest('GET', '/me');

  expect(await readError(response)).toMatchObject({ status: 401, code: 'not_authenticated' });
});
