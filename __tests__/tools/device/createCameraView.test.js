import fs from 'node:fs';

import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';

import { VIDEO_PATH } from '../../../dev/scenes/sceneFiles';
import { createCameraView } from '../../../tools/device/createCameraView';

const CLIP = fs.readFileSync(VIDEO_PATH);
const MATRIX_OFFSET_FROM_TYPE = 44;

// Gravity with Android's signs.
const UPRIGHT = { x: 0, y: 1, z: 0 };
const TOP_TO_THE_RIGHT = { x: -1, y: 0, z: 0 };
const TOP_TO_THE_LEFT = { x: 1, y: 0, z: 0 };
const FACING_THE_FLOOR = { x: 0.1, y: 0, z: 1 };

// The entries a, b, c and d of a display matrix.
const UNROTATED = [1, 0, 0, 1];
const CLOCKWISE = [0, 1, -1, 0];
const COUNTERCLOCKWISE = [0, -1, 1, 0];

const setDevice = (os, screenSize) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);
};

/** Resolves with the bytes of a video for which the native camera wrote `content`. */
const recordVideo = async (gravity, content = CLIP) => {
  const file = new File(Paths.cache, 'clip.mp4');
  file.write(new Uint8Array(content));
  jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue({ uri: file.uri });
  jest.spyOn(Accelerometer, 'addListener').mockImplementation((listener) => {
    listener(gravity);
    return { remove: jest.fn() };
  });
  const DeviceCameraView = createCameraView({ onError: jest.fn() });
  const cameraRef = createRef();
  render(<DeviceCameraView ref={cameraRef} mode="video" />);

  const { uri } = await cameraRef.current.recordAsync({});
  return Buffer.from(await new File(uri).bytes());
};

const readMatrix = (video) => {
  const start = video.indexOf('tkhd') + MATRIX_OFFSET_FROM_TYPE;
  return [0, 4, 12, 16].map((offset) => video.readInt32BE(start + offset) / 2 ** 16);
};

beforeEach(() => setDevice('android', { width: 412, height: 915 }));
afterEach(() => jest.restoreAllMocks());

it.each([
  ['upright', UPRIGHT, UNROTATED],
  ['with its top to the right', TOP_TO_THE_RIGHT, CLOCKWISE],
  ['with its top to the left', TOP_TO_THE_LEFT, COUNTERCLOCKWISE],
  ['facing the floor', FACING_THE_FLOOR, UNROTATED],
])('orients the video of an Android phone held %s', async (_pose, gravity, expectedMatrix) => {
  expect(readMatrix(await recordVideo(gravity))).toEqual(expectedMatrix);
});

it('adds to the rotation that the camera wrote, and changes no other byte', async () => {
  const portraitVideo = await recordVideo(TOP_TO_THE_RIGHT);

  const video = await recordVideo(TOP_TO_THE_LEFT, portraitVideo);

  expect(video.equals(CLIP)).toBe(true);
});

it('finds the track after a box with a 64-bit size', async () => {
  const largeBox = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14data', 'latin1');

  const video = await recordVideo(TOP_TO_THE_RIGHT, Buffer.concat([largeBox, CLIP]));

  expect(readMatrix(video)).toEqual(CLOCKWISE);
});

it('keeps a video that it cannot parse', async () => {
  const truncatedClip = CLIP.subarray(0, -100);

  const video = await recordVideo(TOP_TO_THE_RIGHT, truncatedClip);

  expect(video.equals(truncatedClip)).toBe(true);
});

it.each([
  ['an iPhone', 'ios', { width: 390, height: 844 }],
  ['an Android tablet', 'android', { width: 800, height: 1280 }],
])('leaves the video of %s as it is', async (_description, os, screenSize) => {
  setDevice(os, screenSize);

  expect(readMatrix(await recordVideo(TOP_TO_THE_RIGHT))).toEqual(UNROTATED);
});
