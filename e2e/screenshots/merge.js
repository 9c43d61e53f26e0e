import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { expect, test } from '../support/fixtures';
import { createRoofProject } from '../support/gallery';
import { PROJECT_LIST_SQL, getGridPhotos, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

test('merge', async ({ team, openPhone }) => {
  const { project: target } = await createRoofProject(team.admin);
  const source = await createProject(team.member, { name: 'Roof', address: '12 Oak Street' });
  await uploadCapture(team.member, { projectId: source.id, scene: 'roof-new' });
  const phone = await openPhone({ account: team.admin });
  await openProject(phone, source.address);
  await phone.getButton('More options').click();
  await captureState(phone, 'menu');

  await phone.stallDatabaseReads(PROJECT_LIST_SQL);
  await phone.getButton('Merge into another project').click();
  await captureState(phone, 'pick-loading');

  await phone.failDatabaseReads(PROJECT_LIST_SQL);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'pick-read-error');

  await phone.restoreDatabaseReads();
  await phone.getField('Search by name or address').fill('larch');
  await expect(phone.getText('No projects found')).toBeVisible();
  await captureState(phone, 'pick-no-match');

  await phone.getField('Search by name or address').clear();
  await expect(phone.getText(target.address)).toBeVisible();
  await captureState(phone, 'pick');

  await phone.getText(target.address).click();
  await captureState(phone, 'confirm');

  await phone.failRequests(`/projects/${source.id}/merge`, { status: 409, code: 'project_busy' });
  await phone.getButton('Merge projects').click();
  await expect(phone.getText(/is still being made/)).toBeVisible();
  await captureState(phone, 'refused');

  await phone.restoreRequests();
  await phone.getButton('Merge projects').click();
  await expect(getGridPhotos(phone)).toHaveCount(7);
  await captureState(phone, 'merged');
});
