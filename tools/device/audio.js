import { AudioModule, createAudioPlayer, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

const METERING_INTERVAL_MS = 100;
const PLAYER_STATUS_INTERVAL_MS = 200;
const SILENCE_LEVEL_DB = -50;

// HIGH_QUALITY is AAC on both platforms. LOW_QUALITY would be AMR on Android.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const convertDecibelsToLevel = (decibels = SILENCE_LEVEL_DB) =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_LEVEL_DB));

let isRecordingAllowed = false;

const setRecordingAllowed = (allowsRecording) => {
  isRecordingAllowed = allowsRecording;
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
};

// iOS stops a running recording when the mode disallows it.
const preparePlayback = async () => {
  if (!isRecordingAllowed) await setRecordingAllowed(false);
};

const startRecording = async ({ onLevel } = {}) => {
  await setRecordingAllowed(true);
  // useAudioRecorder would release the recorder on unmount, before a running recording is saved.
  // eslint-disable-next-line import/namespace -- a native module's members exist only at run time
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  await recorder.prepareToRecordAsync();
  recorder.record();
  const timerId = setInterval(
    () => onLevel?.(convertDecibelsToLevel(recorder.getStatus().metering)),
    METERING_INTERVAL_MS,
  );

  return {
    stopRecording: async () => {
      clearInterval(timerId);
      // Stopping resets the duration on both platforms.
      const durationS = recorder.getStatus().durationMillis / 1000;
      try {
        // Android resolves a failed stop with a status that has no url. iOS returns no status.
        const status = await recorder.stop();
        if (status && !status.url) throw new Error('recorder.stop returned a status without "url"');
        return { uri: recorder.uri, durationS };
      } finally {
        recorder.release();
        await setRecordingAllowed(false);
      }
    },
  };
};

const createPlayer = (source, onStatus) => {
  const player = createAudioPlayer(source, {
    updateInterval: PLAYER_STATUS_INTERVAL_MS,
    // On iOS, the end of playback would otherwise deactivate the session of a running recording.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish) {
      player.pause();
      player.seekTo(0);
    }
    onStatus({
      isPlaying: status.playing && !status.didJustFinish,
      positionS: status.didJustFinish ? 0 : status.currentTime,
      durationS: status.duration,
      hasError: Boolean(status.error),
    });
  });

  return {
    play: () => {
      preparePlayback()
        .then(() => player.play())
        .catch(() => onStatus({ isPlaying: false, positionS: 0, durationS: 0, hasError: true }));
    },
    pause: () => player.pause(),
    release: () => {
      subscription.remove();
      player.release();
    },
  };
};

export const audio = { startRecording, createPlayer };
