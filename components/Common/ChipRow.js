import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';

/** Scrolls from edge to edge. Pass `isInset` when the parent already has the gutter as padding. */
const ChipRow = ({ isInset = false, style, children }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.row, isInset && styles.inset, style]}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  inset: { marginHorizontal: -GUTTER },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: GUTTER },
});

export default ChipRow;
