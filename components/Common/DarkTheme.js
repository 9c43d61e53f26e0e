import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { darkTheme } from '../../constants/theme';
import { ThemeContext } from '../../tools/hooks/useTheme';

/** Keeps a screen dark whatever the theme setting is. */
const DarkTheme = ({ children }) => {
  const isFocused = useIsFocused();

  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
};

export default DarkTheme;
