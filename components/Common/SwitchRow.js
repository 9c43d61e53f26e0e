import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import ListRow from './ListRow';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TIMING = { duration: 150 };

/** The whole row is the switch, which makes a target that a gloved thumb can hit. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  const styles = useStyles();
  const { isOnline } = useConnectivity();
  const isUnavailable = rowProps.isDisabled || (rowProps.needsNetwork && !isOnline);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={Boolean(value)}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, isUnavailable && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    backgroundColor: colors.inactive,
    borderRadius: radius.pill,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.onOverlay,
    borderRadius: radius.pill,
  },
}));

export default SwitchRow;
