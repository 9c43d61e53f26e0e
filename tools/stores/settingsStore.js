import { createStore } from 'zustand/vanilla';

import { DEFAULT_THUMBNAIL_BUDGET_BYTES } from '../../constants/storage';

const SETTINGS_KEY = 'settings';

/** What the camera remembers of the signed-in person's work. Sign-out clears it. */
export const DEFAULT_WORK_SETTINGS = {
  lastProjectId: null,
  lastShotAtMs: null,
  projectChoice: null,
  captureLabels: null,
};

const DEFAULT_SETTINGS = {
  ...DEFAULT_WORK_SETTINGS,
  wifiOnly: true,
  thumbnailBudgetBytes: DEFAULT_THUMBNAIL_BUDGET_BYTES,
  gridOn: true,
  wholeFrameOn: false,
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
