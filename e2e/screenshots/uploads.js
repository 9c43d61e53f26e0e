import { createProject } from '../../dev/apiClient/projects';
import {
  getProjectChip,
  recordVideo,
  recordVoiceCaption,
  takeQueuedPhotos,
  waitForUploadedCaptures,
} from '../support/cameraSteps';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots/capture';

test('queue', async ({ openPhone, team }) => {
  const project = await createProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await expect(getProjectChip(phone)).toBeVisible();
  await phone.getButton('Take photo').click({ clickCount: 3 });
  await waitForUploadedCaptures(team.admin, { projectId: project.id, count: 3 });
  await phone.openTab('Uploads');
  await expect(phone.getText('3 photos')).toBeVisible();
  await captureState(phone, 'all uploaded');

  await phone.setConnectionType('none');
  await phone.openTab('Camera');
  await takeQueuedPhotos(phone, 2);
  await recordVoiceCaption(phone);
  await recordVideo(phone);
  await phone.openTab('Uploads');
  await expect(phone.getText('4 waiting for signal')).toBeVisible();
  await captureState(phone, 'offline');

  await phone.setConnectionType('cellular');
  await captureState(phone, 'waiting for wi-fi');

  await phone.stallRequests('/captures/');
  await phone.setConnectionType('wifi');
  await expect(phone.page.getByRole('progressbar').first()).toBeVisible();
  await captureState(phone, 'sending');
});

test('problems', async ({ openPhone, team }) => {
  const project = await createProject(team.admin, {
    address: '2200 N Lakeview Terrace, building C, unit 1408',
  });
  const phone = await openPhone({ account: team.member });
  await expect(getProjectChip(phone)).toBeVisible();
  await phone.failRequests('/captures');
  await takeQueuedPhotos(phone, 2);
  await phone.openTab('Uploads');
  await expect(phone.getText('2 waiting to retry')).toBeVisible();
  await captureState(phone, 'retrying');

  await team.admin.api.delete(`/projects/${project.id}`);
  await phone.restoreRequests();
  await phone.getButton('Retry all').click();
  await expect(phone.getText('2 couldn’t be uploaded')).toBeVisible();
  await captureState(phone, 'refused');

  await phone.getText('Its project was deleted.').first().click();
  await captureState(phone, 'actions');

  await phone.getButton('Discard').click();
  await captureState(phone, 'discard');
});
