import fs from 'node:fs';

import { uploadCapture } from '../dev/apiClient/captures';
import { createLink, revokeLink } from '../dev/apiClient/links';
import { createProject } from '../dev/apiClient/projects';
import { readScene, VIDEO_PATH } from '../dev/scenes/sceneFiles';
import { expect, test as baseTest } from './support/fixtures';
import { checkGalleryFile } from './support/gallery';
import { DESKTOP_VIEWPORT } from './support/variants';

const MULTI_PAGE_PHOTO_COUNT = 11;

const test = baseTest.extend({
  gallery: async ({ team: { member }, openBrowser }, provide) => {
    const { id: projectId } = await createProject(member);
    const link = await createLink(member, { projectId });
    await provide({
      link,
      addCapture: (fields) => uploadCapture(member, { projectId, ...fields }),
      openPage: async (options) => {
        const page = await openBrowser(options);
        await page.goto(link.url);
        return page;
      },
    });
  },
});

const addNumberedPhotos = (gallery) =>
  Promise.all(
    Array.from({ length: MULTI_PAGE_PHOTO_COUNT }, (_, index) =>
      gallery.addCapture({
        caption: `Shot ${index + 1}.`,
        takenAt: new Date(Date.UTC(2026, 0, 8, 12, index)).toISOString(),
      }),
    ),
  );

const downloadFile = async (page, linkName) => {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  return fs.readFileSync(await (await downloadPromise).path());
};

test('a download is the original, byte for byte', async ({ gallery }) => {
  await gallery.addCapture({ scene: 'gutter', caption: 'Gutter' });

  const content = await downloadFile(await gallery.openPage(), 'Download: Gutter');

  expect(content.equals(readScene('gutter'))).toBe(true);
});

test('the ZIP stores the original', async ({ gallery }) => {
  await gallery.addCapture({ scene: 'gutter' });

  const content = await downloadFile(await gallery.openPage(), 'Download all');

  expect(content.includes(readScene('gutter'))).toBe(true);
});

test('scrolling appends the next page to the same section', async ({ gallery }) => {
  await addNumberedPhotos(gallery);
  const page = await gallery.openPage();

  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();

  await expect(page.getByRole('figure')).toHaveCount(MULTI_PAGE_PHOTO_COUNT);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Thursday, January 8, 2026']);
});

test('an open gallery shows the unavailable page once revoked', async ({ team, gallery }) => {
  await addNumberedPhotos(gallery);
  const page = await gallery.openPage();
  await revokeLink(team.member, gallery.link);

  await page.keyboard.press('End');

  await expect(page.getByText('This link is no longer available.')).toBeVisible();
});

test('the next page opens without JavaScript', async ({ gallery }) => {
  await addNumberedPhotos(gallery);
  const page = await gallery.openPage({ javaScriptEnabled: false });

  await page.getByRole('link', { name: 'Show more photos' }).click();

  await expect(page.getByRole('figure').last()).toContainText('Shot 11.');
});

test('arrow keys move the viewer beyond the first page', async ({ gallery }) => {
  await addNumberedPhotos(gallery);
  const page = await gallery.openPage();
  await page.getByAltText('Shot 1.').click();

  await expect(async () => {
    await page.keyboard.press('ArrowRight');
    expect(await page.getByRole('dialog').textContent()).toContain('Shot 11.');
  }).toPass({ intervals: [50] });
});

test('going back closes the viewer and stays in the gallery', async ({ gallery }) => {
  await gallery.addCapture({ caption: 'Gutter' });
  const page = await gallery.openPage({ viewport: 'phone' });
  await page.getByAltText('Gutter').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(gallery.link.url);
});

test('a video plays in the viewer', async ({ gallery }) => {
  const content = fs.readFileSync(VIDEO_PATH);
  await gallery.addCapture({ kind: 'video', durationS: 3, content, caption: 'Walk-through' });
  const page = await gallery.openPage();

  await page.getByAltText('Walk-through').click();

  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
});

test('areas and stages become sections', async ({ gallery }) => {
  await gallery.addCapture({ area: 'North slope', stage: 'after' });
  await gallery.addCapture({ area: 'North slope', stage: 'before' });
  await gallery.addCapture({ area: 'Kitchen' });

  const page = await gallery.openPage({ language: 'es' });

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Kitchen',
    'North slope Antes',
    'North slope Después',
  ]);
});

test('a before and after pair stands side by side on a phone', async ({ gallery }) => {
  const before = await gallery.addCapture({ caption: 'Old roof', stage: 'before' });
  await gallery.addCapture({ caption: 'New roof', stage: 'after', beforeCaptureId: before.id });

  const page = await gallery.openPage({ viewport: 'small' });

  const beforeBox = await page.getByRole('figure', { name: 'Old roof' }).boundingBox();
  const afterBox = await page.getByRole('figure', { name: 'New roof' }).boundingBox();
  expect(afterBox.y).toBe(beforeBox.y);
  expect(afterBox.x).toBeGreaterThan(beforeBox.x + beforeBox.width);
});

for (const { device, viewport, variant } of [
  { device: 'a phone', viewport: 'phone', variant: 'thumbnail' },
  { device: 'a phone in landscape', viewport: { width: 844, height: 390 }, variant: 'thumbnail' },
  { device: 'a desktop', viewport: DESKTOP_VIEWPORT, variant: 'preview' },
]) {
  test(`a paired photo loads its ${variant} on ${device}`, async ({ gallery }) => {
    const before = await gallery.addCapture({ caption: 'Old roof' });
    await gallery.addCapture({ beforeCaptureId: before.id });

    const page = await gallery.openPage({ viewport });

    await expect
      .poll(() => page.getByAltText('Old roof').evaluate((image) => image.currentSrc))
      .toContain(`/${before.id}/${variant}`);
  });
}

test('the file check recognises an original', async ({ gallery }) => {
  await gallery.addCapture({ scene: 'gutter' });
  const page = await gallery.openPage();
  await page.getByRole('link', { name: 'Check a file' }).click();

  await checkGalleryFile(page, readScene('gutter'));

  await expect(page.getByRole('status')).toContainText('This file is one of the originals');
});

test('the file check rejects an original with one byte added', async ({ gallery }) => {
  await gallery.addCapture({ scene: 'gutter' });
  const page = await gallery.openPage();
  await page.getByRole('link', { name: 'Check a file' }).click();

  await checkGalleryFile(page, Buffer.concat([readScene('gutter'), Buffer.alloc(1)]));

  await expect(page.getByRole('status')).toContainText('This file is not one of the originals');
});
