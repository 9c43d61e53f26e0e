import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { permissions } from '../../../tools/device/permissions';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-location');

it('reports a permanent refusal as denied', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await permissions.getStatus('location')).toBe('denied');
});

it('reports an expired grant as undetermined until it was requested', async () => {
  const response = { status: 'denied', canAskAgain: true };
  getForegroundPermissionsAsync.mockResolvedValue(response);
  requestForegroundPermissionsAsync.mockResolvedValue(response);
  const initialStatus = await permissions.getStatus('location');

  await permissions.requestPermission('location');

  expect([initialStatus, await permissions.getStatus('location')]).toEqual([
    'undetermined',
    'denied',
  ]);
});
