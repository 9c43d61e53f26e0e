import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GUTTER, TOUCH_TARGET } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

const PADDING = GUTTER / 2;

const TabList = ({ state, descriptors, navigation, width }) => {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const animated = !useReducedMotion();
  const [isCompact, setIsCompact] = useState(false);
  const isInSecondHalf = state.index >= Math.floor(state.routes.length / 2);

  useEffect(() => {
    if (isInSecondHalf) scrollRef.current.scrollToEnd({ animated });
    else scrollRef.current.scrollTo({ x: 0, animated });
  }, [animated, isInSecondHalf]);

  const handleContentSizeChange = (contentWidth) => {
    if (contentWidth - PADDING > width) setIsCompact(true);
  };

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={handleContentSizeChange}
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

/** Uppercase tabs. Labels that don't fit change to sentence case, and then scroll sideways. */
const ProjectTabBar = (tabBarProps) => {
  const { language } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  // The key measures the uppercase labels again.
  return <TabList key={`${language}:${width}:${fontScale}`} width={width} {...tabBarProps} />;
};

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomColor: colors.border, borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: PADDING },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: PADDING },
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
