import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createStore } from 'zustand/vanilla';

import { createFakeServices } from '../createFakeServices';
import { createFakeTransport } from '../createFakeTransport';
import { assertFreeBytes, createDeviceControls, DEFAULT_DEVICE_STATE } from '../deviceState';
import { createManualClock } from './createManualClock';
import { createNodeDatabase } from './createNodeDatabase';
import { createNodeFiles } from './createNodeFiles';
import { createNodeMedia } from './createNodeMedia';

export const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
};

/**
 * A fake phone for Jest and Node scripts, with real files and real SQLite under `directory`.
 * Its clock is manual unless `clock` is given. Sockets are refused unless `createSocket` is given.
 */
export const createNodeDevice = ({
  apiUrl,
  fetch = globalThis.fetch,
  createSocket,
  clock: injectedClock,
  directory,
  skipsFsync = false,
}) => {
  const rootDirectory = directory ?? mkdtempSync(join(tmpdir(), 'field-job-photo-'));
  const documentsDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  mkdirSync(cacheDirectory, { recursive: true });

  // Every listener and timer of the app is tracked, so that terminateApp can cancel it.
  const cancelFunctions = [];
  const trackSubscriptions =
    (subscribe) =>
    (...args) => {
      const cancel = subscribe(...args);
      cancelFunctions.push(cancel);
      return cancel;
    };

  const store = createStore(() => ({ ...DEFAULT_DEVICE_STATE, pickedFiles: [] }));
  const deviceState = { ...store, subscribe: trackSubscriptions(store.subscribe) };
  const manualClock = createManualClock();
  const baseClock = injectedClock ?? manualClock.clock;
  const clock = { ...baseClock, scheduleCallback: trackSubscriptions(baseClock.scheduleCallback) };
  const transport = createFakeTransport({ deviceState: store, fetch, createSocket });
  const { database, terminateConnections } = createNodeDatabase(join(rootDirectory, 'databases'), {
    skipsFsync,
  });

  const writeCacheFile = async (directoryName, extension, content) => {
    assertFreeBytes(store, content.length ?? 1);
    const path = join(cacheDirectory, directoryName, `${randomUUID()}.${extension}`);
    const modifiedAtS = clock.getNowMs() / 1000;
    await mkdir(join(cacheDirectory, directoryName), { recursive: true });
    await writeFile(path, content);
    await utimes(path, modifiedAtS, modifiedAtS);
    return pathToFileURL(path).href;
  };

  const terminateApp = () => {
    terminateConnections();
    transport.closeConnections();
    cancelFunctions.splice(0).forEach((cancel) => cancel());
  };

  return {
    services: {
      apiUrl,
      ...createFakeServices({ deviceState, clock, transport, createStorage: createMemoryStorage }),
      ...createNodeMedia({ deviceState, clock, writeCacheFile }),
      database,
      files: {
        ...createNodeFiles({ documentsDirectory, cacheDirectory, transport }),
        getFreeBytes: async () => store.getState().freeBytes,
      },
    },
    controls: {
      ...createDeviceControls(store),
      ...manualClock.controls,
      terminateApp,
      writeCameraFile: ({ content = `photo ${randomUUID()}`, extension = 'jpg' } = {}) =>
        writeCacheFile('Camera', extension, content),
      writePickerFile: ({ content, extension }) => writeCacheFile('Picker', extension, content),
      setPickedFiles: (pickedFiles) => store.setState({ pickedFiles }),
    },
    dispose: async () => {
      terminateApp();
      if (!directory) await rm(rootDirectory, { force: true, recursive: true, maxRetries: 3 });
    },
  };
};
