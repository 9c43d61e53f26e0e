import { useLayoutEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 48;
const TIMING = { duration: 200 };

/** Slides a list's row into position when its `index` changes. A recycled row has a new `id`. */
const SlidingRow = ({ id, index, isHorizontal = false, style, children }) => {
  const offset = useSharedValue(0);
  const previousRef = useRef({ id, index });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { id, index };
    if (previous.id !== id || previous.index === index) return;
    const startOffset = Math.sign(previous.index - index) * SLIDE_DISTANCE;
    offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, TIMING)));
  }, [id, index, offset]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [isHorizontal ? { translateX: offset.get() } : { translateY: offset.get() }],
  }));

  return <Animated.View style={[style, slideStyle]}>{children}</Animated.View>;
};

export default SlidingRow;
