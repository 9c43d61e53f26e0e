import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import Icon from '../Common/Icon';

/** Covers a thumbnail with its checkbox while captures are being selected. */
const SelectionMark = ({ isSelected, style }) => {
  const styles = useStyles();

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.frame, isSelected && styles.selectedFrame, style]}
    >
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="checkmark" size={17} color="onPrimary" />}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'flex-end', padding: 3, borderColor: 'transparent', borderWidth: 3 },
  selectedFrame: { borderColor: colors.primary },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
    borderColor: colors.onOverlay,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  selectedMark: { backgroundColor: colors.primary },
}));

export default SelectionMark;
