import { AppState } from 'react-native';

// iOS is "inactive" under a permission prompt or Control Center, while the app is still visible.
const isForegroundState = (state) => state !== 'background';

export const appState = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe: (listener) => {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
