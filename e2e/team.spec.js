import sharp from 'sharp';

import { createTeam } from '../dev/apiClient/accounts';
import { createProject } from '../dev/apiClient/projects';
import {
  confirmAccountDeletion,
  getRow,
  openAccountTile,
  submitJoinLink,
} from './support/accountSteps';
import { createTestAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

const getTab = (phone, name) => phone.page.getByRole('tab', { name });

const openMember = async (phone, member) => {
  await openAccountTile(phone, 'Team');
  await getRow(phone, member.displayName).click();
};

const listRoles = async (account) => {
  const { results } = await account.api.get('/members');
  return Object.fromEntries(results.map(({ userId, role }) => [userId, role]));
};

test('the link in an email invite joins with the chosen role', async ({
  openPhone,
  server,
  team,
}) => {
  const invitee = await createTestAccount(server);
  const adminPhone = await openPhone({ account: team.admin });
  await openAccountTile(adminPhone, 'Team');
  await adminPhone.getButton('Invite people').click();
  await adminPhone.getField('Their email').fill(invitee.email);
  await adminPhone.page.getByRole('radio', { name: 'Viewer' }).click();
  await adminPhone.getButton('Send invite').click();
  await expect(getRow(adminPhone, invitee.email)).toBeVisible();
  const messages = await server.inbox.listMessages(invitee.email);
  const phone = await openPhone({ account: invitee });

  await submitJoinLink(phone, messages.at(-1).text);

  await expect(getTab(phone, 'Projects')).toHaveAttribute('aria-selected', 'true');
  expect(await listRoles(team.admin)).toMatchObject({ [invitee.id]: 'viewer' });
});

test('a demotion takes Camera away from an open app', async ({ openPhone, team }) => {
  const memberPhone = await openPhone({ account: team.member });
  await expect(getTab(memberPhone, 'Camera')).toBeVisible();
  const adminPhone = await openPhone({ account: team.admin });
  await openMember(adminPhone, team.member);

  await adminPhone.page.getByRole('radio', { name: 'Viewer' }).click();
  await adminPhone.getButton('Change role').click();

  await expect(getTab(memberPhone, 'Projects')).toHaveAttribute('aria-selected', 'true');
  await expect(getTab(memberPhone, 'Camera')).toBeHidden();
});

test("a removal takes the team's projects off an open app", async ({ openPhone, team }) => {
  const { address } = await createProject(team.admin);
  const memberPhone = await openPhone({ account: team.member });
  await memberPhone.openTab('Projects');
  await expect(memberPhone.getText(address)).toBeVisible();
  const adminPhone = await openPhone({ account: team.admin });
  await openMember(adminPhone, team.member);

  await adminPhone.getButton('Remove from team').click();
  await adminPhone.getButton('Remove').click();

  await expect(memberPhone.getButton('Create a team')).toBeVisible();
  await expect(memberPhone.page.getByText(address)).toHaveCount(0);
});

test('an uploaded logo shows in Settings', async ({ openPhone, team }) => {
  const buffer = await sharp({
    create: { width: 300, height: 100, channels: 4, background: '#C22B2B80' },
  })
    .png()
    .toBuffer();
  const phone = await openPhone({ account: team.admin });
  await openAccountTile(phone, 'Settings');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await getRow(phone, 'Company logo').click();

  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });

  await expect(phone.page.getByAltText('Current logo')).toHaveJSProperty('naturalWidth', 300);
});

test("a member's deleted account leaves the team", async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member });

  await confirmAccountDeletion(phone);

  await expect(phone.getField('Work email')).toHaveValue('');
  expect(await listRoles(team.admin)).toEqual({
    [team.admin.id]: 'admin',
    [team.viewer.id]: 'viewer',
  });
});

test('the last admin names a new one to delete their account', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.admin });
  await confirmAccountDeletion(phone);

  await phone.page.getByRole('radio', { name: team.member.displayName }).click();
  await phone.getButton('Hand over and delete my account').click();

  await expect(phone.getField('Work email')).toBeVisible();
  expect(await listRoles(team.member)).toEqual({
    [team.member.id]: 'admin',
    [team.viewer.id]: 'viewer',
  });
});

test('an admin who is alone deletes the team by typing a word', async ({ openPhone, server }) => {
  const account = await createTeam(await createTestAccount(server), 'Becker Roofing');
  const phone = await openPhone({ account });
  await confirmAccountDeletion(phone);

  await phone.getField('Type DELETE to confirm').fill('delete');
  await phone.getButton('Delete everything').click();

  await expect(phone.getField('Work email')).toBeVisible();
  expect((await account.api.sendRequest('GET', '/me')).status).toBe(401);
});
