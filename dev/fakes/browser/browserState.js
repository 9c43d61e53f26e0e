import { createStore } from 'zustand/vanilla';

import { createDeviceControls, DEFAULT_DEVICE_STATE } from '../deviceState';

const STORAGE_KEY = 'deviceState';

const readStoredState = () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

/** Device state that survives a reload and is shared between the panel and the app's iframe. */
export const createBrowserState = () => {
  const deviceState = createStore(() => ({
    ...DEFAULT_DEVICE_STATE,
    languageTag: navigator.language,
    sceneName: null,
    shotCount: 0,
    codeToScan: null,
    readFault: null,
    ...window.initialDeviceState,
    ...readStoredState(),
  }));

  let isApplyingStoredState = false;
  deviceState.subscribe(({ hapticEvents, recordedErrors, ...storedState }) => {
    if (!isApplyingStoredState) localStorage.setItem(STORAGE_KEY, JSON.stringify(storedState));
  });
  window.addEventListener('storage', ({ key }) => {
    if (key !== STORAGE_KEY) return;
    isApplyingStoredState = true;
    deviceState.setState(readStoredState());
    isApplyingStoredState = false;
  });

  return deviceState;
};

export const createBrowserControls = (deviceState) => ({
  ...createDeviceControls(deviceState),
  setScene: (sceneName) => deviceState.setState({ sceneName }),
  setCodeToScan: (codeToScan) => deviceState.setState({ codeToScan }),
  stallDatabaseReads: (sqlSubstring = '') =>
    deviceState.setState({ readFault: { type: 'stall', sqlSubstring } }),
  failDatabaseReads: (sqlSubstring = '') =>
    deviceState.setState({ readFault: { type: 'error', sqlSubstring } }),
  restoreDatabaseReads: () => deviceState.setState({ readFault: null }),
});
