import { version as getUuidVersion } from 'uuid';

import { createFakeCameraView } from '../../../dev/fakes/node/createFakeCameraView';
import { createNodeDevice } from '../../../dev/fakes/node/createNodeDevice';
import { createDeviceServices } from '../../../tools/device/createDeviceServices';
import { parseApiUrl } from '../../../tools/device/parseApiUrl';

// jest-expo has no native mocks for the classes that these packages extend when they load.
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.example.test/' } },
}));

const listMemberNames = (services) =>
  Object.entries(services)
    .flatMap(([name, service]) =>
      typeof service === 'object' ? Object.keys(service).map((key) => `${name}.${key}`) : name,
    )
    .sort();

it('has the same members as the fake device', async () => {
  const device = createNodeDevice({ apiUrl: 'https://api.example.test' });
  const fakeServices = { ...device.services, CameraView: createFakeCameraView(device) };
  await device.dispose();

  expect(listMemberNames(createDeviceServices())).toEqual(listMemberNames(fakeServices));
});

it('removes the trailing slash from the API address', () => {
  expect(createDeviceServices().apiUrl).toBe('https://api.example.test');
});

it.each(['http://api.example.test', '', undefined])(
  'refuses the address %p in a release',
  (url) => {
    expect(() => parseApiUrl(url, { isRelease: true })).toThrow('must start with https://');
  },
);

it('creates version 7 UUIDs', () => {
  expect(getUuidVersion(createDeviceServices().createId())).toBe(7);
});

it('creates distinct ids that sort in creation order', () => {
  const ids = Array.from({ length: 200 }, createDeviceServices().createId);

  expect([...new Set(ids)].sort()).toEqual(ids);
});
