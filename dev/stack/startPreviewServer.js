import { once } from 'node:events';

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { createSceneRouter } from '../scenes/createSceneRouter';
import { LOGINS } from '../seed/logins';
import { SITES } from '../seed/steps/seedProjects';
import { getLoopbackUrl } from './settings';
import { waitForUrl } from './waitUntil';

const API_PATH = '/api';
const PREVIEW_PATH = '/preview';

const createApiProxy = (port) =>
  createProxyMiddleware({
    target: getLoopbackUrl(port),
    pathFilter: `${API_PATH}/`,
    pathRewrite: { [`^${API_PATH}`]: '' },
    changeOrigin: true,
    // An API that is down must look unreachable to the app, as it would without this proxy.
    on: { error: (error, request, response) => response.destroy() },
  });

/** Resolves once Metro is ready to be proxied. */
export const createMetroProxy = async (port) => {
  const target = `http://localhost:${port}`;
  await waitForUrl(`${target}/status`);
  return createProxyMiddleware({ target });
};

export const serveWebExport = (directory) => [
  express.static(directory),
  (request, response) => response.sendFile('index.html', { root: directory }),
];

/**
 * Serves the browser preview and its API from one origin, so that the server needs no CORS.
 * It also supplies the preview's settings, the fake camera's scenes and the fake SMTP inbox.
 */
export const startPreviewServer = async ({ ports, appMiddleware, inbox, isDemo = false }) => {
  const apiProxy = createApiProxy(ports.api);
  const app = express();
  app.get('/preview-settings.json', (request, response) => {
    const origin = `${request.protocol}://${request.host}`;
    const urls = { apiUrl: origin + API_PATH, previewUrl: origin + PREVIEW_PATH };
    response.json({ ...urls, isDemo, logins: LOGINS, sites: SITES });
  });
  app.get(`${PREVIEW_PATH}/inbox`, (request, response) =>
    response.json(inbox.listMessages(request.query.to)),
  );
  app.use(PREVIEW_PATH, createSceneRouter());
  app.use(apiProxy, appMiddleware);

  const server = app.listen(ports.preview, '127.0.0.1');
  server.on('upgrade', (request, socket, head) => {
    const proxy = request.url.startsWith(`${API_PATH}/`) ? apiProxy : appMiddleware;
    proxy.upgrade?.(request, socket, head);
  });
  await once(server, 'listening');
};
