import { createFakeTransport } from '../createFakeTransport';

const SESSION_HEADER_NAMES = ['authorization', 'x-team-id'];

export const startDeviceWorker = async () => {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/deviceWorker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active.postMessage('claimClients');
  });
};

export const createBrowserTransport = ({ deviceState, apiUrl }) => {
  const browserFetch = window.fetch.bind(window);
  let sessionHeaders = {};

  const transport = createFakeTransport({
    deviceState,
    createSocket: (url) => new WebSocket(url),
    fetch: (url, options) => {
      const headers = new Headers(options.headers);
      if (SESSION_HEADER_NAMES.every((name) => headers.has(name))) {
        sessionHeaders = Object.fromEntries(
          SESSION_HEADER_NAMES.map((name) => [name, headers.get(name)]),
        );
      }
      return browserFetch(url, options);
    },
  });

  // expo-image loads remote images with the global fetch, which must also fail while offline.
  window.fetch = (input, options) =>
    String(input).startsWith(apiUrl)
      ? transport.sendRequest(input, options)
      : browserFetch(input, options);

  navigator.serviceWorker.onmessage = ({ ports }) =>
    ports[0].postMessage({
      isOffline: deviceState.getState().connectionType === 'none',
      headers: sessionHeaders,
    });

  return transport;
};
