import { getAdapter } from 'axios';

import { subscribeToKey, waitForStateChange } from './deviceState';

const ABNORMAL_CLOSE_CODE = 1006;

const createOfflineError = () => new TypeError('Failed to fetch: connectionType is "none"');

const createRefusedSocket = () => {
  const socket = Object.assign(new EventTarget(), { send: () => {}, close: () => {} });
  Promise.resolve().then(() => {
    const event = Object.assign(new Event('close'), { code: ABNORMAL_CLOSE_CODE });
    socket.onclose?.(event);
    socket.dispatchEvent(event);
  });
  return socket;
};

/** Wraps `fetch` and `createSocket` so that both fail, also in flight, while the device is offline. */
export const createFakeTransport = ({ deviceState, fetch, createSocket }) => {
  let connectionController = new AbortController();
  const sockets = [];
  const isOffline = () => deviceState.getState().connectionType === 'none';

  const closeConnections = () => {
    connectionController.abort(createOfflineError());
    connectionController = new AbortController();
    sockets.splice(0).forEach((socket) => socket.close());
  };

  subscribeToKey(deviceState, 'connectionType', () => {
    if (isOffline()) closeConnections();
  });

  const sendRequest = async (url, options = {}) => {
    if (isOffline()) throw createOfflineError();
    const signal = AbortSignal.any([connectionController.signal, options.signal].filter(Boolean));
    signal.throwIfAborted();
    // An injected `fetch` may ignore `signal`, so the abort also settles the promise here.
    return new Promise((resolve, reject) => {
      const rejectWithReason = async () => {
        while (deviceState.getState().defersAborts) await waitForStateChange(deviceState);
        reject(signal.reason);
      };
      signal.addEventListener('abort', rejectWithReason);
      Promise.resolve(fetch(url, { ...options, signal }))
        .then(resolve, (error) => {
          if (!signal.aborted) reject(error);
        })
        .finally(() => signal.removeEventListener('abort', rejectWithReason));
    });
  };

  return {
    sendRequest,
    closeConnections,
    uploadBytes: async ({ url, headers, body, md5, signal, onProgress }) => {
      const response = await sendRequest(url, {
        method: 'PUT',
        headers: {
          'Content-Type': 'application/octet-stream',
          ...headers,
          'Content-Length': String(body.length),
          'X-Content-MD5': md5,
        },
        body,
        signal,
      });
      onProgress?.(body.length);
      return { status: response.status, body: await response.text() };
    },
    startDownload: async ({ url, headers, signal }) => {
      const response = await sendRequest(url, { method: 'GET', headers, signal });
      const { ok, status } = response;
      if (!ok) throw Object.assign(new Error(`Download failed with status ${status}`), { status });
      return response;
    },
    // Without a Request constructor, axios calls `fetch(url, options)`.
    httpAdapter: getAdapter('fetch', {
      env: { fetch: sendRequest, Request: null, Response: null },
    }),
    createSocket: (url) => {
      if (isOffline() || !createSocket) return createRefusedSocket();
      const socket = createSocket(url);
      sockets.push(socket);
      return socket;
    },
  };
};
