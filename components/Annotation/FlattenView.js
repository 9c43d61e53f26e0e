import { Image } from 'expo-image';
import { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { getFlattenedSize } from '../../tools/domain/annotationLayer';
import { useServices } from '../../tools/hooks/useRuntime';
import AnnotationLayer from './AnnotationLayer';

// iOS's default method, drawViewHierarchyInRect, can fail for a view that is not on screen.
const CAPTURE_OPTIONS = { quality: 0.9, useRenderInContext: true };

/** Draws a photo and a layer off screen, and passes the URI of a JPEG of them to onCaptured. */
const FlattenView = ({ photoUri, layer, onCaptured, onError }) => {
  const { images } = useServices();
  const viewRef = useRef(null);
  // A captured view has its layout size times the pixel ratio.
  const pixelSize = getFlattenedSize(layer);
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={viewRef} testID="flatten-view" collapsable={false} style={{ width, height }}>
        <Image
          testID="flatten-photo"
          alt=""
          accessibilityLabel=""
          source={{ uri: photoUri }}
          cachePolicy="none"
          contentFit="fill"
          loading="eager"
          onDisplay={() => images.captureView(viewRef, CAPTURE_OPTIONS).then(onCaptured, onError)}
          onError={() => onError(new Error('The image at photoUri failed to load'))}
          style={StyleSheet.absoluteFill}
        />
        <AnnotationLayer layer={layer} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: '100%', right: '100%', pointerEvents: 'none' },
});

export default FlattenView;
