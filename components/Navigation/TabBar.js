import { StyleSheet, View } from 'react-native';

import { contentColumn, darkTheme, spacing } from '../../constants/theme';
import { ThemeContext, useTheme } from '../../tools/hooks/useTheme';
import TabButton from './TabButton';
import { TAB_APPEARANCES } from './tabs';

const TabBar = ({ state, descriptors, navigation, insets, unsentCount }) => {
  const appTheme = useTheme();
  const focusedRoute = state.routes[state.index];
  const { tabBarStyle } = descriptors[focusedRoute.key].options;
  const theme = TAB_APPEARANCES[focusedRoute.name].isAlwaysDark ? darkTheme : appTheme;

  if (state.routes.length === 1) {
    // The screen's footer has spacing.lg of padding, which covers that much of the inset.
    return <View style={{ height: Math.max(insets.bottom - spacing.lg, 0) }} />;
  }

  const selectTab = (route) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  const barStyle = {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    paddingBottom: Math.max(insets.bottom - spacing.sm, 0),
  };

  return (
    <ThemeContext value={theme}>
      <View style={[styles.bar, barStyle, tabBarStyle]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { icon, labelKey, hasUnsentBadge } = TAB_APPEARANCES[route.name];
            return (
              <TabButton
                key={route.key}
                icon={icon}
                labelKey={labelKey}
                badgeCount={hasUnsentBadge ? unsentCount : 0}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            );
          })}
        </View>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row' },
});

export default TabBar;
