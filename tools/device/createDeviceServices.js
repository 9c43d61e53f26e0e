import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { appearance } from './appearance';
import { appState } from './appState';
import { audio } from './audio';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { createCameraView } from './createCameraView';
import { createId } from './createId';
import { database } from './database';
import { haptics, keepAwake } from './feedback';
import { files } from './files';
import { deleteTransferFiles, fileTransfers } from './fileTransfers';
import { images } from './images';
import { localization } from './localization';
import { location } from './location';
import { network } from './network';
import { parseApiUrl } from './parseApiUrl';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';
import { sensors } from './sensors';
import { clipboard, sharing } from './sharing';

export const createDeviceServices = () => {
  const { version, extra } = Constants.expoConfig;
  const crashReporter = createCrashReporter({ hasFirebase: extra.hasFirebase });
  deleteTransferFiles();

  return {
    apiUrl: parseApiUrl(extra.apiUrl, { isRelease: !__DEV__ }),
    appVersion: version,
    httpAdapter: 'xhr',
    createSocket: (url) => new WebSocket(url),
    createId,
    CameraView: createCameraView({ onError: crashReporter.recordError }),
    appearance,
    appState,
    audio,
    clipboard,
    clock,
    crashReporter,
    database,
    files: { ...files, ...fileTransfers },
    haptics,
    images,
    keepAwake,
    localization,
    location,
    network,
    permissions,
    pickers,
    secureStorage,
    sensors,
    settingsStorage: AsyncStorage,
    sharing,
  };
};
