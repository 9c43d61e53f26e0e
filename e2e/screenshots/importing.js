import { readFileSync } from 'node:fs';

import { createProject } from '../../dev/apiClient/projects';
import { VIDEO_PATH } from '../../dev/scenes/sceneFiles';
import { expect, test } from '../support/fixtures';
import { buildLibraryPhoto, pickFiles } from '../support/pickers';
import { chooseProjectAction, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

const SCENES = ['house-front', 'roof-damage', 'chimney'];
const EXIF = { IFD2: { DateTimeOriginal: '2024:07:04 09:25:08' } };
const VIDEO = { name: 'IMG_2044.mp4', mimeType: 'video/mp4', buffer: readFileSync(VIDEO_PATH) };

// The fake phone moves a file by fetching it.
const stallVideoImports = ({ page }) =>
  page.evaluate(() => {
    const { fetch } = window;
    window.fetch = (url, options) =>
      String(url).endsWith('.mp4') ? new Promise(() => {}) : fetch(url, options);
  });

// The fake picker clicks a file input.
const breakPicker = ({ page }) =>
  page.evaluate(() => {
    window.HTMLInputElement.prototype.click = () => {
      throw new Error('Injected by breakPicker');
    };
  });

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
    VIDEO,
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

  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), openPicker()]);
  await captureState(phone, 'preparing');

  await stallVideoImports(phone);
  await chooser.setFiles([photos[0], photos[1], VIDEO, photos[2]]);
  await expect(phone.getText('Saving 3 of 4')).toBeVisible();
  await captureState(phone, 'progress');
});

test('picker failure', async ({ team, openPhone }) => {
  await createProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await breakPicker(phone);
  await phone.getButton('Import from this phone').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'picker-failed');
});
