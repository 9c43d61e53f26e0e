import { v7 as createUuidV7 } from 'uuid';

import { version } from '../../package.json';
import { createFakeLocation, createFakePermissions, createFakeSensors } from './createFakeSensors';
import { appendToKey, subscribeToKey } from './deviceState';

const createFakeLocalization = (deviceState) => ({
  getLocale: () => {
    const { languageTag } = deviceState.getState();
    const [languageCode, regionCode = null] = languageTag.split('-');
    const measurementSystem = regionCode === 'US' ? 'us' : 'metric';
    return { languageCode, languageTag, regionCode, measurementSystem };
  },
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

const createFakeSecureStorage = (deviceState, storage) => ({
  ...storage,
  getItem: async (key) => {
    if (deviceState.getState().isSecureStorageLocked) {
      throw new Error(`Cannot read key "${key}" while isSecureStorageLocked is true`);
    }
    return storage.getItem(key);
  },
});

/** The fake services that are the same in the browser, Jest and Node. */
export const createFakeServices = ({ deviceState, clock, transport, createStorage }) => {
  const recordHaptic = (type) => appendToKey(deviceState, 'hapticEvents', type);
  const recordShare = async (item) => appendToKey(deviceState, 'sharedItems', item);

  return {
    appVersion: version,
    httpAdapter: transport.httpAdapter,
    createSocket: transport.createSocket,
    createId: () => createUuidV7(),
    clock,
    network: {
      getConnectionType: async () => deviceState.getState().connectionType,
      subscribe: (listener) => subscribeToKey(deviceState, 'connectionType', listener),
    },
    appState: {
      isForeground: () => deviceState.getState().isForeground,
      // A phone's language is changed in its settings, from which the user returns to the app.
      subscribe: (listener) =>
        deviceState.subscribe(({ isForeground, languageTag }, previous) => {
          if (isForeground !== previous.isForeground || languageTag !== previous.languageTag) {
            listener(isForeground);
          }
        }),
    },
    permissions: createFakePermissions(deviceState),
    location: createFakeLocation(deviceState, clock),
    sensors: createFakeSensors(deviceState),
    haptics: {
      playImpact: () => recordHaptic('impact'),
      playSelection: () => recordHaptic('selection'),
      playSuccess: () => recordHaptic('success'),
      playError: () => recordHaptic('error'),
    },
    appearance: { setTheme: () => {} },
    keepAwake: { keepScreenAwake: () => () => {} },
    clipboard: {
      copyText: async (clipboardText) => deviceState.setState({ clipboardText }),
      readText: async () => deviceState.getState().clipboardText,
    },
    sharing: {
      shareFile: (uri, { mimeType } = {}) => recordShare({ type: 'file', uri, mimeType }),
      shareText: (message) => recordShare({ type: 'text', message }),
      openUrl: (url) => recordShare({ type: 'url', url }),
    },
    localization: createFakeLocalization(deviceState),
    secureStorage: createFakeSecureStorage(deviceState, createStorage('secure')),
    settingsStorage: createStorage('settings'),
    crashReporter: { recordError: (error) => appendToKey(deviceState, 'recordedErrors', error) },
  };
};
