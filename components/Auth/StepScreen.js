import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import Screen from '../Common/Screen';
import { useIsTablet } from '../Common/useIsTablet';

const TABLET_COLUMN_WIDTH = 440;

/** A Screen with one short step. A tablet shows it as a centered column that ends with `footer`. */
const StepScreen = ({ footer, children, ...screenProps }) => {
  const isTablet = useIsTablet();

  return (
    <Screen isScrollable footer={isTablet ? undefined : footer} {...screenProps}>
      <View style={[styles.column, isTablet ? styles.tabletColumn : styles.phoneColumn]}>
        {children}
        {isTablet && footer}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  phoneColumn: { flexGrow: 1 },
  tabletColumn: {
    width: TABLET_COLUMN_WIDTH,
    alignSelf: 'center',
    marginVertical: 'auto',
    paddingBottom: 4 * spacing.xxl,
  },
});

export default StepScreen;
