// Service worker of the browser preview. It serves the fake phone's files from Cache Storage, and
// gives media elements what native players have: request headers and the fake network state.

const readDeviceFile = async (request) => {
  const response = await caches.match(request.url, { cacheName: 'device-files' });
  if (!response) return new Response(null, { status: 404 });

  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range') ?? '');
  if (!range) return response;

  const blob = await response.blob();
  const start = Number(range[1]);
  const end = Math.min(range[2] ? Number(range[2]) : Infinity, blob.size - 1);
  return new Response(blob.slice(start, end + 1, blob.type), {
    status: 206,
    headers: { 'Content-Range': `bytes ${start}-${end}/${blob.size}` },
  });
};

const getNetworkContext = async (clientId) => {
  const client = await self.clients.get(clientId);
  const { port1, port2 } = new MessageChannel();
  client.postMessage('getNetworkContext', [port2]);
  return new Promise((resolve) => {
    port1.onmessage = (event) => resolve(event.data);
  });
};

const fetchRemoteMedia = async ({ request, clientId }) => {
  const { isOffline, headers } = await getNetworkContext(clientId);
  if (isOffline) return Response.error();
  return fetch(request.url, { headers: { ...Object.fromEntries(request.headers), ...headers } });
};

self.addEventListener('install', () => self.skipWaiting());

// A first visit and a forced reload both leave the page uncontrolled until it asks.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  const isPlayback = ['audio', 'video'].includes(event.request.destination);
  if (pathname.startsWith('/device-files/')) {
    event.respondWith(readDeviceFile(event.request));
  } else if (isPlayback && pathname.startsWith('/api/')) {
    event.respondWith(fetchRemoteMedia(event));
  }
});
