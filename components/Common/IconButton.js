import { TOUCH_TARGET, radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { plain: 'text', overlay: 'onOverlay', filled: 'onPrimary', outline: 'accent' };

const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color,
  size = 22,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  overlay: { backgroundColor: colors.overlay },
  filled: { backgroundColor: colors.primary },
  outline: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
    borderRadius: radius.md,
    borderWidth: 1,
  },
}));

export default IconButton;
