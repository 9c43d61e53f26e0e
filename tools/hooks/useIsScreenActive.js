import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useRuntime';

/** Whether this screen is the focused one and the app is in the foreground. */
export const useIsScreenActive = () => {
  const { appState } = useServices();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  return useIsFocused() && isForeground;
};
