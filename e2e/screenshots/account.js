import { createTeam } from '../../dev/apiClient/accounts';
import { createProject } from '../../dev/apiClient/projects';
import { confirmAccountDeletion, getRow, openAccountTile } from '../support/accountSteps';
import { createTestAccount } from '../support/accounts';
import { getProjectChip, takeQueuedPhotos } from '../support/cameraSteps';
import { expect, test } from '../support/fixtures';
import { openStorage } from '../support/librarySteps';
import { captureState } from '../support/screenshots/capture';

const HOUR_MS = 3_600_000;

const captureSheet = async (phone, opener, state) => {
  await opener.click();
  await captureState(phone, state);
  await phone.getButton('Close').click();
};

test('account and settings', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.admin });
  await phone.openTab('Account');
  await expect(phone.getText('3 people')).toBeVisible();
  await captureState(phone, 'account');
  await captureSheet(phone, getRow(phone, team.name), 'team switcher');

  await phone.getButton('Settings').click();
  await captureState(phone, 'settings');
  await captureSheet(phone, getRow(phone, 'Language'), 'language');
  await captureSheet(phone, getRow(phone, 'Password'), 'password');
  await captureSheet(phone, phone.getButton('Sign out'), 'sign out');
  await phone.setConnectionType('none');
  await getRow(phone, 'Delete account').scrollIntoViewIfNeeded();
  await captureState(phone, 'settings offline');
});

test('team', async ({ openPhone, team }) => {
  const project = await createProject(team.admin);
  await team.member.api.put('/me/unsent-captures', {
    deviceId: 'field-phone',
    projects: [{ projectId: project.id, count: 14, since: new Date(Date.now() - 26 * HOUR_MS) }],
  });
  await team.admin.api.post('/invites', { kind: 'link', role: 'member' });
  await team.admin.api.post('/invites', {
    kind: 'email',
    role: 'viewer',
    email: 'pat@example.com',
  });
  const phone = await openPhone({ account: team.admin });
  await openAccountTile(phone, 'Team');
  await expect(getRow(phone, 'Join link')).toBeVisible();
  await captureState(phone, 'team');

  await captureSheet(phone, phone.getButton('Invite people'), 'invite');
  await captureSheet(phone, getRow(phone, 'Join link'), 'join link');
  await captureSheet(phone, getRow(phone, 'pat@'), 'email invite');
  await getRow(phone, team.member.displayName).click();
  await phone.page.getByRole('radio', { name: 'Viewer' }).click();
  await captureState(phone, 'member');
  await captureSheet(phone, phone.getButton('Remove from team'), 'remove member');
  await phone.getButton('Leave team').click();
  await captureSheet(phone, phone.getButton('Leave'), 'last admin leaves');
  await phone.setConnectionType('none');
  await captureState(phone, 'team offline');
});

test('viewer', async ({ openPhone, team }) => {
  const phone = await openPhone({
    account: team.viewer,
    beforeLaunch: ({ failRequests }) => failRequests('/sync'),
  });
  await phone.openTab('Account');
  await captureState(phone, 'viewer account');
  await phone.getButton('Team').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'team error');
  await phone.restoreRequests();
  await phone.restartApp();
  await openAccountTile(phone, 'Team');
  await expect(phone.getButton('Leave team')).toBeVisible();
  await captureState(phone, 'viewer team');
});

test('team that does not load', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.admin });
  await phone.openTab('Account');
  await expect(phone.getText('3 people')).toBeVisible();
  await phone.stallDatabaseReads('FROM teams');
  await phone.getButton('Team').click();
  await captureState(phone, 'team loading');
  await phone.failDatabaseReads('FROM teams');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'team database error');

  await phone.restoreDatabaseReads();
  await phone.failRequests('/invites');
  await phone.getButton('Try again').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureState(phone, 'invites error');
  await phone.stallRequests('/invites');
  await phone.getButton('Try again').click();
  await captureState(phone, 'invites loading');
});

test('storage that does not load', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member });
  await phone.stallDatabaseReads('AS renditionBytes');
  await openStorage(phone);
  await captureState(phone, 'storage loading');
  await phone.failDatabaseReads('AS renditionBytes');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'storage database error');
});

test('admin candidates that do not load', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.admin });
  await phone.failRequests('/members');
  await confirmAccountDeletion(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'new admin error');
  await phone.stallRequests('/members');
  await phone.getButton('Try again').click();
  await captureState(phone, 'new admin loading');
});

test('deletion by the last admin', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.admin });
  await confirmAccountDeletion(phone);
  await captureSheet(phone, phone.page.getByRole('radio').first(), 'new admin');
  await captureState(phone, 'delete account');
});

test('unsent photo', async ({ openPhone, team }) => {
  await createProject(team.admin);
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await expect(getProjectChip(phone)).toContainText('Most recent job');
  await takeQueuedPhotos(phone, 1);
  await openAccountTile(phone, 'Settings');
  await captureSheet(phone, phone.getButton('Sign out'), 'sign out with unsent');
  await phone.getButton('Delete account').click();
  await captureState(phone, 'delete with unsent');

  await team.admin.api.delete(`/members/${team.member.id}`);
  await expect(phone.getButton('See')).toBeVisible();
  await captureState(phone, 'removed with unsent');
});

test('long names', async ({ openPhone, server }) => {
  const account = await createTestAccount(server, {
    displayName: 'María de los Ángeles Fernández-Villaseñor',
  });
  const phone = await openPhone({
    account: await createTeam(
      account,
      'Fernández-Villaseñor Roofing, Siding and Storm Restoration',
    ),
  });
  await phone.openTab('Account');
  await captureState(phone, 'long names');
  await confirmAccountDeletion(phone);
  await expect(phone.getButton('Delete everything')).toBeVisible();
  await captureState(phone, 'delete team');
});
