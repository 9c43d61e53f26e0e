import { View } from 'react-native';

import { CONTROL_HEIGHT, TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const LABEL_COLORS = { filled: 'onPrimary', outline: 'accent', danger: 'danger', text: 'accent' };
const COMPACT_HEIGHT = 40;
const COMPACT_HIT_SLOP = (TOUCH_TARGET - COMPACT_HEIGHT) / 2;

const Button = ({
  label,
  hint,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isDisabled ? 'muted' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={hint}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        Boolean(hint) && styles.withHint,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <View style={styles.labels}>
        <AppText
          variant="strong"
          color={color}
          isCentered
          style={variant === 'filled' && styles.boldLabel}
        >
          {label}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="caption" isCentered>
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: COMPACT_HEIGHT, gap: spacing.xs, paddingHorizontal: spacing.md },
  withHint: { paddingVertical: spacing.sm - 1 },
  filled: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderColor: colors.accentBorder },
  danger: { borderColor: colors.dangerBorder },
  text: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.input, borderColor: colors.border },
  labels: { flexShrink: 1 },
  boldLabel: { fontWeight: '700' },
}));

export default Button;
