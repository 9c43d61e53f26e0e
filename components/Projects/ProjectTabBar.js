import { useEffect, useRef } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TOUCH_TARGET, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

const MIN_UPPERCASE_WIDTH = 375;

/** Text tabs, which scroll sideways where the labels don't fit. */
const ProjectTabBar = ({ state, descriptors, navigation }) => {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const animated = !useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_UPPERCASE_WIDTH;
  const isInSecondHalf = state.index >= Math.floor(state.routes.length / 2);

  useEffect(() => {
    if (isInSecondHalf) scrollRef.current.scrollToEnd({ animated });
    else scrollRef.current.scrollTo({ x: 0, animated });
  }, [animated, isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.labelBox, isSelected && styles.selectedLabelBox]}>
              <AppText
                variant="overline"
                color={isSelected ? 'text' : 'muted'}
                style={isCompact ? styles.compactLabel : styles.label}
              >
                {descriptors[route.key].options.title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomColor: colors.border, borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  labelBox: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 2,
  },
  selectedLabelBox: { borderBottomColor: colors.text },
  label: { letterSpacing: 0.3 },
  compactLabel: { letterSpacing: 0, textTransform: 'none' },
}));

export default ProjectTabBar;
