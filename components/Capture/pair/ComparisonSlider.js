import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH_TARGET, darkTheme, radius, spacing } from '../../../constants/theme';
import { clampNumber } from '../../../tools/domain/geometry';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Icon from '../../Common/Icon';
import CaptureImage from '../../Grid/CaptureImage';
import PhotoBadge from '../../Grid/PhotoBadge';

const INITIAL_PERCENT = 50;
const PERCENT_STEPS = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(PERCENT_STEPS).map((name) => ({ name }));

/** Shows the before photo left of a divider that follows the finger, and the after photo right of it. */
const ComparisonSlider = ({ pair, size }) => {
  const { t } = useTranslation();
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);
  const { width } = size;

  const moveDivider = ({ x }) => {
    'worklet';
    dividerPercent.set(clamp((100 * x) / width, 0, 100));
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(moveDivider)
    .onUpdate(moveDivider)
    .onFinalize(() => scheduleOnRN(setAnnouncedPercent, Math.round(dividerPercent.get())));

  const stepDivider = ({ nativeEvent: { actionName } }) => {
    const percent = clampNumber(announcedPercent + PERCENT_STEPS[actionName], 0, 100);
    dividerPercent.set(percent);
    setAnnouncedPercent(percent);
  };

  const clipStyle = useAnimatedStyle(() => ({ width: (dividerPercent.get() * width) / 100 }));
  const dividerStyle = useAnimatedStyle(() => ({ left: (dividerPercent.get() * width) / 100 }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t('capture.pair.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDivider}
        style={[styles.frame, size]}
      >
        <CaptureImage capture={pair.after} variant="preview" style={size}>
          <PhotoBadge label={t('grid.stages.after')} style={[styles.badge, styles.afterBadge]} />
        </CaptureImage>
        <Animated.View style={[styles.clip, clipStyle]}>
          <CaptureImage capture={pair.before} variant="preview" style={size}>
            <PhotoBadge
              label={t('grid.stages.before')}
              style={[styles.badge, styles.beforeBadge]}
            />
          </CaptureImage>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon name="code" color="onOverlay" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  badge: { position: 'absolute', top: spacing.md },
  beforeBadge: { left: spacing.md },
  afterBadge: { right: spacing.md },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkTheme.colors.onOverlay,
  },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkTheme.colors.background,
    borderColor: darkTheme.colors.onOverlay,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});

export default ComparisonSlider;
