import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { radius, spacing } from '../../constants/theme';
import { computeLevel } from '../../tools/domain/level';
import { useServices } from '../../tools/hooks/useRuntime';
import { createThemedStyles, useTheme } from '../../tools/hooks/useTheme';

// The haptic repeats only after the phone was clearly tilted, not while it wavers at the limit.
const HAPTIC_RESET_DEGREES = 4;
const INITIAL_LEVEL = { axisDegrees: 0, deviationDegrees: 0, isFlat: true, isLevel: false };

/** Sensor readings go into a shared value, so they cause no render. */
const LevelLine = () => {
  const styles = useStyles();
  const { success: levelColor, onOverlay: tiltedColor } = useTheme().colors;
  const { haptics, sensors } = useServices();
  const level = useSharedValue(INITIAL_LEVEL);

  useEffect(() => {
    let isHapticDue = false;
    return sensors.watchGravity((gravity) => {
      const reading = computeLevel(gravity);
      level.set(reading);
      if (reading.isLevel && isHapticDue) haptics.playSelection();
      if (reading.isLevel) isHapticDue = false;
      else if (Math.abs(reading.deviationDegrees) > HAPTIC_RESET_DEGREES) isHapticDue = true;
    });
  }, [haptics, level, sensors]);

  const axisStyle = useAnimatedStyle(() => ({
    opacity: level.get().isFlat ? 0 : 1,
    transform: [{ rotate: `${-level.get().axisDegrees}deg` }],
  }));
  const lineStyle = useAnimatedStyle(() => {
    const { isLevel, deviationDegrees } = level.get();
    return {
      backgroundColor: isLevel ? levelColor : tiltedColor,
      transform: [{ rotate: `${isLevel ? 0 : -deviationDegrees}deg` }],
    };
  });
  const markStyle = useAnimatedStyle(() => ({ opacity: level.get().isLevel ? 0 : 0.8 }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View testID="level" style={[styles.axis, axisStyle]}>
        <Animated.View style={[styles.stroke, styles.mark, markStyle]} />
        <Animated.View testID="level-line" style={[styles.stroke, styles.line, lineStyle]} />
        <Animated.View style={[styles.stroke, styles.mark, markStyle]} />
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  axis: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stroke: { borderRadius: radius.pill, boxShadow: `0 0 2px 1px ${colors.scrim}` },
  mark: { width: 16, height: 2, backgroundColor: colors.onOverlay },
  line: { width: 150, height: 3 },
}));

export default LevelLine;
