import { requestCodeOnPhone, submitJoinLink, submitPassword } from '../support/accountSteps';
import { createEmail, createTestAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots/capture';

const UNKNOWN_JOIN_PATH = `/join/${'a'.repeat(32)}`;

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureState(phone, 'sign-in');

  await phone.getButton('Email me a code').click();
  await captureState(phone, 'invalid email');

  await submitPassword(phone, { email: createEmail(), password: 'not the password' });
  await expect(phone.getText(phone.t('errors.wrong_password'))).toBeVisible();
  await captureState(phone, 'wrong password');

  await phone.stallRequests('/auth/password');
  await phone.getButton('Sign in').click();
  await captureState(phone, 'slow');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'timeout');

  await phone.openPath(UNKNOWN_JOIN_PATH);
  await phone.setConnectionType('none');
  await captureState(phone, 'offline with invite');
});

test('sign-up', async ({ openPhone, server }) => {
  const phone = await openPhone();
  const code = await requestCodeOnPhone(phone, { server, email: createEmail('sam') });
  await captureState(phone, 'code');

  await phone.getField('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureState(phone, 'wrong code');

  await phone.getField('6-digit code').fill(code);
  await phone.getField('Your name').fill('Sam Becker');
  await captureState(phone, 'profile');

  await phone.getButton('Continue').click();
  await expect(phone.getButton('Create a team')).toBeVisible();
  await captureState(phone, 'no team');

  await phone.getButton('Create a team').click();
  await captureState(phone, 'create team');
  await phone.getButton('Close').click();

  await submitJoinLink(phone, `https://example.com${UNKNOWN_JOIN_PATH}`);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureState(phone, 'unknown join link');

  await phone.getButton('Scan a QR code').click();
  await phone.setCodeToScan('PANEL-4');
  await expect(phone.getText(phone.t('team.scan.notJoinLink'))).toBeVisible();
  await captureState(phone, 'scanner');
});

test('scanner without the camera', async ({ openPhone, server }) => {
  const account = await createTestAccount(server);
  const phone = await openPhone({ account, permissions: { camera: 'denied' } });
  await phone.getButton('Join a team').click();
  await phone.getButton('Scan a QR code').click();
  await expect(phone.getText('Allow the camera')).toBeVisible();
  await captureState(phone, 'scanner denied');
});

test('opened invite', async ({ openPhone, server, team: { admin } }) => {
  const invite = await admin.api.post('/invites', { kind: 'link', role: 'member' });
  const phone = await openPhone({
    account: await createTestAccount(server),
    path: `/join/${invite.token}`,
    connection: 'none',
  });
  await expect(phone.getText('Connect to see this invite')).toBeVisible();
  await captureState(phone, 'invite offline');

  await phone.setConnectionType('wifi');
  await expect(phone.getButton('Join team')).toBeVisible();
  await captureState(phone, 'invite');

  await phone.setConnectionType('none');
  await admin.api.post(`/invites/${invite.id}/revoke`);
  await phone.setConnectionType('wifi');
  await expect(phone.getButton('Continue')).toBeVisible();
  await captureState(phone, 'invite revoked');
});

test('invite that is loading', async ({ openPhone, server }) => {
  const phone = await openPhone({
    account: await createTestAccount(server),
    path: UNKNOWN_JOIN_PATH,
    beforeLaunch: ({ stallRequests }) => stallRequests('/invites/preview'),
  });
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureState(phone, 'invite loading');
});

test('invite that failed to load', async ({ openPhone, server }) => {
  const phone = await openPhone({
    account: await createTestAccount(server),
    path: UNKNOWN_JOIN_PATH,
    beforeLaunch: ({ failRequests }) => failRequests('/invites/preview'),
  });
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'invite error');
});

test('locked phone', async ({ openPhone, server }) => {
  const phone = await openPhone({ account: await createTestAccount(server) });
  await phone.setSecureStorageLocked(true);
  await phone.restartApp();
  await captureState(phone, 'locked');
});

test('expired session', async ({ openPhone, team: { viewer } }) => {
  await viewer.api.post('/auth/sign-out', { refreshToken: viewer.refreshToken });
  const phone = await openPhone({ account: viewer });
  await expect(phone.getField('Work email')).toBeVisible();
  await captureState(phone, 'session expired');
});

test.describe(() => {
  test.use({ expectedErrorPattern: /failDatabaseReads/ });

  test('start-up failure', async ({ openPhone, server }) => {
    const phone = await openPhone({ account: await createTestAccount(server) });
    await phone.failDatabaseReads();
    await phone.restartApp();
    await expect(phone.getText('Something went wrong')).toBeVisible();
    await captureState(phone, 'start-up failure');

    await phone.restoreDatabaseReads();
    await phone.getButton('Try again').click();
    await expect(phone.getButton('Create a team')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ expectedErrorPattern: /TypeError|React error/ });

  test('render error', async ({ openPhone, server }) => {
    const malformedInvite = { teamName: {} };
    const phone = await openPhone({
      account: await createTestAccount(server),
      path: UNKNOWN_JOIN_PATH,
      beforeLaunch: ({ page }) =>
        page
          .context()
          .route('**/invites/preview', (route) => route.fulfill({ json: malformedInvite })),
    });
    await expect(phone.getText('Something went wrong')).toBeVisible();
    await captureState(phone, 'render error');
  });
});
