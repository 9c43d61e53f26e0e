import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../../constants/theme';
import { useServices } from '../../tools/hooks/useRuntime';
import { useSettings } from '../../tools/hooks/useStores';
import { ThemeContext } from '../../tools/hooks/useTheme';

const ThemeProvider = ({ children }) => {
  const { appearance } = useServices();
  const themeSetting = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  useEffect(() => {
    appearance.setTheme(themeSetting);
  }, [appearance, themeSetting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
