import { View } from 'react-native';

import { TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected,
  color = 'body',
  onPress,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const contentColor = isSelected ? 'accent' : color;
  const pillStyle = [styles.pill, isSelected && styles.selected];

  const content = (
    <>
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <AppText variant="detail" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
    </>
  );

  if (!onPress) return <View style={[pillStyle, styles.static, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={pillStyle}>{content}</View>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  static: { minHeight: 30, maxWidth: '100%', alignSelf: 'center' },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1, fontWeight: '600' },
}));

export default Chip;
