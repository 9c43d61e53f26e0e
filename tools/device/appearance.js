import { Appearance } from 'react-native';

export const appearance = {
  /** Themes the native controls. themeSetting is 'dark', 'light' or 'system'. */
  setTheme: (themeSetting) =>
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting),
};
