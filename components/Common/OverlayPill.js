import { View } from 'react-native';

import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Touchable from './Touchable';

/** A row on a translucent ground, which keeps its text readable over any scene. */
const OverlayPill = ({ style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.pill, style]} {...containerProps} />;
};

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.overlay,
    borderRadius: radius.lg + spacing.sm,
  },
}));

export default OverlayPill;
