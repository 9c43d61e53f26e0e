import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, GUTTER, radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const TONE_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };
// Clears the tab bar and a screen's pinned footer.
const BOTTOM_OFFSET = 88;
const SLIDE_DISTANCE = 16;

const Toast = ({ message, tone, onUndo, actionLabel, onAction = onUndo, onDismiss }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const hasAction = Boolean(onAction);
  const slideOffset = hasAction ? SLIDE_DISTANCE : -SLIDE_DISTANCE;

  useEffect(() => {
    progress.set(withTiming(1, { duration: 180 }));
  }, [progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * slideOffset }],
  }));

  // An action stays within reach of the thumb. A plain message keeps clear of the main action.
  const positionStyle = hasAction
    ? { bottom: insets.bottom + BOTTOM_OFFSET }
    : { top: insets.top + spacing.xs, pointerEvents: 'none' };

  const handleAction = () => {
    onDismiss();
    onAction();
  };

  return (
    <KeyboardStickyView enabled={hasAction} style={[styles.frame, positionStyle]}>
      <Animated.View role="status" style={[styles.toast, entranceStyle]}>
        {tone && <Icon name={TONE_ICONS[tone]} size={20} color={tone} />}
        <AppText variant="subtitle" color="text" style={styles.message}>
          {message}
        </AppText>
        {hasAction && (
          <Button variant="text" label={actionLabel ?? t('common.undo')} onPress={handleAction} />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.input,
    borderColor: colors.accentBorder,
    borderRadius: radius.md,
    borderWidth: 1,
    boxShadow: '0 6px 20px #00000040',
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));

export default Toast;
