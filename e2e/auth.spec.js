import {
  getRow,
  openAccountTile,
  requestCodeOnPhone,
  submitJoinLink,
  submitPassword,
  getSheetButton,
} from './support/accountSteps';
import { createEmail, createTestAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

const PASSWORD = 'ridge vent 2027';

const signUpOnPhone = async (phone, { server, email = createEmail() }) => {
  const code = await requestCodeOnPhone(phone, { server, email });
  await phone.getField('6-digit code').fill(code);
  await phone.getField('Your name').fill('Sam Becker');
  await phone.getButton('Continue').click();
};

const createJoinLink = (team) => team.admin.api.post('/invites', { kind: 'link', role: 'member' });

const getSelectedTab = (phone) => phone.page.getByRole('tab', { selected: true });

test('a new user signs up by code, creates a team and lands on Camera', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();

  await signUpOnPhone(phone, { server, email: ` ${createEmail().toUpperCase()} ` });
  await phone.getButton('Create a team').click();
  await phone.getField('Team name').fill('Becker Roofing');
  await phone.getButton('Create team').click();

  await expect(getSelectedTab(phone)).toHaveAccessibleName('Camera');
});

test('a password set in Settings signs in after a sign-out', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member });
  await openAccountTile(phone, 'Settings');
  await getRow(phone, 'Password').click();
  await phone.getField('New password').fill(PASSWORD);
  await phone.getButton('Save').click();
  await phone.getButton('Sign out').click();
  await getSheetButton(phone, 'Sign out').click();

  await submitPassword(phone, { email: team.member.email, password: PASSWORD });

  await expect(getSelectedTab(phone)).toHaveAccessibleName('Camera');
});

test('signing out of other phones ends only their sessions', async ({ openPhone, team }) => {
  await team.member.api.put('/me/password', { password: PASSWORD });
  const otherPhone = await openPhone();
  await submitPassword(otherPhone, { email: team.member.email, password: PASSWORD });
  await otherPhone.openTab('Account');
  const phone = await openPhone({ account: team.member });
  await openAccountTile(phone, 'Settings');

  await phone.getButton('Sign out of other phones').click();
  await phone.getButton('Sign them out').click();

  await expect(otherPhone.getText(otherPhone.t('auth.sessionExpired'))).toBeVisible();
  expect(await team.member.api.get('/me')).toMatchObject({ id: team.member.id });
});

test('a server that does not answer offers a retry after 15 seconds', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.stallRequests('/auth/code');
  await phone.getField('Work email').fill(createEmail());
  await phone.getButton('Email me a code').click();
  await expect(phone.getText(phone.t('errors.timeout'))).toBeVisible({ timeout: 30_000 });
  await phone.restoreRequests();

  await phone.getButton('Try again').click();

  await expect(phone.getField('6-digit code')).toBeVisible();
});

test('a join link opened while signed out survives sign-up', async ({
  openPhone,
  server,
  team,
}) => {
  const { token } = await createJoinLink(team);
  const phone = await openPhone({ path: `/join/${token}` });

  await signUpOnPhone(phone, { server });
  await phone.getButton('Join team').click();

  await expect(phone.getText(`You joined ${team.name}.`)).toBeVisible();
});

test('a join link pasted with other text joins the team', async ({ openPhone, server, team }) => {
  const { url } = await createJoinLink(team);
  const phone = await openPhone({ account: await createTestAccount(server) });

  await submitJoinLink(phone, `Morning! Use this (${url}). See you on site`);

  await expect(phone.getText(`You joined ${team.name}.`)).toBeVisible();
});

test("scanning the QR code on an admin's phone joins the team", async ({
  openPhone,
  server,
  team,
}) => {
  const adminPhone = await openPhone({ account: team.admin });
  await openAccountTile(adminPhone, 'Team');
  await adminPhone.getButton('Invite people').click();
  await adminPhone.page.getByRole('radio', { name: 'Link or QR code' }).click();
  await adminPhone.getButton('Create join link').click();
  const qrImage = await adminPhone.page.getByRole('img', { name: 'QR code' }).screenshot();
  const phone = await openPhone({ account: await createTestAccount(server) });
  await phone.getButton('Join a team').click();
  await phone.getButton('Scan a QR code').click();

  await phone.setCodeToScan(`data:image/png;base64,${qrImage.toString('base64')}`);

  await expect(phone.getText(`You joined ${team.name}.`)).toBeVisible();
});
