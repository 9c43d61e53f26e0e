import { once } from 'node:events';

import { getRequestListener } from '@hono/node-server';
import express from 'express';
import { WebSocketServer } from 'ws';

const MIN_APPLICATION_CLOSE_CODE = 4000;

const connectSockets = (webSocket, changeSocket) => {
  webSocket.on('message', (data) => changeSocket.send(data));
  webSocket.on('close', () => changeSocket.close());
  changeSocket.onmessage = ({ data }) => webSocket.send(data);
  changeSocket.onclose = ({ code }) =>
    code >= MIN_APPLICATION_CLOSE_CODE ? webSocket.close(code) : webSocket.terminate();
};

/** Serves an in-memory server on loopback, with its switches at /dev/switches. */
export const startMemoryListener = async (server, port) => {
  const app = express();
  app.get('/dev/switches', (request, response) => response.json(server.switches));
  app.put('/dev/switches', express.json(), (request, response) =>
    response.json(Object.assign(server.switches, request.body)),
  );
  app.use((request, response, next) => (server.switches.isOffline ? response.destroy() : next()));
  app.use(getRequestListener((request) => server.fetch(request), { overrideGlobalObjects: false }));

  const listener = app.listen(port, '127.0.0.1');
  new WebSocketServer({ server: listener, path: '/socket' }).on('connection', (webSocket) =>
    connectSockets(webSocket, server.createSocket()),
  );
  await once(listener, 'listening');
};
