import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize } from '../../../tools/domain/geometry';
import { useLayoutSize } from '../../Common/useLayoutSize';
import { useCaptureLabel } from '../../Grid/useCaptureLabel';
import BlurredBackdrop from './BlurredBackdrop';
import FittedPicture from './FittedPicture';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const ZOOMED_THRESHOLD = 1.02;

const PhotoPage = ({ capture, isCurrent, isOriginalShown, onTap, onZoomChange }) => {
  const label = useCaptureLabel(capture);
  const [pageSize, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const [resetCount, setResetCount] = useState(0);
  const zoomRef = useRef(null);
  const contentSize = capture.width ? fitSize(capture, pageSize) : pageSize;

  if (isZoomed && !isCurrent) {
    setIsZoomed(false);
    setResetCount(resetCount + 1);
  }

  const handleTransform = ({ zoomLevel }) => {
    const isNowZoomed = zoomLevel > ZOOMED_THRESHOLD;
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  };

  // The library's own double tap steps up to maxZoom before it zooms out, so zoomStep is null.
  const toggleZoom = ({ nativeEvent }, { originalPageX, originalPageY }) =>
    zoomRef.current.zoomTo(isZoomed ? 1 : DOUBLE_TAP_ZOOM, {
      x: nativeEvent.pageX - originalPageX,
      y: nativeEvent.pageY - originalPageY,
    });

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.page}>
      <BlurredBackdrop capture={capture} />
      <ReactNativeZoomableView
        key={resetCount}
        ref={zoomRef}
        disablePanOnInitialZoom
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={null}
        contentWidth={contentSize.width}
        contentHeight={contentSize.height}
        visualTouchFeedbackEnabled={false}
        animatePin={false}
        // The default, true, cancels the pager's swipe on Android.
        onShouldBlockNativeResponder={() => isZoomed}
        onSingleTap={onTap}
        onDoubleTapBefore={toggleZoom}
        onTransform={handleTransform}
      >
        <FittedPicture
          capture={capture}
          variant={isOriginalShown ? 'originalPreview' : 'preview'}
          isZoomed={isZoomed}
        />
      </ReactNativeZoomableView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default PhotoPage;
