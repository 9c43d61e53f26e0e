import { fireEvent } from '@testing-library/react-native';

import {
  findButton,
  openCamera,
  startCameraPhone,
  waitForCaptures,
} from '../../support/openCamera';

let phone;
let user;
let microphone;

beforeEach(async () => {
  const context = await startCameraPhone();
  phone = context.phone;
  await phone.takePhoto({ projectId: context.projectA.id });
  ({ user } = await openCamera(phone));
  microphone = await findButton('Record a voice caption');
});

const startRecording = async (eventName) => {
  fireEvent(microphone, eventName);
  await findButton('Save the voice caption');
};

const waitForVoiceCaptions = async () => {
  await findButton('Last shot, with a caption');
  const [capture] = await waitForCaptures(phone, 1);
  return capture.voiceCaptions;
};

it('saves on the second tap', async () => {
  await startRecording('press');
  phone.controls.advanceClock(3000);

  await user.press(microphone);

  expect(await waitForVoiceCaptions()).toMatchObject([{ language: 'en', durationS: 3 }]);
});

it('saves when a hold is released', async () => {
  await startRecording('longPress');
  phone.controls.advanceClock(2000);

  fireEvent(microphone, 'pressOut');

  expect(await waitForVoiceCaptions()).toMatchObject([{ durationS: 2 }]);
});

it('keeps recording after a slow tap', async () => {
  await startRecording('longPress');

  fireEvent(microphone, 'pressOut');

  expect(await findButton('Discard the recording')).toBeOnTheScreen();
});

it('saves before the 2-minute limit', async () => {
  await startRecording('press');

  phone.controls.advanceClock(119_000);

  expect(await waitForVoiceCaptions()).toMatchObject([{ durationS: 119 }]);
});

it('saves when the app goes to the background', async () => {
  await startRecording('press');

  phone.controls.setForeground(false);

  expect(await waitForVoiceCaptions()).toHaveLength(1);
});

it('does not save a discarded recording', async () => {
  await startRecording('press');
  await user.press(await findButton('Discard the recording'));

  await startRecording('press');
  phone.controls.advanceClock(5000);
  await user.press(microphone);

  expect(await waitForVoiceCaptions()).toMatchObject([{ durationS: 5 }]);
});

it('captions the shot that was last when the recording began', async () => {
  await startRecording('press');
  await user.press(await findButton('Take photo'));
  await findButton('2 waiting to upload');

  await user.press(microphone);

  await findButton('3 waiting to upload');
  expect(await waitForCaptures(phone, 2)).toMatchObject([
    { voiceCaptions: [] },
    { voiceCaptions: [{}] },
  ]);
});

it('offers system settings when the microphone is denied', async () => {
  phone.controls.setPermission('microphone', 'denied');

  await user.press(microphone);

  expect(await findButton('Open settings')).toBeOnTheScreen();
});
