import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';

const SectionLabel = ({ label, actionLabel, onAction, style }) => (
  <View style={[styles.row, style]}>
    <AppText role="heading" variant="overline" style={styles.label}>
      {label}
    </AppText>
    {Boolean(actionLabel) && (
      <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  label: { flex: 1 },
  // The touch target overflows the row, so that an action does not change the section's spacing.
  action: { flexShrink: 1, marginVertical: -spacing.lg },
});

export default SectionLabel;
