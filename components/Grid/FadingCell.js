import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 240 };

/** Fades in when new `captures` give it another captureId. Recycling changes captureId alone. */
const FadingCell = ({ captureId, captures, children }) => {
  const opacity = useSharedValue(1);
  const previousRef = useRef({ captureId, captures });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { captureId, captures };
    if (previous.captureId === captureId || previous.captures === captures) return;
    opacity.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, TIMING)));
  }, [captureId, captures, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[styles.cell, fadeStyle]}>{children}</Animated.View>;
};

const styles = StyleSheet.create({
  cell: { flex: 1 },
});

export default FadingCell;
