import { createStore } from 'zustand/vanilla';

const SETTINGS_KEY = 'settings';

const DEFAULT_SETTINGS = {
  wifiOnly: true,
  gridOn: true,
  lastProjectId: null,
  language: 'system',
  theme: 'dark',
};

/** Returns the store of device settings, which saves itself on each change. */
export const loadSettingsStore = async ({ settingsStorage, createId, crashReporter }) => {
  const savedSettings = JSON.parse(await settingsStorage.getItem(SETTINGS_KEY));
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, ...savedSettings }));
  store.subscribe((settings) =>
    settingsStorage
      .setItem(SETTINGS_KEY, JSON.stringify(settings))
      .catch(crashReporter.recordError),
  );
  if (!savedSettings?.deviceId) store.setState({ deviceId: createId() });
  return store;
};
