import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme } from '../../constants/theme';

export const ThemeContext = createContext(darkTheme);

export const useTheme = () => useContext(ThemeContext);

/** Builds one StyleSheet per theme and returns a hook that selects the current one. */
export const createThemedStyles = (buildStyles) => {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const useStyles = () => (useTheme().isDark ? darkStyles : lightStyles);
  return useStyles;
};
