import { once } from 'node:events';

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { createSceneRouter } from '../scenes/createSceneRouter';
import { LOGINS } from '../seed/logins';
import { SITES } from '../seed/steps/seedProjects';
import { getLoopbackUrl } from './settings';

const API_PATH = '/api';
const PREVIEW_PATH = '/preview';

const isApiPath = (pathname) => pathname.startsWith(`${API_PATH}/`);

export const createApiProxy = (port) =>
  createProxyMiddleware({
    target: getLoopbackUrl(port),
    pathFilter: isApiPath,
    pathRewrite: { [`^${API_PATH}`]: '' },
    changeOrigin: true,
    ws: true,
  });

export const mountApi = (requestListener) => express.Router().use(API_PATH, requestListener);

export const createMetroProxy = (port) =>
  createProxyMiddleware({
    target: getLoopbackUrl(port),
    // Both proxies see each WebSocket upgrade, and the API proxy has already rewritten its own.
    pathFilter: (pathname) => !isApiPath(pathname) && pathname !== '/socket',
    ws: true,
  });

export const serveWebExport = (directory) => [
  express.static(directory, { dotfiles: 'allow' }),
  (request, response) => response.sendFile('index.html', { root: directory }),
];

/**
 * Serves the browser preview and its API from one origin, so that the server needs no CORS.
 * It also supplies the preview's settings, the fake camera's scenes and the fake SMTP inbox.
 */
export const startPreviewServer = async ({
  port,
  apiMiddleware,
  appMiddleware,
  inbox,
  isDemo = false,
}) => {
  const app = express();
  app.get('/preview-settings.json', (request, response) => {
    const origin = `${request.protocol}://${request.host}`;
    response.json({
      apiUrl: origin + API_PATH,
      sceneUrl: origin + PREVIEW_PATH,
      isDemo,
      logins: LOGINS,
      sites: SITES,
    });
  });
  app.get(`${PREVIEW_PATH}/inbox`, (request, response) =>
    response.json(inbox.listMessages(request.query.to)),
  );
  app.use(PREVIEW_PATH, createSceneRouter());
  app.use(apiMiddleware);
  app.use(appMiddleware);
  await once(app.listen(port, '127.0.0.1'), 'listening');
};
