import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { seedTeam } from '../../dev/seed/seedTeam';
import { expect, test } from '../support/fixtures';
import { createRoofProject } from '../support/gallery';
import {
  PROJECT_LIST_SQL,
  chooseProjectAction,
  getGridPhotos,
  getProjectPullPath,
  openProject,
} from '../support/projects';
import { captureState } from '../support/screenshots/capture';
import { closeSheet } from '../support/sheets';

const LONG_ADDRESS = '14500 Boulevard du Maréchal-de-Lattre-de-Tassigny, Building C, Unit 1204';
const LONG_NAME = 'Full tear-off, new decking, gutters and two skylights';
const PROJECT_SQL = 'AND projects.id = ?2';
const CAPTURE_LIST_SQL = 'AND project_id = ? ORDER BY taken_at_ms DESC';

test('projects of a working company', async ({ team, openPhone }) => {
  const { projects } = await seedTeam(team);
  const { address, lat, lng } = projects.roof;
  const phone = await openPhone({ account: team.admin, position: { lat, lng } });
  await phone.openTab('Projects');
  await expect(phone.getText('You are here')).toBeVisible();
  await captureState(phone, 'list');

  await phone.getText(address).click();
  await expect(getGridPhotos(phone).first()).toBeVisible();
  await captureState(phone, 'photos');

  await phone.getButton('Share this project').click();
  await captureState(phone, 'share');
  await closeSheet(phone);

  await phone.getButton('More options').click();
  await captureState(phone, 'menu');

  await phone.getButton('Project details').click();
  await captureState(phone, 'details');
  await closeSheet(phone);

  await chooseProjectAction(phone, 'Edit project');
  await phone.getText('Date of loss').click();
  await captureState(phone, 'form-date');
  await phone.getButton('Remove the date').click();
  await phone.getButton('Back').click();
  await captureState(phone, 'form-discard');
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
  await phone.getField('Job name').fill(LONG_NAME);
  await phone.getText('Pin my current position').click();
  await captureState(phone, 'form-filled');

  await phone.getButton('Create project').click();
  await expect(phone.getText('No photos yet')).toBeVisible();
  await captureState(phone, 'no-photos-long-text');
});

test('projects of a viewer', async ({ team, openPhone }) => {
  await createProject(team.admin, { address: LONG_ADDRESS });
  const archivedProject = await createProject(team.admin);
  await team.admin.api.patch(`/projects/${archivedProject.id}`, { status: 'archived' });
  const phone = await openPhone({
    account: team.viewer,
    beforeLaunch: ({ failRequests }) =>
      failRequests('/sync', { status: 503, code: 'service_unavailable' }),
  });
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'error');

  await phone.stallDatabaseReads(PROJECT_LIST_SQL);
  await phone.restoreRequests();
  await phone.restartApp();
  await expect(phone.page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await captureState(phone, 'loading');

  await phone.restoreDatabaseReads();
  await expect(phone.getText(LONG_ADDRESS)).toBeVisible();
  await captureState(phone, 'viewer-long-text');

  await phone.getField('Search name or address').fill('larch');
  await captureState(phone, 'no-match');
});

test('a project with long text and notices', async ({ team, openPhone }) => {
  const project = await createProject(team.admin, { name: LONG_NAME, address: LONG_ADDRESS });
  const location = { lat: 39.7392, lng: -104.9903, accuracyM: 5 };
  await uploadCapture(team.admin, { projectId: project.id, scene: 'roof-new', ...location });
  const phone = await openPhone({ account: team.member, permissions: { location: 'denied' } });
  await openProject(phone, LONG_ADDRESS);
  await expect(phone.getButton('Pin it')).toBeVisible();
  await captureState(phone, 'pin-offer-long-text');

  await phone.setPermissionAnswer('denied');
  await chooseProjectAction(phone, 'Edit project');
  await phone.getText('Pin my current position').click();
  await expect(phone.getText('Location is off for this app.')).toBeVisible();
  await captureState(phone, 'form-location-denied');
  await phone.getButton('Back').click();

  await team.admin.api.patch(`/projects/${project.id}`, { status: 'archived' });
  await expect(phone.getText('This project is archived.')).toBeVisible();
  await captureState(phone, 'archived');

  await team.admin.api.delete(`/projects/${project.id}`);
  await expect(phone.getButton('See all projects')).toBeVisible();
  await captureState(phone, 'deleted');
});

test('a project that is not on the phone yet', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.admin);
  const beforeLaunch = (phone) => phone.stallRequests(getProjectPullPath(project));
  const phone = await openPhone({ account: team.viewer, beforeLaunch });
  await openProject(phone);
  await phone.setConnectionType('none');
  await expect(phone.getText('Not on this phone yet')).toBeVisible();
  await captureState(phone, 'photos-offline');
});

test('projects whose database read stalls or fails', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(getGridPhotos(phone).first()).toBeVisible();
  await phone.getButton('Back').click();

  await phone.stallDatabaseReads(PROJECT_SQL);
  await phone.getText(project.address).click();
  await captureState(phone, 'project-loading');

  await phone.failDatabaseReads(PROJECT_SQL);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'project-read-error');

  await phone.stallDatabaseReads(CAPTURE_LIST_SQL);
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Take photo')).toBeVisible();
  await captureState(phone, 'photos-loading');

  await phone.failDatabaseReads(CAPTURE_LIST_SQL);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'photos-read-error');
});

test.describe('a render error', () => {
  test.use({ expectedErrorPattern: /Injected by the crash scenario/ });

  test('the crash screen', async ({ team, openPhone }) => {
    const phone = await openPhone({ account: team.viewer });
    await expect(phone.getText('No projects yet')).toBeVisible();
    // The project list formats its count while it renders.
    await phone.page.evaluate(() => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        value: () => {
          throw new Error('Injected by the crash scenario');
        },
      });
    });
    await createProject(team.admin);
    await expect(phone.getText('Something went wrong')).toBeVisible();
    await captureState(phone, 'crash');
  });
});
