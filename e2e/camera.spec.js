import { createProject } from '../dev/apiClient/projects';
import {
  getProjectChip,
  getQueueBadge,
  recordVideo,
  recordVoiceCaption,
  takeQueuedPhotos,
  waitForUploadedCaptures,
} from './support/cameraSteps';
import { spreadFingers } from './support/captureSteps';
import { expect, test } from './support/fixtures';

const SITE_A = { lat: 41.88, lng: -87.63 };
const NEAR_SITE_A = { lat: 41.882, lng: -87.63 };
const SITE_B = { lat: 41.95, lng: -87.7 };
const LEVEL_COLOR = 'rgb(123, 196, 127)';

test('acceptance check 2: photos taken in airplane mode survive a restart', async ({
  openPhone,
  team,
}) => {
  await createProject(team.admin, { name: '12 Oak St' });
  const phone = await openPhone({ account: team.member });
  await expect(getProjectChip(phone)).toContainText('12 Oak St');
  await phone.setConnectionType('none');

  await takeQueuedPhotos(phone, 3);
  await phone.restartApp();

  await expect(getQueueBadge(phone, 3)).toContainText('3');
  await phone.openTab('Projects');
  await phone.getText('12 Oak St').click();
  await expect(phone.page.getByRole('button', { name: /^Photo, Today, \d+:\d\d/ })).toHaveCount(3);
});

test('acceptance check 4: the chip suggests the nearby project, and a choice overrides it', async ({
  openPhone,
  team,
}) => {
  await createProject(team.admin, { address: '12 Oak St', ...SITE_A });
  const projectB = await createProject(team.admin, { address: '48 Birch Ln', ...SITE_B });
  const phone = await openPhone({ account: team.member, position: SITE_B });
  await expect(getProjectChip(phone)).toContainText('48 Birch Ln');
  await phone.getButton('Take photo').click();
  await waitForUploadedCaptures(team.admin, { projectId: projectB.id, count: 1 });

  await phone.setPosition(NEAR_SITE_A);
  await phone.restartApp();
  await expect(getProjectChip(phone)).toContainText('12 Oak St');
  await getProjectChip(phone).click();
  await phone.page.getByRole('radio', { name: '48 Birch Ln' }).click();
  await expect(getProjectChip(phone)).toContainText('48 Birch Ln');
  await phone.getButton('Take photo').click();

  const captures = await waitForUploadedCaptures(team.admin, { projectId: projectB.id, count: 2 });
  expect(captures[1]).toMatchObject(NEAR_SITE_A);
});

test('the first shot asks for an address, also offline', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member, connection: 'none' });

  await phone.getButton('Take photo').click();
  await phone.getField('Address').fill('48 Birch Ln');
  await phone.getButton('Start shooting').click();
  await expect(getProjectChip(phone)).toContainText('48 Birch Ln');
  await takeQueuedPhotos(phone, 1);
  await phone.setConnectionType('wifi');

  await expect
    .poll(async () => (await team.admin.api.get('/projects')).results)
    .toMatchObject([{ address: '48 Birch Ln', captureCount: 1 }]);
});

test.describe('with one project', () => {
  let phone;
  let waitForUploads;

  test.beforeEach(async ({ openPhone, team }) => {
    const project = await createProject(team.admin);
    phone = await openPhone({ account: team.member });
    waitForUploads = (count) =>
      waitForUploadedCaptures(team.admin, { projectId: project.id, count });
    await expect(getProjectChip(phone)).toBeVisible();
  });

  test('ten quick taps give ten photos', async () => {
    await phone.setConnectionType('none');

    await phone.getButton('Take photo').click({ clickCount: 10 });

    await expect(getQueueBadge(phone, 10)).toBeVisible();
  });

  test('area, stage and team-only stay set between shots', async () => {
    await phone.getButton('Area').click();
    await phone.getField('New area').fill('North slope');
    await phone.getButton('Use this area').click();
    await phone.getButton('Stage').click();
    await phone.page.getByRole('radio', { name: 'Before' }).click();
    await phone.page.getByRole('switch', { name: 'Team only' }).click();

    await phone.getButton('Take photo').click({ clickCount: 2 });

    const labels = { area: 'North slope', stage: 'before', isInternal: true };
    expect(await waitForUploads(2)).toMatchObject([labels, labels]);
  });

  test('a video reaches the server', async () => {
    await recordVideo(phone);

    expect(await waitForUploads(1)).toMatchObject([{ kind: 'video', contentType: 'video/mp4' }]);
  });

  test('holding the microphone captions the last shot', async () => {
    await phone.getButton('Take photo').click();

    await recordVoiceCaption(phone);

    await expect
      .poll(() => waitForUploads(1), { timeout: 90_000 })
      .toMatchObject([{ caption: expect.stringMatching(/^water stain on ceiling$/i) }]);
  });

  test('the level turns green within one degree', async () => {
    const levelLine = phone.page.getByTestId('level-line');
    await phone.setTilt({ rollDegrees: 2 });
    await expect(levelLine).not.toHaveCSS('background-color', LEVEL_COLOR);

    await phone.setTilt({ rollDegrees: 1 });

    await expect(levelLine).toHaveCSS('background-color', LEVEL_COLOR);
  });

  test('the level hides when the phone lies flat', async () => {
    await phone.setTilt({ pitchDegrees: 90 });

    await expect(phone.page.getByTestId('level')).toHaveCSS('opacity', '0');
  });

  test('a pinch zooms in', async () => {
    const cameraView = phone.page.getByTestId('camera-view');

    await spreadFingers(cameraView);

    const scene = cameraView.locator('img');
    await expect(scene).not.toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  });
});
