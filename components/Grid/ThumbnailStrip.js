import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from '../Common/AppText';
import CaptureImage from './CaptureImage';

const SLOT_COUNT = 4;

/** The first of totalCount captures, with the number of the others in the last slot. */
const ThumbnailStrip = ({ captures, totalCount, style }) => {
  const styles = useStyles();
  const shownCaptures = captures.slice(0, totalCount > SLOT_COUNT ? SLOT_COUNT - 1 : SLOT_COUNT);

  return (
    <View style={[styles.strip, style]}>
      {shownCaptures.map((capture) => (
        <CaptureImage key={capture.id} capture={capture} style={styles.slot} />
      ))}
      {totalCount > SLOT_COUNT && (
        <View style={[styles.slot, styles.remainder]}>
          <AppText variant="strong" color="accent">
            +{totalCount - shownCaptures.length}
          </AppText>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  // Four slots and three gaps add up to 100% of the width.
  strip: { flexDirection: 'row', columnGap: '2%' },
  slot: { width: '23.5%', aspectRatio: 1, borderRadius: radius.sm },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
}));

export default ThumbnailStrip;
