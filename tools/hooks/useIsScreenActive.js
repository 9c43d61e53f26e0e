import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';

/** Whether this screen is the focused one and the app is in the foreground. */
export const useIsScreenActive = () => {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
};
