import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../../tools/hooks/useRuntime';

// iOS maps `zoom` exponentially onto a digital range that passes 100x. Half of it is about 10x.
const MAX_NATIVE_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;

const MODE_PROPS = {
  photo: { mode: 'picture', ratio: '4:3' },
  video: { mode: 'video', ratio: '16:9', videoQuality: '1080p' },
};

/** Calls onCameraChange with the CameraView's handle once it can shoot, and with null on unmount. */
const CameraFeed = ({ kind, flashMode, zoom, isMuted, onCameraChange, onMountError }) => {
  const { CameraView } = useServices();
  const cameraRef = useRef(null);

  useEffect(() => () => onCameraChange(null), [onCameraChange]);

  return (
    <CameraView
      ref={cameraRef}
      {...MODE_PROPS[kind]}
      animateShutter={false}
      enableTorch={flashMode === 'torch'}
      flash={flashMode === 'torch' ? 'off' : flashMode}
      mute={isMuted}
      responsiveOrientationWhenOrientationLocked
      zoom={zoom * MAX_NATIVE_ZOOM}
      onCameraReady={() => onCameraChange(cameraRef.current)}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default CameraFeed;
