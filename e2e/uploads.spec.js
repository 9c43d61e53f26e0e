import { createProject } from '../dev/apiClient/projects';
import { getProjectChip, takeQueuedPhotos, waitForUploadedCaptures } from './support/cameraSteps';
import { expect, test } from './support/fixtures';

let phone;
let projectId;

test.beforeEach(async ({ openPhone, team }) => {
  ({ id: projectId } = await createProject(team.admin));
  phone = await openPhone({ account: team.member, connection: 'cellular' });
  await expect(getProjectChip(phone)).toBeVisible();
});

test('acceptance check 3: captures wait on cellular and upload on Wi-Fi', async ({ team }) => {
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  await takeQueuedPhotos(phone, 3);
  await phone.openTab('Uploads');
  await expect(phone.getText('3 waiting for Wi-Fi')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('/api/captures'))).toEqual([]);

  await phone.setConnectionType('wifi');

  await expect(phone.getText('Everything is uploaded')).toBeVisible();
  await waitForUploadedCaptures(team.admin, { projectId, count: 3 });
});

test('"Send now on mobile data" uploads what is queued', async ({ team }) => {
  await takeQueuedPhotos(phone, 2);
  await phone.openTab('Uploads');

  await phone.getButton(/^Send now on mobile data/).click();

  await expect(phone.getText('2 photos')).toBeVisible();
  await waitForUploadedCaptures(team.admin, { projectId, count: 2 });
});

test('photos of a deleted project are kept and can be moved', async ({ team }) => {
  await takeQueuedPhotos(phone, 2);
  await phone.openTab('Uploads');
  const otherProject = await createProject(team.admin, { name: 'Nguyen kitchen' });
  await team.admin.api.delete(`/projects/${projectId}`);
  await phone.setConnectionType('wifi');
  await expect(phone.getText('Its project was deleted.')).toHaveCount(2);

  await phone.getText('Its project was deleted.').first().click();
  await phone.getButton('Move these 2 to another project').click();
  await phone.page.getByRole('radio', { name: 'Nguyen kitchen' }).click();

  await waitForUploadedCaptures(team.admin, { projectId: otherProject.id, count: 2 });
});

test('"Retry all" sends a photo that is in back-off', async ({ team }) => {
  await takeQueuedPhotos(phone, 1);
  await phone.openTab('Uploads');
  await phone.failRequests('/captures');
  await phone.setConnectionType('wifi');
  await expect(phone.getText(/^Tries again in/)).toBeVisible();
  await phone.restoreRequests();

  await phone.getButton('Retry all').click();

  await waitForUploadedCaptures(team.admin, { projectId, count: 1 });
});
