import { readFileSync } from 'node:fs';

import { createProject } from '../../dev/apiClient/projects';
import { VIDEO_PATH } from '../../dev/scenes/sceneFiles';
import { expect, test } from '../support/fixtures';
import { buildLibraryPhoto, pickFiles } from '../support/pickers';
import { chooseProjectAction, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

const SCENES = ['house-front', 'roof-damage', 'chimney'];
const EXIF = { IFD2: { DateTimeOriginal: '2024:07:04 09:25:08' } };

test('import', async ({ team, openPhone }) => {
  await createProject(team.admin);
  const photos = await Promise.all(SCENES.map((scene) => buildLibraryPhoto(scene, EXIF)));
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await openProject(phone);
  await expect(phone.getButton('Import from this phone')).toBeVisible();
  await captureState(phone, 'no-photos');

  const openPicker = () => chooseProjectAction(phone, 'Import photos and videos');
  await pickFiles(phone, openPicker, [
    ...photos,
    await buildLibraryPhoto('condenser'),
    { name: 'IMG_2044.mp4', mimeType: 'video/mp4', buffer: readFileSync(VIDEO_PATH) },
    { ...photos[0], name: 'IMG_2041.jpg' },
    { ...photos[1], name: 'IMG_2042.jpg' },
    { name: 'IMG_2050.dng', mimeType: 'image/x-adobe-dng', buffer: Buffer.from('raw') },
  ]);
  await expect(phone.getButton('Done')).toBeVisible({ timeout: 120_000 });
  await captureState(phone, 'result');
  await phone.getButton('Done').click();

  await pickFiles(phone, openPicker, [photos[0]]);
  await expect(phone.getText('Nothing was added')).toBeVisible({ timeout: 120_000 });
  await captureState(phone, 'all-duplicates');
  await phone.getButton('Done').click();

  await Promise.all([phone.page.waitForEvent('filechooser'), openPicker()]);
  await captureState(phone, 'progress');
});
