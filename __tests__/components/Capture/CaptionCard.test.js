import { screen, waitFor } from '@testing-library/react-native';

import { saveVoiceCaption } from '../../../tools/actions/saveVoiceCaption';
import { answerMatching, buildErrorResponse, isFileUpload } from '../../support/interceptors';
import { findButton } from '../../support/openCamera';
import { startCapturePhone } from '../../support/startCapturePhone';

const VOICE_CAPTION_ID = '0199c0de-0000-7000-8000-000000000001';
const FAILURE = { transcribeState: 'failed', failureReason: 'server_error' };
const SILENCE = { ...FAILURE, failureReason: 'silence' };
const TRANSCRIPT = { transcribeState: 'done', text: 'water stain on sealing' };

let context;
let user;

beforeEach(async () => {
  context = await startCapturePhone();
  ({ user } = context.openScreen());
});

const setVoiceCaption = (fields, caption = fields.text ?? '') =>
  context.setServerFields({
    caption,
    voiceCaptions: [
      {
        id: VOICE_CAPTION_ID,
        authorId: context.team.member.id,
        durationS: 4,
        uploadState: 'uploaded',
        text: null,
        ...fields,
      },
    ],
  });

const saveRecording = async () => {
  const { phone, capture } = context;
  const uri = await phone.controls.writePickerFile({ content: 'audio', extension: 'm4a' });
  await saveVoiceCaption(phone.session, {
    captureId: capture.id,
    language: 'en',
    uri,
    durationS: 2,
  });
};

it('saves a typed caption without its surrounding spaces', async () => {
  await user.press(await findButton('Type a caption'));
  await user.paste(await screen.findByLabelText('Caption'), '  Loose fascia ');

  await user.press(await findButton('Save'));

  await findButton('Edit the caption');
  expect((await context.getServerCapture()).caption).toBe('Loose fascia');
});

it('starts a correction from the transcript', async () => {
  await setVoiceCaption(TRANSCRIPT);

  await user.press(await findButton('Edit the caption'));

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(TRANSCRIPT.text);
});

it('keeps what is being typed when the transcript arrives', async () => {
  await setVoiceCaption({ transcribeState: 'queued' });
  await user.press(await findButton('Edit the caption'));
  await user.paste(await screen.findByLabelText('Caption'), 'Typed first');

  await setVoiceCaption(TRANSCRIPT);

  await screen.findByText(TRANSCRIPT.text, { includeHiddenElements: true });
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Typed first');
});

it.each([
  ['none', /when you have signal/],
  ['cellular', /once you’re on Wi-Fi/],
])('says why a recording waits on connection %s', async (connectionType, expectedText) => {
  context.phone.controls.setConnectionType(connectionType);

  await saveRecording();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('sends a refused recording again', async () => {
  const { phone } = context;
  phone.interceptRequests(
    answerMatching(isFileUpload, () => buildErrorResponse(403, 'permission_denied')),
  );
  await saveRecording();
  await screen.findByText(/It wasn’t accepted/);
  phone.stopIntercepting();

  await user.press(await findButton('Retry now'));

  await waitFor(async () =>
    expect((await context.getServerCapture()).voiceCaptions).toMatchObject([
      { uploadState: 'uploaded' },
    ]),
  );
});

it.each([
  [{ transcribeState: 'pending', uploadState: 'pending' }, /Still on the phone that recorded it/],
  [{ transcribeState: 'queued' }, /Turning it into text/],
  [SILENCE, /No speech was heard/],
  [{ ...FAILURE, failureReason: 'model_missing' }, /isn’t set up for this language/],
  [{ ...FAILURE, failureReason: 'damaged_audio' }, /recording is damaged/],
  [{ ...FAILURE, failureReason: 'too_long' }, /over 2 minutes/],
  [FAILURE, /couldn’t be turned into text/],
])('explains the state %j', async (fields, expectedText) => {
  await setVoiceCaption(fields);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('plays a recording that failed to transcribe', async () => {
  await setVoiceCaption(FAILURE);

  await user.press(await findButton('Play the voice caption'));

  expect(await findButton('Pause the voice caption')).toBeVisible();
});

it('disables playback during a recording', async () => {
  await setVoiceCaption(TRANSCRIPT);
  await findButton('Play the voice caption');

  await user.press(await findButton('Record a voice caption'));

  await findButton('Save the voice caption');
  expect(screen.getByRole('button', { name: 'Play the voice caption' })).toBeDisabled();
});

it('stops playback when a recording starts', async () => {
  await setVoiceCaption(TRANSCRIPT);
  await user.press(await findButton('Play the voice caption'));
  await findButton('Pause the voice caption');

  await user.press(await findButton('Record a voice caption'));

  expect(await screen.findByRole('button', { name: 'Play the voice caption' })).toBeVisible();
});

it('asks the server to transcribe again', async () => {
  await setVoiceCaption(FAILURE);

  await user.press(await findButton('Try again'));

  await waitFor(() =>
    expect(context.phone.requests.map(({ path }) => path)).toContain(
      `/voice-captions/${VOICE_CAPTION_ID}/retry`,
    ),
  );
});

it('offers no retry for a silent recording', async () => {
  await setVoiceCaption(SILENCE);

  await findButton('Type it');
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

it('disables the retry offline', async () => {
  await setVoiceCaption(FAILURE);

  context.phone.controls.setConnectionType('none');

  await screen.findByText('Connect to use this');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
});

it('deletes a silent recording after a confirmation', async () => {
  await setVoiceCaption(SILENCE);
  await user.press(await findButton('Delete the recording'));
  await screen.findByText('Delete this recording?');

  await user.press(await findButton('Delete'));

  await findButton('Type a caption');
  expect((await context.getServerCapture()).voiceCaptions).toEqual([]);
});
