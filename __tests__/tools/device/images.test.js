import { createVideoPlayer } from 'expo-video';
import { captureRef } from 'react-native-view-shot';

import { installNativeModule } from '../../support/installNativeModule';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const manipulator = installNativeModule('ExpoImageManipulator', { manipulate: jest.fn() });
const { images } = require('../../../tools/device/images');

const stubImage = (size) => {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: 'file:///small.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  manipulator.manipulate.mockReturnValue(context);
  return context;
};

it.each([
  [{ width: 3024, height: 4032 }, { width: 360 }],
  [{ width: 4032, height: 3024 }, { height: 360 }],
  [{ width: 200, height: 100 }, { height: 100 }],
])('resizes %j to %j', async (size, expectedSize) => {
  const context = stubImage(size);

  await images.createThumbnail('file:///photo.jpg', 360);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('takes a video frame once the player has loaded', async () => {
  stubImage({ width: 1080, height: 1920 });
  const player = Object.assign(new globalThis.expo.EventEmitter(), {
    status: 'loading',
    generateThumbnailsAsync: jest.fn(async () => [{}]),
    release: jest.fn(),
  });
  createVideoPlayer.mockReturnValue(player);

  const thumbnail = images.createVideoThumbnail('file:///clip.mov', 360);

  expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
  player.emit('statusChange', { status: 'readyToPlay' });
  expect(await thumbnail).toBe('file:///small.jpg');
});

it.each(['/tmp/view.jpg', 'file:///tmp/view.jpg'])(
  'returns a URI for the view capture %s',
  async (location) => {
    captureRef.mockResolvedValue(location);

    expect(await images.captureView({})).toBe('file:///tmp/view.jpg');
  },
);
