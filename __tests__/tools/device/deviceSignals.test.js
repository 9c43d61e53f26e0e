import { waitFor } from '@testing-library/react-native';
import { getLastKnownPositionAsync, watchPositionAsync } from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';
import { Accelerometer } from 'expo-sensors';
import { AppState } from 'react-native';

import { appState } from '../../../tools/device/appState';
import { location } from '../../../tools/device/location';
import { network } from '../../../tools/device/network';
import { sensors } from '../../../tools/device/sensors';

// Automatic mocks have exactly the exports of the installed packages.
jest.mock('expo-location');
jest.mock('expo-network');

describe('network', () => {
  it.each([
    [{ type: 'WIFI', isConnected: true }, 'wifi'],
    [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
    [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
    [{ type: 'VPN', isConnected: true }, 'cellular'],
    [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, 'cellular'],
    [{ type: 'NONE', isConnected: false, isInternetReachable: false }, 'none'],
  ])('classifies %j as %s', async (nativeState, expectedType) => {
    getNetworkStateAsync.mockResolvedValue(nativeState);

    expect(await network.getConnectionType()).toBe(expectedType);
  });
});

describe('location', () => {
  const subscription = { remove: jest.fn() };

  beforeEach(() => {
    getLastKnownPositionAsync.mockResolvedValue(null);
    watchPositionAsync.mockResolvedValue(subscription);
  });

  it('starts with a recent last known fix', async () => {
    const listener = jest.fn();
    getLastKnownPositionAsync.mockResolvedValueOnce({
      coords: { latitude: 45.5, longitude: -122.6, accuracy: 12 },
      timestamp: 1000.4,
    });

    location.watchPosition(listener);

    await waitFor(() =>
      expect(listener).toHaveBeenCalledWith({
        lat: 45.5,
        lng: -122.6,
        accuracyM: 12,
        isMocked: false,
        timestampMs: 1000,
      }),
    );
  });

  it('stops a watch that is cancelled while it starts', async () => {
    const stopWatching = location.watchPosition(jest.fn());

    stopWatching();

    await waitFor(() => expect(subscription.remove).toHaveBeenCalledTimes(1));
  });
});

it('damps a single jolt of the accelerometer', () => {
  const addListener = jest.spyOn(Accelerometer, 'addListener');
  const listener = jest.fn();
  sensors.watchGravity(listener);
  const [emitSample] = addListener.mock.lastCall;

  emitSample({ x: 0, y: -1, z: 0 });
  emitSample({ x: 0.4, y: -1, z: 0 });

  expect(listener).toHaveBeenLastCalledWith({ x: 0.1, y: -1, z: 0 });
});

it('treats the iOS inactive state as foreground', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
