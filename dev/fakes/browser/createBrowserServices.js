import { clock } from '../../../tools/device/clock';
import { createFakeServices } from '../createFakeServices';
import { browserAudio } from './browserAudio';
import { browserImages } from './browserImages';
import { browserPickers } from './browserPickers';
import { createBrowserCameraView } from './createBrowserCameraView';
import { createBrowserDatabase } from './createBrowserDatabase';
import { createBrowserFiles } from './createBrowserFiles';
import { createBrowserTransport, startDeviceWorker } from './createBrowserTransport';
import { fetchBlob } from './fileStore';

const createLocalStorage = (namespace) => ({
  getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
  setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
});

const saveAsDownload = async (uri) => {
  const href = URL.createObjectURL(await fetchBlob(uri));
  const download = decodeURIComponent(uri.split('/').pop());
  Object.assign(document.createElement('a'), { href, download }).click();
};

export const createBrowserServices = async ({ deviceState, apiUrl, previewUrl }) => {
  const transport = createBrowserTransport({ deviceState, apiUrl });
  const [CameraView] = await Promise.all([
    createBrowserCameraView({ deviceState, clock, previewUrl }),
    startDeviceWorker(),
  ]);
  const services = createFakeServices({
    deviceState,
    clock,
    transport,
    createStorage: createLocalStorage,
  });

  return {
    ...services,
    apiUrl,
    database: createBrowserDatabase(deviceState),
    CameraView,
    files: createBrowserFiles({ deviceState, transport }),
    images: browserImages,
    audio: browserAudio,
    pickers: browserPickers,
    sharing: {
      ...services.sharing,
      shareFile: async (uri, options) => {
        await saveAsDownload(uri);
        await services.sharing.shareFile(uri, options);
      },
    },
    crashReporter: {
      recordError: (error) => {
        console.error(error);
        services.crashReporter.recordError(error);
      },
    },
  };
};
