import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../../constants/theme';
import { useSettings } from '../../tools/hooks/useStores';
import { ThemeContext } from '../../tools/hooks/useTheme';

const ThemeProvider = ({ children }) => {
  const themeSetting = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
