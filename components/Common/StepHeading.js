import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';

const StepHeading = ({ title, message }) => (
  <View style={styles.heading}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    <AppText color="body">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.md },
});

export default StepHeading;
