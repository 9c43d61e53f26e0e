import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { useTheme } from '../../tools/hooks/useTheme';

const PULSE_TIMING = { duration: 800 };
const REPEAT_FOREVER = -1;

const Skeleton = ({ width = '100%', height = 16, borderRadius = radius.sm, style }) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.8);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, PULSE_TIMING), REPEAT_FOREVER, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, style, pulseStyle]}
    />
  );
};

export default Skeleton;
