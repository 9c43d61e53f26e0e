import { randomUUID } from 'node:crypto';

import { skipBackOffsUntil } from '../support/cameraSteps';
import { expect, test } from '../support/captureFixtures';
import { openCapture, recordCaption } from '../support/captureSteps';
import { captureState } from '../support/screenshots/capture';

const TRANSCRIPT = 'water stain on ceiling';

const buildFailure = (failureReason) => ({ transcribeState: 'failed', failureReason });

const RECORDINGS_BY_STATE = {
  'transcribing and on another phone': [
    { transcribeState: 'queued' },
    { transcribeState: 'pending', uploadState: 'pending' },
  ],
  'silent and damaged': [buildFailure('silence'), buildFailure('damaged_audio')],
  'too long and server error': [
    { ...buildFailure('too_long'), durationS: 135 },
    buildFailure('server_error'),
  ],
};

// The worker leaves these states too soon, or reaches them too slowly, so the pull is rewritten.
const injectRecordings = ({ page }, recordings) => {
  // Each pull returns the same ids, so that a row keeps its playback state.
  const voiceCaptions = recordings.map((fields) => ({
    id: randomUUID(),
    durationS: 4,
    uploadState: 'uploaded',
    ...fields,
  }));
  return page.context().route('**/sync?*projectId=*', async (route) => {
    const json = await (await route.fetch()).json();
    for (const { entity } of json.changes.filter(({ entityType }) => entityType === 'capture')) {
      entity.voiceCaptions = voiceCaptions;
    }
    await route.fulfill({ json });
  });
};

for (const state of Object.keys(RECORDINGS_BY_STATE)) {
  test(state, async ({ team, addCapture, openPhone }) => {
    const phone = await openPhone({ account: team.admin });
    await injectRecordings(phone, RECORDINGS_BY_STATE[state]);
    await addCapture();
    await openCapture(phone);
    await captureState(phone, state);
  });
}

test('playback failure', async ({ team, addCapture, openPhone }) => {
  const phone = await openPhone({ account: team.member });
  // The server has no file for an injected recording.
  await injectRecordings(phone, [{ transcribeState: 'done', text: TRANSCRIPT }]);
  await addCapture({ caption: TRANSCRIPT });
  await openCapture(phone);
  await phone.getButton('Play the voice caption').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureState(phone, 'playback failed');
});

test.describe('recording that is not uploaded', () => {
  let phone;
  const getStatusText = (status) => phone.getText(phone.t(`capture.caption.waiting.${status}`));

  const captureStatus = async (status) => {
    await getStatusText(status).scrollIntoViewIfNeeded();
    await captureState(phone, `upload ${status}`);
  };

  test.beforeEach(async ({ team, addCapture, openPhone }) => {
    await addCapture();
    phone = await openPhone({ account: team.member });
    await openCapture(phone);
  });

  test('sending and queued', async () => {
    await phone.stallRequests('/voice-captions/');
    await recordCaption(phone);
    await captureStatus('sending');

    // Three files are sent at a time, so a fourth waits.
    await recordCaption(phone);
    await recordCaption(phone);
    await expect(getStatusText('sending')).toHaveCount(3);
    await recordCaption(phone);
    await captureStatus('queued');
  });

  test('retrying and failed', async () => {
    await phone.failRequests('/voice-captions/');
    await recordCaption(phone);
    await captureStatus('retrying');

    await skipBackOffsUntil(phone, getStatusText('failed'));
    await captureStatus('failed');
  });

  test('refused', async () => {
    await phone.failRequests('/voice-captions/', { status: 422, code: 'invalid_media' });
    await recordCaption(phone);
    await captureStatus('refused');
  });
});
