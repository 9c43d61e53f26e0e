import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findButton, openCamera, startCameraPhone } from '../../support/openCamera';
import { renderScreen } from '../../support/renderScreen';

let phone;

beforeEach(async () => {
  ({ phone } = await startCameraPhone());
});

it('remembers that the grid is off after a restart', async () => {
  const { user } = await openCamera(phone);
  await user.press(screen.getByRole('switch', { name: 'Grid', checked: true }));

  screen.unmount();
  await phone.restartApp();
  await openCamera(phone);

  expect(screen.queryByTestId('grid-lines')).toBeNull();
});

it('cycles the flash through auto and on to the torch', async () => {
  const { user } = await openCamera(phone);

  for (const name of ['Flash off', 'Flash auto', 'Flash on'])
    await user.press(await findButton(name));

  expect(screen.getByTestId('camera-view').props).toMatchObject({
    flash: 'off',
    enableTorch: true,
  });
});

it('gives one haptic when the phone becomes level, however it wavers', async () => {
  await openCamera(phone);

  for (const rollDegrees of [10, 0.5, 1.5, 0.5]) phone.controls.setTilt({ rollDegrees });

  expect(phone.controls.getHapticEvents()).toEqual(['selection']);
});

it('stops the camera, accelerometer and GPS on another tab', async () => {
  const { location, sensors } = phone.runtime.services;
  let watchCount = 0;
  const startWatch = () => {
    watchCount += 1;
    return () => {
      watchCount -= 1;
    };
  };
  jest.spyOn(location, 'watchPosition').mockImplementation(startWatch);
  jest.spyOn(sensors, 'watchGravity').mockImplementation(startWatch);
  const { user } = await openCamera(phone);
  await waitFor(() => expect(watchCount).toBe(2));

  await user.press(screen.getByRole('tab', { name: 'Uploads' }));

  await waitFor(() => expect(watchCount).toBe(0));
  expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
});

it('restarts a camera that failed to start', async () => {
  const { user } = await openCamera(phone);
  fireEvent(screen.getByTestId('camera-view'), 'mountError');

  await user.press(await findButton(/The camera didn’t start/));

  expect(await findButton('Take photo')).toBeOnTheScreen();
});

it('warns when storage is low', async () => {
  phone.controls.setFreeBytes(300_000_000);

  await openCamera(phone);

  expect(await screen.findByText('Storage is almost full: 300 MB left.')).toBeOnTheScreen();
});

it('explains denied location', async () => {
  phone.controls.setPermission('location', 'denied');

  await openCamera(phone);

  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
});

it('mutes video when the microphone is denied', async () => {
  phone.controls.setPermission('microphone', 'denied');
  const { user } = await openCamera(phone);

  await user.press(screen.getByRole('radio', { name: 'Video' }));

  await screen.findByText(/Videos have no sound/);
  expect(screen.getByTestId('camera-view')).toHaveProp('mute', true);
});

describe('after the camera prompt is refused', () => {
  let user;

  beforeEach(async () => {
    phone.controls.setPermission('camera', 'undetermined');
    phone.controls.setPermissionAnswer('denied');
    ({ user } = renderScreen(phone, 'Tabs', { screen: 'Camera' }));
    await screen.findByText('Allow the camera');
  });

  it('links to system settings', async () => {
    await user.press(await findButton('Open settings'));

    expect(phone.controls.getSharedItems()).toEqual([{ type: 'settings' }]);
  });

  it('starts when the user returns with the permission granted', async () => {
    act(() => phone.controls.setForeground(false));
    phone.controls.setPermission('camera', 'granted');

    phone.controls.setForeground(true);

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });
});
