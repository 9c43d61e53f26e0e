import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { MAX_VIDEO_MINUTES } from '../../constants/fileLimits';
import { clampNumber } from '../../tools/domain/geometry';
import { matchCameraFiles } from '../../tools/domain/matchCameraFiles';
import { useServices } from '../../tools/hooks/useRuntime';

export const MAX_VIDEO_DURATION_S = MAX_VIDEO_MINUTES * 60;
const PICTURE_OPTIONS = { quality: 0.9 };
const RECORDING_OPTIONS = {
  maxDuration: MAX_VIDEO_DURATION_S,
  maxFileSize: 1_900_000_000,
  codec: 'avc1',
};

/** Drives the mounted CameraView, which reports itself through setCamera once it is ready. */
export const useCameraDevice = ({ isScreenActive }) => {
  const { clock, files, keepAwake } = useServices();
  const [camera, setCamera] = useState(null);
  const [recordingStartedAtMs, setRecordingStartedAtMs] = useState(null);
  // iOS rejects a shot that starts before the previous one was delivered, so quick taps queue.
  const [mutex] = useState(() => new Mutex());
  const isRecording = recordingStartedAtMs !== null;

  const takePhoto = async () => {
    const { uri, width, height } = await mutex.runExclusive(() =>
      camera.takePictureAsync(PICTURE_OPTIONS),
    );
    return { uri, width, height };
  };

  // A recording that a call or a full disk interrupts is rejected, but its file is in the cache.
  const findInterruptedRecording = async (createdAtMs, error) => {
    const recording = { id: 'recording', kind: 'video', createdAtMs };
    const uri = matchCameraFiles([recording], await files.listCameraCache()).get(recording.id);
    if (!uri) throw error;
    return { uri };
  };

  const recordVideo = async () => {
    const startedAtMs = clock.getNowMs();
    const releaseScreen = keepAwake.keepScreenAwake('video');
    setRecordingStartedAtMs(startedAtMs);
    try {
      const { uri } = await camera
        .recordAsync(RECORDING_OPTIONS)
        .catch((error) => findInterruptedRecording(startedAtMs, error));
      const elapsedS = Math.round((clock.getNowMs() - startedAtMs) / 1000);
      return { uri, durationS: clampNumber(elapsedS, 1, MAX_VIDEO_DURATION_S) };
    } finally {
      setRecordingStartedAtMs(null);
      releaseScreen();
    }
  };

  useEffect(() => {
    if (isRecording && !isScreenActive) camera?.stopRecording();
  }, [camera, isRecording, isScreenActive]);

  return {
    isReady: camera !== null,
    isRecording,
    recordingStartedAtMs,
    setCamera,
    takePhoto,
    recordVideo,
    stopRecording: () => camera?.stopRecording(),
  };
};
