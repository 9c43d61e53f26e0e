import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listCaptures } from '../../../tools/database/captures';
import {
  findButton,
  openCamera,
  SITE_A,
  startCameraPhone,
  waitForCaptures,
} from '../../support/openCamera';

let phone;

beforeEach(async () => {
  ({ phone } = await startCameraPhone());
});

describe('photo', () => {
  it('is saved offline with its time, UTC offset and location', async () => {
    phone.controls.setNowMs(Date.parse('2027-01-08T15:12:00Z'));
    phone.controls.setUtcOffsetMinutes(-360);
    phone.controls.setPosition(SITE_A);
    const { user } = await openCamera(phone);
    await findButton(/Nearest job/);

    await user.press(await findButton('Take photo'));

    expect(await waitForCaptures(phone, 1)).toMatchObject([
      { ...SITE_A, takenAt: '2027-01-08T09:12:00.000-06:00' },
    ]);
  });

  it('is taken for each of ten quick taps', async () => {
    await openCamera(phone);
    const shutter = await findButton('Take photo');

    for (let tapCount = 0; tapCount < 10; tapCount += 1) fireEvent.press(shutter);

    expect(await findButton('10 waiting to upload')).toBeOnTheScreen();
  });

  it('gets a fix that arrives within 30 seconds', async () => {
    const { user } = await openCamera(phone);
    await user.press(await findButton('Take photo'));
    await findButton('Last shot');

    phone.controls.advanceClock(20_000);
    phone.controls.setPosition(SITE_A);

    await waitFor(async () => expect(await phone.runQuery(listCaptures)).toMatchObject([SITE_A]));
  });

  it('shows a message when it cannot be saved', async () => {
    const { user } = await openCamera(phone);
    phone.controls.setFreeBytes(0);

    await user.press(await findButton('Take photo'));

    expect(await screen.findByText(/A photo wasn’t saved/)).toBeOnTheScreen();
  });

  it('keeps the message of a failed save while later shots succeed', async () => {
    const { user } = await openCamera(phone);
    phone.controls.setFreeBytes(0);
    await user.press(await findButton('Take photo'));
    await screen.findByText(/A photo wasn’t saved/);
    phone.controls.setFreeBytes(32_000_000_000);

    await user.press(await findButton('Take photo'));

    await waitForCaptures(phone, 1);
    expect(screen.getByText(/A photo wasn’t saved/)).toBeOnTheScreen();
  });

  it('reuses the spelling of a known area', async () => {
    const { user } = await openCamera(phone);
    await user.press(await findButton('Area'));
    await user.type(await screen.findByLabelText('New area'), ' KITCHEN ', { submitEditing: true });

    await user.press(await findButton('Take photo'));

    expect(await waitForCaptures(phone, 1)).toMatchObject([{ area: 'Kitchen' }]);
  });
});

describe('video', () => {
  beforeEach(async () => {
    const { user } = await openCamera(phone);
    await user.press(screen.getByRole('radio', { name: 'Video' }));
    await user.press(await findButton('Start recording'));
    await findButton('Stop recording');
  });

  it('shows the elapsed time', async () => {
    phone.controls.advanceClock(42_000);

    expect(await screen.findByText('0:42')).toBeOnTheScreen();
  });

  it('stops at 5 minutes', async () => {
    phone.controls.advanceClock(300_000);

    expect(await waitForCaptures(phone, 1)).toMatchObject([{ kind: 'video', durationS: 300 }]);
  });

  it('is kept when the app goes to the background', async () => {
    phone.controls.advanceClock(12_000);

    phone.controls.setForeground(false);

    expect(await waitForCaptures(phone, 1)).toMatchObject([{ kind: 'video', durationS: 12 }]);
  });
});
