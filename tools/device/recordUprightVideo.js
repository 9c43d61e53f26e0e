import { File, FileMode } from 'expo-file-system';
import { Dimensions, Platform } from 'react-native';

import { computeLevel } from '../domain/level';
import { rotateMp4 } from '../domain/mp4Rotation';
import { sensors } from './sensors';

const MIN_TABLET_EDGE_DP = 600;

// A tablet's sensor axes may be landscape, and Android 16 ignores its portrait lock.
const isAndroidPhone = () => {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) < MIN_TABLET_EDGE_DP;
};

const countClockwiseQuarterTurns = (gravity) => {
  const { axisDegrees, isFlat } = computeLevel(gravity);
  // With Android's signs, an upright phone has an axis of 180 degrees.
  return isFlat ? 0 : ((axisDegrees + 180) / 90) % 4;
};

const rotateVideoFile = (uri, quarterTurnCount) => {
  const handle = new File(uri).open(FileMode.ReadWrite);
  try {
    rotateMp4(handle, quarterTurnCount);
  } finally {
    handle.close();
  }
};

/**
 * On Android, expo-camera orients a video by the screen, which is locked to portrait. This turns the
 * result of recordVideo by how the phone was held at the start. If that fails, the video is kept.
 */
export const recordUprightVideo = async (recordVideo, onError) => {
  if (!isAndroidPhone()) return recordVideo();

  let quarterTurnCount = null;
  const stopWatching = sensors.watchGravity((gravity) => {
    quarterTurnCount ??= countClockwiseQuarterTurns(gravity);
  });
  const video = await recordVideo().finally(stopWatching);
  try {
    if (quarterTurnCount > 0) rotateVideoFile(video.uri, quarterTurnCount);
  } catch (error) {
    onError(error);
  }
  return video;
};
