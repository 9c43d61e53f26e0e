import { seedTeam } from '../../dev/seed/seedTeam';
import { takeQueuedPhotos } from '../support/cameraSteps';
import { getViewer } from '../support/captureSteps';
import { expect, test } from '../support/fixtures';
import { getGridPhotos } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

test('the screens in the README', async ({ team, openPhone }) => {
  const { projects } = await seedTeam(team);
  const { address, lat, lng } = projects.roof;
  const phone = await openPhone({ account: team.member, position: { lat: lat + 0.0001, lng } });
  await phone.openTab('Projects');
  await expect(phone.getText('You are here')).toBeVisible();
  await captureState(phone, 'projects');

  await phone.getText(address).click();
  await expect(getGridPhotos(phone).nth(5)).toBeVisible();
  await captureState(phone, 'project');

  await phone.getButton('Back').click();
  await phone.getText(projects.water.address).click();
  await phone.getButton(/^Photo, .*Water stain/).click();
  await expect(getViewer(phone)).toBeVisible();
  await captureState(phone, 'capture');

  await phone.setScene('roof-damage');
  await phone.setConnectionType('none');
  await phone.restartApp();
  await expect(phone.getText(/^Nearest job/)).toBeVisible();
  await takeQueuedPhotos(phone, 3);
  await phone.setScene('house-front');
  await expect(phone.getButton('Last shot').locator('img')).toBeVisible();
  await captureState(phone, 'camera');
});
