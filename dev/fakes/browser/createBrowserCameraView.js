import { View } from 'react-native';
import { useStore } from 'zustand';

import { assertFreeBytes } from '../deviceState';
import { useFakeCameraHandle } from '../useFakeCameraHandle';
import CodeLabel from './CodeLabel';
import { fetchBlob, writeCacheBlob } from './fileStore';
import { loadImage } from './mediaElements';

const MAX_ZOOM_FACTOR = 10;

/** A CameraView that shows a scene and shoots its file unchanged. Each shot moves to the next scene. */
export const createBrowserCameraView = async ({ deviceState, clock, previewUrl }) => {
  const scenes = await (await fetch(`${previewUrl}/scenes`)).json();

  const selectScene = ({ sceneName, shotCount }) =>
    scenes.find(({ name }) => name === sceneName) ?? scenes[shotCount % scenes.length];

  const copyIntoCameraCache = async (url, extension) => {
    const blob = await fetchBlob(url);
    assertFreeBytes(deviceState, blob.size);
    return writeCacheBlob('Camera', extension, blob);
  };

  const output = {
    clock,
    writePhoto: async () => {
      const uri = await copyIntoCameraCache(selectScene(deviceState.getState()).url, 'jpg');
      const { width, height } = await loadImage(uri);
      deviceState.setState(({ shotCount }) => ({ shotCount: shotCount + 1 }));
      return { uri, width, height, format: 'jpg' };
    },
    writeVideo: () => copyIntoCameraCache(`${previewUrl}/video.mp4`, 'mp4'),
  };

  const BrowserCameraView = (props) => {
    const { style, zoom = 0, enableTorch, barcodeScannerSettings, onBarcodeScanned } = props;
    const scene = useStore(deviceState, selectScene);
    const codeToScan = useStore(deviceState, (state) => state.codeToScan);
    useFakeCameraHandle(props, output, deviceState.getState().isCameraBroken);

    const sceneStyle = {
      position: 'absolute',
      width: '100%',
      height: '100%',
      objectFit: 'cover',
      pointerEvents: 'none',
      transform: `scale(${MAX_ZOOM_FACTOR ** zoom})`,
      filter: enableTorch ? 'brightness(1.25)' : 'none',
    };

    return (
      <View style={[style, { overflow: 'hidden' }]} testID="camera-view">
        <img src={scene.url} alt="" style={sceneStyle} />
        {barcodeScannerSettings && codeToScan ? (
          <CodeLabel
            codeToScan={codeToScan}
            barcodeTypes={barcodeScannerSettings.barcodeTypes}
            onBarcodeScanned={onBarcodeScanned}
          />
        ) : null}
      </View>
    );
  };

  return BrowserCameraView;
};
