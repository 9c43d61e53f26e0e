import { randomUUID } from 'node:crypto';

import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { openCapture, recordCaption } from '../support/captureSteps';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots/capture';

const buildFailure = (failureReason) => ({ transcribeState: 'failed', failureReason });

const RECORDINGS_BY_STATE = {
  'transcribing and on another phone': [
    { transcribeState: 'queued' },
    { transcribeState: 'pending', uploadState: 'pending' },
  ],
  'silent and damaged': [buildFailure('silence'), buildFailure('damaged_audio')],
  'too long and server error': [buildFailure('too_long'), buildFailure('server_error')],
};

// The worker leaves these states too soon, or reaches them too slowly, so the pull is rewritten.
const injectRecordings = ({ page }) =>
  page.context().route('**/sync?*projectId=*', async (route) => {
    const json = await (await route.fetch()).json();
    for (const { entity } of json.changes.filter(({ entityType }) => entityType === 'capture')) {
      entity.voiceCaptions = RECORDINGS_BY_STATE[entity.area].map((fields) => ({
        id: randomUUID(),
        durationS: 4,
        uploadState: 'uploaded',
        ...fields,
      }));
    }
    await route.fulfill({ json });
  });

for (const state of Object.keys(RECORDINGS_BY_STATE)) {
  test(state, async ({ team, openPhone }) => {
    const project = await createProject(team.member);
    const phone = await openPhone({ account: team.member });
    await injectRecordings(phone);
    await uploadCapture(team.member, { projectId: project.id, area: state });
    await openCapture(phone);
    await captureState(phone, state);
  });
}

test('recording that does not upload', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  await uploadCapture(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.member });
  await openCapture(phone);
  await phone.failRequests('/voice-captions/');
  await recordCaption(phone);
  await expect(phone.getText(phone.t('capture.caption.waiting.retrying')).first()).toBeVisible();
  await captureState(phone, 'upload retrying');
});
