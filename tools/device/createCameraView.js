import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { recordUprightVideo } from './recordUprightVideo';

/** Returns expo-camera's view, with a recordAsync whose videos play upright on Android too. */
export const createCameraView = ({ onError }) => {
  const DeviceCameraView = ({ ref, ...props }) => {
    const cameraRef = useRef(null);
    useImperativeHandle(ref, () => {
      const camera = cameraRef.current;
      return {
        takePictureAsync: (options) => camera.takePictureAsync(options),
        recordAsync: (options) => recordUprightVideo(() => camera.recordAsync(options), onError),
        stopRecording: () => camera.stopRecording(),
      };
    }, []);

    return <CameraView {...props} ref={cameraRef} />;
  };

  return DeviceCameraView;
};
