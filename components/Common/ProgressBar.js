import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { clampNumber } from '../../tools/domain/geometry';
import { createThemedStyles, useTheme } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';

/** `progress` runs from 0 to 1. NaN, the result of 0 / 0, shows as empty. */
const ProgressBar = ({ progress, color = 'primary', label, style }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const percent = Math.round(100 * clampNumber(progress || 0, 0, 1));
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 4,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radius.pill,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));

export default ProgressBar;
