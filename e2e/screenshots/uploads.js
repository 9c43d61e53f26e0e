import { createProject } from '../../dev/apiClient/projects';
import { MAX_ATTEMPT_COUNT } from '../../tools/domain/retryPolicy';
import {
  getProjectChip,
  recordVideo,
  recordVoiceCaption,
  skipBackOffsUntil,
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

test('interrupted transfers', async ({ openPhone, team }) => {
  await createProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await expect(getProjectChip(phone)).toBeVisible();
  // The first part lands, and each later one fails.
  await phone.page.context().route('**/captures/*/file', (route, request) => {
    const id = request.url().split('/').at(-2);
    return request.headers()['content-range']
      ? route.fulfill({ status: 500, json: { code: 'server_error' } })
      : route.fulfill({ json: { id, uploadState: 'uploading', receivedBytes: 40_000 } });
  });
  await takeQueuedPhotos(phone, 1);
  await phone.openTab('Uploads');
  await expect(phone.getText('1 waiting to retry')).toBeVisible();

  await phone.setConnectionType('cellular');
  await expect(phone.getText(/^Paused at/)).toBeVisible();
  await captureState(phone, 'paused');

  await phone.setConnectionType('wifi');
  await skipBackOffsUntil(phone, phone.getText(`Stopped after ${MAX_ATTEMPT_COUNT} tries`));
  await captureState(phone, 'failed');

  await phone.setConnectionType('cellular');
  await phone.openTab('Camera');
  await phone.getButton('Take photo').click();
  await phone.openTab('Uploads');
  await expect(phone.getText('1 waiting for Wi-Fi')).toBeVisible();
  await captureState(phone, 'failed and waiting');
});

test('unreachable server and refused project', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member });
  await expect(phone.getText('Add your first job')).toBeVisible();
  await phone.page.context().route('**/api/**', (route) => route.fulfill({ body: 'Guest Wi-Fi' }));
  await phone.getButton('Take photo').click();
  await phone.getField('Address').fill('12 Oak St');
  await phone.getButton('Start shooting').click();
  await takeQueuedPhotos(phone, 1);
  await phone.openTab('Uploads');
  await expect(phone.getText('1 waiting for a connection')).toBeVisible();
  await captureState(phone, 'unreachable');

  await phone.failRequests('/projects', { status: 403, code: 'permission_denied' });
  await phone.page.context().unroute('**/api/**');
  await expect(phone.getText('Needs attention')).toBeVisible();
  await captureState(phone, 'refused project');
});

test('loading and error', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.member });
  await expect(phone.getText('Add your first job')).toBeVisible();
  await phone.stallDatabaseReads('AS blocker');
  await phone.openTab('Uploads');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureState(phone, 'loading');

  await phone.failDatabaseReads('AS blocker');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'error');
});
