import { Asset } from 'expo-asset';

import spokenCaption from '../audio/water-stain-on-ceiling.m4a';
import { fetchBlob, writeCacheBlob } from './fileStore';

const METERING_INTERVAL_MS = 100;

export const browserAudio = {
  startRecording: async ({ onLevel } = {}) => {
    const startedAtMs = Date.now();
    const timerId = setInterval(() => onLevel?.(0.15 + Math.random() * 0.8), METERING_INTERVAL_MS);
    return {
      stopRecording: async () => {
        clearInterval(timerId);
        const durationS = (Date.now() - startedAtMs) / 1000;
        const blob = await fetchBlob(Asset.fromModule(spokenCaption).uri);
        return { uri: await writeCacheBlob('Audio', 'm4a', blob), durationS };
      },
    };
  },

  createPlayer: ({ uri }, onStatus) => {
    const element = new Audio(uri);
    const listenerController = new AbortController();
    const emitStatus = () =>
      onStatus({
        isPlaying: !element.paused && !element.error,
        positionS: element.ended ? 0 : element.currentTime,
        durationS: element.duration || 0,
        hasError: Boolean(element.error),
      });
    for (const eventName of ['play', 'pause', 'timeupdate', 'ended', 'error']) {
      element.addEventListener(eventName, emitStatus, { signal: listenerController.signal });
    }
    return {
      play: () => {
        element.play().catch(emitStatus);
      },
      pause: () => element.pause(),
      release: () => {
        listenerController.abort();
        element.pause();
      },
    };
  },
};
