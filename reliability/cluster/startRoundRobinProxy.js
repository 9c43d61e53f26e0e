import { once } from 'node:events';
import http from 'node:http';

import { createProxyMiddleware } from 'http-proxy-middleware';

import { getLoopbackUrl } from '../../dev/stack/settings';

/**
 * Sends the requests for each path to targetPorts in turn, so that consecutive chunks of a file
 * never reach the same process. A response names its process in X-Upstream-Port.
 */
export const startRoundRobinProxy = async ({ port, targetPorts }) => {
  const turnsByPath = new Map();
  const serverErrors = [];

  const chooseTarget = ({ url }) => {
    const turn = turnsByPath.get(url) ?? turnsByPath.size;
    turnsByPath.set(url, turn + 1);
    return getLoopbackUrl(targetPorts[turn % targetPorts.length]);
  };

  const inspectResponse = ({ statusCode, headers, socket }, { method, url }) => {
    headers['x-upstream-port'] = socket.remotePort;
    if (statusCode >= 500) serverErrors.push(`${method} ${url}: ${statusCode}`);
  };

  const proxy = createProxyMiddleware({ router: chooseTarget, on: { proxyRes: inspectResponse } });
  const server = http.createServer({ keepAliveTimeout: 75_000, requestTimeout: 0 }, proxy);
  server.on('upgrade', proxy.upgrade);
  await once(server.listen(port, '127.0.0.1').unref(), 'listening');
  return { serverErrors };
};
