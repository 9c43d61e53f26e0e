import { createProject } from '../../dev/apiClient/projects';
import { seedTeam } from '../../dev/seed/seedTeam';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots/capture';

const LONG_ADDRESS = '14500 Boulevard du Maréchal-de-Lattre-de-Tassigny, Building C, Unit 1204';

test('projects of a working company', async ({ team, openPhone }) => {
  const { projects } = await seedTeam(team);
  const { address, lat, lng } = projects.roof;
  const phone = await openPhone({ account: team.admin, position: { lat, lng } });
  await phone.openTab('Projects');
  await expect(phone.getText('You are here')).toBeVisible();
  await captureState(phone, 'list');

  await phone.getText(address).click();
  await expect(phone.getButton(/^Photo, /).first()).toBeVisible();
  await captureState(phone, 'photos');

  await phone.getButton('Share this project').click();
  await captureState(phone, 'share');
  await phone.getButton('Close').last().click();

  await phone.getButton('More options').click();
  await captureState(phone, 'menu');

  await phone.getButton('Project details').click();
  await captureState(phone, 'details');
});

test('projects of a new team', async ({ team, openPhone }) => {
  const phone = await openPhone({
    account: team.member,
    position: { lat: 39.7392, lng: -104.9903 },
  });
  await phone.openTab('Projects');
  await expect(phone.getButton('New project')).toBeVisible();
  await phone.setConnectionType('none');
  await captureState(phone, 'empty-offline');

  await phone.getButton('New project').click();
  await phone.getButton('Create project').click();
  await captureState(phone, 'form-error');

  await phone.getField('Address').fill(LONG_ADDRESS);
  await phone.getField('Job name').fill('Full tear-off, new decking, gutters and two skylights');
  await phone.getText('Pin my current position').click();
  await captureState(phone, 'form-filled');

  await phone.getButton('Create project').click();
  await expect(phone.getText('No photos yet')).toBeVisible();
  await captureState(phone, 'no-photos-long-text');
});

test('projects of a viewer', async ({ team, openPhone }) => {
  await createProject(team.admin, { address: LONG_ADDRESS });
  const phone = await openPhone({
    account: team.viewer,
    beforeLaunch: ({ stallRequests }) => stallRequests('/sync'),
  });
  await expect(phone.page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await captureState(phone, 'loading');

  await phone.failRequests('/sync', { status: 503, code: 'service_unavailable' });
  await phone.restartApp();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'error');

  await phone.restoreRequests();
  await expect(phone.getText(LONG_ADDRESS)).toBeVisible();
  await captureState(phone, 'viewer-long-text');

  await phone.getField('Search name or address').fill('larch');
  await captureState(phone, 'no-match');
});
