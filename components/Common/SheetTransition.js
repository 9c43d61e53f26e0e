import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useBackButton } from './useBackButton';
import { useIsTablet } from './useIsTablet';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const SLIDE_DISTANCE = 160;

/** The scrim and motion of one sheet. Reanimated skips the timing under reduced motion. */
const SheetTransition = ({ id, isOpen, isTop, onBackPress, onScrimPress, onExited, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onExited, id);
      }),
    );
  }, [id, isOpen, onExited, progress]);

  useBackButton(isTop, onBackPress);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * progress.get()),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <View
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, styles.layer, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Animated.View
          style={[
            styles.frame,
            { paddingTop: insets.top + spacing.lg },
            isTablet && styles.dialogFrame,
            slideStyle,
          ]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onScrimPress}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  layer: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  dialogFrame: { justifyContent: 'center', paddingBottom: spacing.xxl },
}));

export default SheetTransition;
