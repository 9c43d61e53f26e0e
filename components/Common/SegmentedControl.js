import { View } from 'react-native';

import { TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

const SegmentedControl = ({ options, value, onChange, label, style }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'background' : 'body'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.text },
}));

export default SegmentedControl;
