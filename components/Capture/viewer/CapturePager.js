import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '../../Common/useLayoutSize';

const ACTIVATION_DISTANCE = 12;
const PAGE_GAP = 16;
// A swipe turns the page if it would pass this share of the width after coasting for COAST_S.
const PAGE_TURN_FRACTION = 0.3;
const COAST_S = 0.15;
const EDGE_RESISTANCE = 0.25;
const VIDEO_CONTROLS_HEIGHT = 96;
const TIMING = { duration: 200 };

/** Swipes through a useCaptureSequence result. It mounts three pages, however long that is. */
const CapturePager = ({ sequence, isEnabled, renderPage }) => {
  const { previousCapture, capture, nextCapture, showCapture } = sequence;
  const [{ width }, handleLayout] = useLayoutSize();
  // Counts swipes, not list positions, so that a teammate's new photo does not move the pages.
  const [pageIndex, setPageIndex] = useState(0);
  const scrolledPages = useSharedValue(0);
  const pageWidth = width + PAGE_GAP;
  const idsByStep = { [-1]: previousCapture?.id, 1: nextCapture?.id };

  const turnPage = (step) => {
    setPageIndex(pageIndex + step);
    showCapture(idsByStep[step]);
  };

  const swipe = Gesture.Pan()
    .withTestId('capture-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ bottom: capture.kind === 'video' ? -VIDEO_CONTROLS_HEIGHT : 0 })
    .onUpdate(({ translationX }) => {
      const resistance = idsByStep[-Math.sign(translationX)] ? 1 : EDGE_RESISTANCE;
      scrolledPages.set(pageIndex - (resistance * translationX) / pageWidth);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const fraction = -(translationX + velocityX * COAST_S) / pageWidth;
      const step = Math.sign(fraction);
      const shouldTurn = isCompleted && Math.abs(fraction) > PAGE_TURN_FRACTION && idsByStep[step];
      scrolledPages.set(withTiming(shouldTurn ? pageIndex + step : pageIndex, TIMING));
      if (shouldTurn) scheduleOnRN(turnPage, step);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        {[previousCapture, capture, nextCapture].map(
          (pageCapture, position) =>
            pageCapture && (
              <Page
                key={pageCapture.id}
                index={pageIndex + position - 1}
                isCurrent={pageCapture === capture}
                pageWidth={pageWidth}
                scrolledPages={scrolledPages}
              >
                {(width > 0 || pageCapture === capture) && renderPage(pageCapture)}
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
};

const Page = ({ index, isCurrent, pageWidth, scrolledPages, children }) => {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrolledPages.get()) * pageWidth }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});

export default CapturePager;
