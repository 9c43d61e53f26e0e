import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';

/** One row of a card whose rows are in a virtualized list, and so have no common parent. */
const CardSegment = ({ isFirst, isLast, style, children }) => {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  segment: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    // A row at a fractional offset would cover the bottom border of the row above it.
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
}));

export default CardSegment;
