import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { clampNumber } from '../../tools/domain/geometry';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useLayoutSize } from '../Common/useLayoutSize';
import BeforePhoto from './BeforePhoto';
import CameraFeed from './CameraFeed';
import GridLines from './GridLines';
import LevelLine from './LevelLine';

// iOS crops a photo to the view, so the view keeps the sensor's shape and overflows the screen.
const ASPECT_RATIOS = { photo: 3 / 4, video: 9 / 16 };
const SHUTTER_TIMING = { duration: 90 };

const computeFrameSize = (screenSize, { kind, isWholeFrame }) => {
  const chooseWidth = isWholeFrame ? Math.min : Math.max;
  const width = chooseWidth(screenSize.width, screenSize.height * ASPECT_RATIOS[kind]);
  return { width, height: width / ASPECT_RATIOS[kind] };
};

const Viewfinder = ({ camera, beforeCapture, beforeOpacity }) => {
  const styles = useStyles();
  const [screenSize, handleLayout] = useLayoutSize();
  const { settings, device, shutter, permissions, isRunning } = camera;
  const frameSize = computeFrameSize(screenSize, settings);
  const visibleSize = {
    width: Math.min(frameSize.width, screenSize.width),
    height: Math.min(frameSize.height, screenSize.height),
  };

  // The whole zoom range is about 10x, so spreading the fingers tenfold crosses it.
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      settings.setZoom((zoom) => clampNumber(zoom + Math.log10(scaleChange), 0, 1)),
    );

  // The shutter animation ends only when the photo is on disk and in the database.
  const isSavingPhoto = settings.kind === 'photo' && shutter.pendingCount > 0;
  const shutterStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSavingPhoto ? 0.55 : 0, SHUTTER_TIMING),
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        style={[StyleSheet.absoluteFill, styles.container]}
      >
        <View style={[styles.frame, frameSize]}>
          {isRunning && (
            // The key remounts the camera, because iOS reports readiness only once for each mount.
            <CameraFeed
              key={settings.kind}
              kind={settings.kind}
              flashMode={settings.flashMode}
              zoom={settings.zoom}
              isMuted={settings.kind === 'photo' || permissions.microphone !== 'granted'}
              onCameraChange={device.setCamera}
              onMountError={() => camera.setHasMountError(true)}
            />
          )}
        </View>
        {beforeCapture && (
          <BeforePhoto capture={beforeCapture} frameSize={frameSize} opacity={beforeOpacity} />
        )}
        <View style={visibleSize}>
          {isRunning && settings.isGridOn && <GridLines />}
          {isRunning && <LevelLine />}
        </View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.shutter, shutterStyle]} />
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute' },
  shutter: { backgroundColor: colors.background },
}));

export default Viewfinder;
