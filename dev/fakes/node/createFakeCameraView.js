import { View } from 'react-native';

import { useFakeCameraHandle } from '../useFakeCameraHandle';

/**
 * CameraView for screen tests. Its props are on the element with testID "camera-view", so a test
 * scans a code with `fireEvent(element, 'barcodeScanned', { type, data })`.
 */
export const createFakeCameraView = ({ services, controls }) => {
  const output = {
    clock: services.clock,
    writePhoto: async () => ({ uri: await controls.writeCameraFile(), width: 3024, height: 4032 }),
    writeVideo: () => controls.writeCameraFile({ extension: 'mp4' }),
  };

  const FakeCameraView = ({ ref, ...props }) => {
    useFakeCameraHandle({ ref, onCameraReady: props.onCameraReady }, output);
    return <View {...props} testID="camera-view" />;
  };

  return FakeCameraView;
};
