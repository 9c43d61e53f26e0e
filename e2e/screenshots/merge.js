import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { expect, test } from '../support/fixtures';
import { createRoofProject } from '../support/gallery';
import { getGridPhotos, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

test('merge', async ({ team, openPhone }) => {
  const { project: target } = await createRoofProject(team.admin);
  const source = await createProject(team.member, { name: 'Roof', address: '12 Oak Street' });
  await uploadCapture(team.member, { projectId: source.id, scene: 'roof-new' });
  const phone = await openPhone({ account: team.admin });
  await openProject(phone, source.address);
  await phone.getButton('More options').click();
  await captureState(phone, 'menu');

  await phone.getButton('Merge into another project').click();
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
