import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { RECORDING } from '../../dev/apiClient/voiceCaptions';
import { VIDEO_PATH } from '../../dev/scenes/sceneFiles';
import { seedAnnotations } from '../../dev/seed/steps/seedAnnotations';
import { seedComments } from '../../dev/seed/steps/seedComments';
import { seedVoiceCaptions } from '../../dev/seed/steps/seedVoiceCaptions';
import {
  dragAcross,
  getGridCaptures,
  getViewer,
  openCapture,
  recordCaption,
} from '../support/captureSteps';
import { expect, test } from '../support/fixtures';
import { openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

const SITE = { lat: 41.87811, lng: -87.6298 };

const seedProject = async (team) => {
  const project = await createProject(team.member, SITE);
  const fields = { projectId: project.id, ...SITE, accuracyM: 5, area: 'Hallway' };
  const stain = await uploadCapture(team.member, {
    ...fields,
    scene: 'ceiling-stain',
    stage: 'before',
    caption: 'Water stain on ceiling, about two feet across',
  });
  const context = { ...team, stainCapture: stain, captures: { roof: [stain] } };
  await Promise.all(
    [seedAnnotations, seedComments, seedVoiceCaptions].map((step) => step(context)),
  );
  await team.member.api.post(`/captures/${stain.id}/tags`, { name: 'Leak' });
  return { stain, fields };
};

const captureSheet = async (phone, buttonName, state) => {
  await phone.getButton(buttonName).click();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await expect(phone.page.getByRole('progressbar')).toBeHidden();
  await captureState(phone, state);
  await phone.getButton('Close').click();
};

test('capture detail', async ({ team, openPhone }) => {
  const { stain, fields } = await seedProject(team);
  await uploadCapture(team.member, { ...fields, scene: 'kitchen', beforeCaptureId: stain.id });
  const phone = await openPhone({ account: team.member });
  await openCapture(phone, { index: 1 });
  await expect(phone.getText('water stain on ceiling')).toBeVisible();
  await captureState(phone, 'detail');
  await captureSheet(phone, 'More options', 'menu');
  await captureSheet(phone, 'Comment', 'comments');
  await captureSheet(phone, 'Share', 'share');
  await captureSheet(phone, /^Uploaded and verified/, 'evidence');

  await phone.page.getByRole('switch', { name: 'Team only' }).click();
  await expect(phone.page.getByRole('switch')).toBeChecked();
  await captureState(phone, 'team-only');

  await phone.getButton(/^Before and after/).click();
  await expect(phone.page.getByRole('slider')).toBeVisible();
  await captureState(phone, 'compare');
  await phone.getButton('Back').click();

  await phone.getButton('Enlarge the photo').click();
  await phone.getButton('Show original').click();
  await captureState(phone, 'enlarged-original');

  await team.admin.api.delete(`/captures/${stain.id}`);
  await expect(phone.getText('This photo is no longer here')).toBeVisible();
  await captureState(phone, 'deleted');
});

test('viewer, video and offline', async ({ team, openPhone }) => {
  const { fields } = await seedProject(team);
  await uploadCapture(team.member, {
    ...fields,
    kind: 'video',
    content: fs.readFileSync(VIDEO_PATH),
    isLocationMocked: true,
  });
  const phone = await openPhone({ account: team.viewer });
  await openCapture(phone);
  await captureState(phone, 'viewer-video');
  await captureSheet(phone, 'Comments', 'comments-empty');

  await phone.setConnectionType('none');
  await captureState(phone, 'video-offline');
  await dragAcross(getViewer(phone), [
    [120, -80],
    [-120, -80],
  ]);
  await expect(phone.getText('2 of 2')).toBeVisible();
  await captureState(phone, 'viewer-offline');
  await captureSheet(phone, 'Share', 'share-offline');
});

test('caption card', async ({ team, openPhone }) => {
  await createProject(team.member, SITE);
  const phone = await openPhone({ account: team.member, connection: 'cellular', position: SITE });
  await expect(phone.getText(/^Nearest job/)).toBeVisible();
  await phone.getButton('Take photo').click();
  await phone.getButton('Last shot').click();
  await captureState(phone, 'caption-empty');

  await phone.getButton('Record a voice caption').click();
  await captureState(phone, 'caption-recording');
  await phone.getButton('Discard the recording').click();

  await recordCaption(phone);
  await expect(phone.getText(/once you’re on Wi-Fi/)).toBeVisible();
  await captureState(phone, 'caption-waiting');

  await phone.getButton('Open full screen').click();
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  await captureState(phone, 'unsent');

  await phone.setConnectionType('wifi');
  await expect(phone.getText('water stain on ceiling')).toBeVisible({ timeout: 90_000 });
  await phone.getButton('Record a voice caption').click();
  await captureState(phone, 'transcribed-and-recording');
  await phone.getButton('Discard the recording').click();
  await captureSheet(phone, 'Edit the caption', 'caption-editor');
});

test('failed caption and after photo', async ({ team, openPhone }) => {
  const { api } = team.member;
  const project = await createProject(team.member);
  const capture = await uploadCapture(team.member, { projectId: project.id, scene: 'gutter' });
  const id = randomUUID();
  // No French model is installed, so this recording fails.
  const fields = { id, captureId: capture.id, language: 'fr', sizeBytes: RECORDING.length };
  await api.post('/voice-captions', fields);
  await api.uploadFile(`/voice-captions/${id}/file`, RECORDING);
  const phone = await openPhone({ account: team.member });
  await openCapture(phone);
  await expect(phone.getButton('Type it')).toBeVisible();
  await captureState(phone, 'caption-failed');

  await phone.setConnectionType('none');
  await captureState(phone, 'caption-failed-offline');

  await phone.getButton('Pair with another photo').scrollIntoViewIfNeeded();
  await captureState(phone, 'unpaired');
  await phone.getButton(/^Take the after photo/).click();
  await expect(phone.getButton('Take photo')).toBeEnabled();
  await captureState(phone, 'after-photo');
});

test('long text', async ({ team, openPhone }) => {
  const address = '2200 N Lakeview Terrace, building C, unit 1408';
  const project = await createProject(team.member, { address, ...SITE });
  await uploadCapture(team.member, { projectId: project.id, scene: 'gutter' });
  const capture = await uploadCapture(team.member, {
    projectId: project.id,
    ...SITE,
    lat: 41.95,
    scene: 'chimney',
    area: 'North slope, above the garage and porch',
    caption:
      'Step flashing has lifted along the whole north side of the chimney, and the mortar cap is cracked through. The owner says it leaks only in a west wind.',
  });
  for (const name of ['Needs a structural engineer', 'Insurance supplement', 'Leak']) {
    await team.member.api.post(`/captures/${capture.id}/tags`, { name });
  }
  const phone = await openPhone({ account: team.member });
  await openCapture(phone, { title: address });
  await captureState(phone, 'long-text');
  await captureSheet(phone, 'Pair with another photo', 'pair-picker');

  await phone.getButton('Comment').click();
  await phone.getField('Write a comment').fill(capture.caption);
  await captureState(phone, 'long-comment');
});

test('slow and failing phone database', async ({ team, project, openPhone }) => {
  await uploadCapture(team.member, { projectId: project.id, scene: 'gutter' });
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(getGridCaptures(phone)).toBeVisible();
  await phone.stallDatabaseReads('captures.id IN');
  await getGridCaptures(phone).click();
  await captureState(phone, 'loading');

  await phone.failDatabaseReads('captures.id IN');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'error');
  await phone.restoreDatabaseReads();
  await phone.getButton('Try again').click();

  await expect(phone.getButton('Pair with another photo')).toBeVisible();
  await phone.stallDatabaseReads('captures.id DESC LIMIT');
  await phone.getButton('Pair with another photo').click();
  await captureState(phone, 'pair-picker-loading');

  await phone.failDatabaseReads('captures.id DESC LIMIT');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'pair-picker-error');

  await phone.restoreDatabaseReads();
  await phone.getButton('Try again').click();
  await expect(phone.getText(phone.t('grid.nothingToPick'))).toBeVisible();
  await captureState(phone, 'pair-picker-empty');
});
