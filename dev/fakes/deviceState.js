export const DEFAULT_DEVICE_STATE = {
  connectionType: 'wifi',
  defersAborts: false,
  position: null,
  tilt: { rollDegrees: 0, pitchDegrees: 0 },
  permissions: { camera: 'granted', microphone: 'granted', location: 'granted' },
  permissionAnswer: 'granted',
  isForeground: true,
  isCameraBroken: false,
  isSecureStorageLocked: false,
  freeBytes: 32_000_000_000,
  languageTag: 'en-US',
  clipboardText: '',
  sharedItems: [],
  hapticEvents: [],
  recordedErrors: [],
};

/** Calls `listener` with the new value of `key` each time that it changes. */
export const subscribeToKey = (deviceState, key, listener) =>
  deviceState.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });

export const waitForStateChange = (deviceState) =>
  new Promise((resolve) => {
    const unsubscribe = deviceState.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });

export const appendToKey = (deviceState, key, item) =>
  deviceState.setState((state) => ({ [key]: [...state[key], item] }));

/** The switches that tests and the dev panel use to change the fake phone's surroundings. */
export const createDeviceControls = ({ getState, setState }) => ({
  setConnectionType: (connectionType) => setState({ connectionType }),
  /** While true, a request that times out or is aborted stays pending. */
  setAbortsDeferred: (defersAborts) => setState({ defersAborts }),
  setPosition: (position) => setState({ position }),
  setTilt: (tilt) => setState({ tilt: { ...getState().tilt, ...tilt } }),
  setPermission: (name, status) =>
    setState({ permissions: { ...getState().permissions, [name]: status } }),
  setPermissionAnswer: (permissionAnswer) => setState({ permissionAnswer }),
  setForeground: (isForeground) => setState({ isForeground }),
  setCameraBroken: (isCameraBroken) => setState({ isCameraBroken }),
  setSecureStorageLocked: (isSecureStorageLocked) => setState({ isSecureStorageLocked }),
  setFreeBytes: (freeBytes) => setState({ freeBytes }),
  setLocale: (languageTag) => setState({ languageTag }),
  setClipboardText: (clipboardText) => setState({ clipboardText }),
  getClipboardText: () => getState().clipboardText,
  getSharedItems: () => getState().sharedItems,
  getHapticEvents: () => getState().hapticEvents,
  getRecordedErrors: () => getState().recordedErrors,
});

export const assertFreeBytes = (deviceState, sizeBytes) => {
  const { freeBytes } = deviceState.getState();
  if (sizeBytes > freeBytes) {
    throw new Error(`ENOSPC: sizeBytes ${sizeBytes} exceeds freeBytes ${freeBytes}`);
  }
};
