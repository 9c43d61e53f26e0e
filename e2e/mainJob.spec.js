import { expect, test } from './support/fixtures';
import { getGridPhotos } from './support/projects';

const PHOTO_COUNT = 30;

test('30 photos shot offline survive a restart and reach a second user’s Library', async ({
  team,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone({ account: team.member });
  await phone.openTab('Projects');
  await expect(phone.getText('No projects yet — create one')).toBeVisible();
  await phone.setConnectionType('none');
  await phone.getButton('New project').click();
  await phone.getField('Address').fill('12 Oak St');
  await phone.getButton('Create project').click();
  await expect(phone.getText('No photos yet')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('Camera');
  await expect(phone.getButton(/^Project: 12 Oak St/)).toBeVisible();
  for (let index = 0; index < PHOTO_COUNT; index += 1) await phone.getButton('Take photo').click();
  await expect(phone.getButton(`${PHOTO_COUNT} waiting to upload`)).toBeVisible({
    timeout: 60_000,
  });

  await phone.restartApp();
  await expect(phone.getButton(`${PHOTO_COUNT} waiting to upload`)).toBeVisible();
  await phone.setConnectionType('wifi');
  await expect(phone.getButton('Everything is uploaded')).toBeVisible({ timeout: 120_000 });

  // The tablet's grid is large enough to mount every cell.
  const office = await openPhone({ account: team.viewer, viewport: 'tablet' });
  await office.openTab('Library');
  await expect(getGridPhotos(office)).toHaveCount(PHOTO_COUNT);
  const { results } = await team.viewer.api.get('/library?limit=100');
  expect(results).toHaveLength(PHOTO_COUNT);
});
