import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { createLink } from '../dev/apiClient/links';
import { VIDEO_PATH, readScene } from '../dev/scenes/sceneFiles';
import { waitForUploadedCaptures } from './support/cameraSteps';
import { expect, test } from './support/captureFixtures';
import { dragAcross, getViewer, openCapture, spreadFingers } from './support/captureSteps';
import { openProject } from './support/projects';

const swipeLeft = (phone) =>
  dragAcross(getViewer(phone), [
    [120, 0],
    [-120, 0],
  ]);

test('a swipe shows the next capture', async ({ team, addCapture, openPhone }) => {
  await addCapture({ caption: 'Earlier photo' });
  await addCapture({ caption: 'Later photo' });
  const phone = await openPhone({ account: team.viewer });
  await openCapture(phone);
  await expect(phone.getText('1 of 2')).toBeVisible();

  await swipeLeft(phone);

  await expect(phone.getText('2 of 2')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /Earlier photo/ })).toBeInViewport({ ratio: 1 });
});

test('a double tap zooms in, and another zooms out', async ({ team, addCapture, openPhone }) => {
  await addCapture();
  const phone = await openPhone({ account: team.viewer });
  await openCapture(phone);
  const picture = getViewer(phone).locator('img').last();
  const getPictureWidth = async () => Math.round((await picture.boundingBox()).width);
  const initialWidth = await getPictureWidth();

  await getViewer(phone).dblclick();
  await expect.poll(getPictureWidth).toBe(initialWidth * 2.5);
  await getViewer(phone).dblclick();

  await expect.poll(getPictureWidth).toBe(initialWidth);
});

test('a pinch zooms in', async ({ team, addCapture, openPhone }) => {
  await addCapture();
  const phone = await openPhone({ account: team.viewer });
  await openCapture(phone);
  const picture = getViewer(phone).locator('img').last();
  const { width: initialWidth } = await picture.boundingBox();

  await spreadFingers(getViewer(phone));

  await expect
    .poll(async () => (await picture.boundingBox()).width)
    .toBeGreaterThan(2 * initialWidth);
});

test('a teammate’s video plays', async ({ team, addCapture, openPhone }) => {
  await addCapture({ kind: 'video', content: fs.readFileSync(VIDEO_PATH) });
  const phone = await openPhone({ account: team.viewer });
  await openCapture(phone);

  await phone.getButton('Play the video').click();

  const video = getViewer(phone).locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
});

test('the evidence shows what the phone reported and the server recorded', async ({
  team,
  addCapture,
  openPhone,
}) => {
  const content = readScene('gutter');
  const location = { lat: 41.88, lng: -87.63, accuracyM: 6, isLocationMocked: true };
  await addCapture({
    content,
    ...location,
    source: 'import',
    takenAt: '2025-03-04T09:12:00-06:00',
  });
  const phone = await openPhone({ account: team.viewer });
  await openCapture(phone);

  await phone.getButton(/^Uploaded and verified/).click();

  const sheet = phone.page.getByRole('dialog');
  await expect(sheet).toContainText(createHash('sha256').update(content).digest('hex'));
  await expect(sheet).toContainText(/Phone’s timeMar 4, 2025\s9:12\sAM/);
  await expect(sheet).toContainText(/Server received it\w{3} \d+, \d{4}\s\d+:\d\d/);
  await expect(sheet).toContainText(/simulated location.*Accuracy±20.ft.*SourceImported/s);
});

test('the after photo pairs with its before photo in a slider', async ({
  team,
  project,
  addCapture,
  openPhone,
}) => {
  const before = await addCapture({ scene: 'fence-damage' });
  const phone = await openPhone({ account: team.member });
  await openCapture(phone);
  await phone.getButton(/^Take the after photo/).click();
  await expect(
    phone.page.getByRole('slider', { name: 'Opacity of the earlier photo' }),
  ).toBeVisible();
  await phone.getButton('Take photo').click();
  await phone.getButton(/^Before and after/).click();
  const slider = phone.page.getByRole('slider', { name: 'Before and after' });

  await dragAcross(slider, [
    [0, 0],
    [117, 0],
  ]);

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  const [, after] = await waitForUploadedCaptures(team.admin, { projectId: project.id, count: 2 });
  expect(after).toMatchObject({ beforeCaptureId: before.id, stage: 'after' });
});

test('a comment appears in Activity, whose entry opens it', async ({
  team,
  addCapture,
  openPhone,
}) => {
  await addCapture();
  const phone = await openPhone({ account: team.member });
  const viewerPhone = await openPhone({ account: team.viewer });
  await openProject(viewerPhone);
  await viewerPhone.openTab('Activity');
  await openCapture(phone);
  await phone.getButton('Comment').click();
  await phone.getField('Write a comment').fill('Check the <b>flashing</b>');

  await phone.getButton('Send the comment').click();

  await viewerPhone.getButton(/commented/).click();
  await expect(viewerPhone.page.getByRole('dialog')).toContainText('Check the <b>flashing</b>');
});

test('a photo that is switched to team only leaves the gallery', async ({
  team,
  project,
  addCapture,
  openPhone,
  openBrowser,
}) => {
  await addCapture({ caption: 'Finished roof' });
  const lockbox = await addCapture({ caption: 'Lockbox code' });
  const link = await createLink(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.member });
  await openCapture(phone);

  await phone.page.getByRole('switch', { name: 'Team only' }).click();

  await expect
    .poll(() => team.admin.api.get(`/captures/${lockbox.id}`))
    .toMatchObject({ isInternal: true });
  const gallery = await openBrowser();
  await gallery.goto(link.url);
  await expect(gallery.locator('body')).toContainText('Finished roof');
  await expect(gallery.locator('body')).not.toContainText('Lockbox code');
});
