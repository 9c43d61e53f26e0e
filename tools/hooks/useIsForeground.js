import { useSyncExternalStore } from 'react';

import { useServices } from './useRuntime';

export const useIsForeground = () => {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
};
