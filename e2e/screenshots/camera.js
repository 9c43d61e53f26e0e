import { createProject } from '../../dev/apiClient/projects';
import { getProjectChip, holdMicrophone, takeQueuedPhotos } from '../support/cameraSteps';
import { expect, test } from '../support/fixtures';
import { openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

const POSITION = { lat: 41.8801, lng: -87.63 };
const PROJECTS = [
  { name: '12 Oak St', address: '12 Oak St', lat: 41.88, lng: -87.63 },
  {
    name: 'Lakeview Terrace condominium association, building C',
    address: '2200 N Lakeview Terrace',
    lat: 41.92,
    lng: -87.64,
  },
  { name: 'Nguyen kitchen leak', address: '48 Birch Ln' },
];

const openCamera = async ({ openPhone, team }, options) => {
  await Promise.all(PROJECTS.map((fields) => createProject(team.admin, fields)));
  const phone = await openPhone({ account: team.member, position: POSITION, ...options });
  await expect(getProjectChip(phone)).toBeVisible();
  await phone.setConnectionType('none');
  return phone;
};

test('photos', async ({ openPhone, team }) => {
  const phone = await openCamera({ openPhone, team });
  await phone.getButton('Area').click();
  await phone.getField('New area').fill('North slope');
  await captureState(phone, 'area');

  await phone.getButton('Use this area').click();
  await phone.getButton('Stage').click();
  await captureState(phone, 'stage');

  await phone.page.getByRole('radio', { name: 'Before' }).click();
  await takeQueuedPhotos(phone, 3);
  await captureState(phone, 'offline');

  await holdMicrophone(phone);
  await captureState(phone, 'voice caption');

  await phone.page.mouse.up();
  await phone.getButton('Last shot, with a caption').click();
  await captureState(phone, 'last shot');

  await phone.getButton('Close').click();
  await phone.page.getByRole('switch', { name: 'Team only' }).click();
  await phone.page.getByRole('switch', { name: 'Show the whole frame' }).click();
  await phone.getButton('Flash off').click();
  await phone.getButton('Zoom').click();
  await phone.setTilt({ rollDegrees: 7 });
  await captureState(phone, 'whole frame and zoom');

  await getProjectChip(phone).click();
  await captureState(phone, 'project picker');
});

test('warnings', async ({ openPhone, team }) => {
  const phone = await openCamera({ openPhone, team });
  await takeQueuedPhotos(phone, 1);
  await phone.setPosition({ lat: 41.92, lng: -87.64 });
  await expect(phone.getButton(/Undo$/)).toBeVisible();
  await captureState(phone, 'project switched');

  await phone.getButton(/Undo$/).click();
  await phone.setFreeBytes(0);
  await phone.getButton('Take photo').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureState(phone, 'save failed and far away');
});

test('video and permissions', async ({ openPhone, team }) => {
  const permissions = { location: 'denied', microphone: 'denied' };
  const phone = await openCamera({ openPhone, team }, { permissions });
  await phone.page.getByRole('radio', { name: 'Video' }).click();
  await captureState(phone, 'location and microphone denied');

  await phone.setPermission('location', 'granted');
  await phone.setPermission('microphone', 'granted');
  await phone.setFreeBytes(300_000_000);
  await phone.restartApp();
  await phone.page.getByRole('radio', { name: 'Video' }).click();
  await phone.getButton('Start recording').click();
  await captureState(phone, 'recording with low storage');

  await phone.setPermission('camera', 'denied');
  await phone.restartApp();
  await captureState(phone, 'camera denied');
});

test('first project', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member });
  await expect(phone.getText('Add your first job')).toBeVisible();
  await captureState(phone, 'no project');

  await phone.getButton('Take photo').click();
  await phone.getField('Address').fill('12 Oak St');
  await captureState(phone, 'address');

  await phone.getButton('Start shooting').click();
  await phone.openTab('Projects');
  await phone.getText('12 Oak St').click();
  await phone.getButton('Take photo').click();
  await expect(phone.getButton('Area')).toBeVisible();
  await captureState(phone, 'project camera');

  await phone.setCameraBroken(true);
  await phone.restartApp();
  await expect(phone.page.getByText(phone.t('camera.notices.mountError'))).toBeVisible();
  await captureState(phone, 'failed to start');
});

test('deleted project', async ({ openPhone, team }) => {
  const project = await createProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await phone.getButton('Take photo').click();
  await expect(phone.getButton('Area')).toBeVisible();
  await team.admin.api.delete(`/projects/${project.id}`);
  await expect(phone.getText('This project is no longer here')).toBeVisible();
  await captureState(phone, 'project deleted');
});

test('project camera with a long address', async ({ openPhone, team }) => {
  const address = '2200 N Lakeview Terrace';
  await createProject(team.admin, { address });
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await openProject(phone, address);
  await phone.getButton('Take photo').click();
  await expect(phone.getButton('Area')).toBeVisible();
  await takeQueuedPhotos(phone, 2);
  await captureState(phone, 'project camera with a queue');
});

test.describe('database fault', () => {
  test.use({ expectedErrorPattern: /failDatabaseReads/ });

  test('loading and error', async ({ openPhone, team }) => {
    const phone = await openCamera({ openPhone, team });
    await phone.stallDatabaseReads('projects LEFT JOIN unsent');
    await phone.restartApp();
    await expect(phone.getText(phone.t('common.loading'))).toBeVisible();
    await captureState(phone, 'loading');

    await phone.failDatabaseReads('projects LEFT JOIN unsent');
    await expect(phone.getButton('Try again')).toBeVisible();
    await captureState(phone, 'error');
  });
});
