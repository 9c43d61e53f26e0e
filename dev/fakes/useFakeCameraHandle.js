import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

const createCameraHandle = ({ clock, writePhoto, writeVideo }) => {
  let isTakingPicture = false;
  let finishRecording = null;

  return {
    takePictureAsync: async () => {
      // iOS rejects a capture that starts before the previous one was delivered.
      if (isTakingPicture) throw new Error('Camera is not ready yet');
      isTakingPicture = true;
      try {
        return await writePhoto();
      } finally {
        isTakingPicture = false;
      }
    },
    recordAsync: async ({ maxDuration }) => {
      const cancelTimer = clock.scheduleCallback(() => finishRecording(), maxDuration * 1000);
      await new Promise((resolve) => {
        finishRecording = resolve;
      });
      cancelTimer();
      return { uri: await writeVideo() };
    },
    stopRecording: () => finishRecording?.(),
  };
};

/** Gives a fake view the ref methods and the ready or mount-error event of expo-camera's CameraView. */
export const useFakeCameraHandle = (
  { ref, onCameraReady, onMountError },
  output,
  isBroken = false,
) => {
  const [handle] = useState(() => createCameraHandle(output));
  const emitMountResult = useEffectEvent(() =>
    isBroken ? onMountError({ message: 'isCameraBroken is true' }) : onCameraReady?.(),
  );

  useImperativeHandle(ref, () => handle, [handle]);
  useEffect(() => {
    emitMountResult();
    return handle.stopRecording;
  }, [handle]);
};
