import { Accelerometer } from 'expo-sensors';

const SAMPLE_INTERVAL_MS = 50;
const SMOOTHING_FACTOR = 0.25;

const smoothValue = (previous, next) => previous + (next - previous) * SMOOTHING_FACTOR;

export const sensors = {
  // A low-pass filter separates gravity from hand shake.
  watchGravity: (listener) => {
    let gravity = null;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener((sample) => {
      const { x, y, z } = gravity ?? sample;
      gravity = {
        x: smoothValue(x, sample.x),
        y: smoothValue(y, sample.y),
        z: smoothValue(z, sample.z),
      };
      listener(gravity);
    });
    return () => subscription.remove();
  },
};
