import { once } from 'node:events';
import net from 'node:net';

import { getLoopbackUrl } from '../../dev/stack/settings';

/**
 * Starts a TCP proxy to targetPort on loopback. Each time that its clients have sent another
 * cutIntervalBytes, it calls onCut and drops every connection. sentBytes includes HTTP headers.
 */
export const startCuttingProxy = async ({ targetPort, cutIntervalBytes, onProgress, onCut }) => {
  const sockets = new Set();
  const counters = { sentBytes: 0, cutCount: 0 };

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  const countBytes = ({ length }) => {
    counters.sentBytes += length;
    onProgress?.(counters.sentBytes);
    if (counters.sentBytes < (counters.cutCount + 1) * cutIntervalBytes) return;
    counters.cutCount += 1;
    onCut?.();
    dropConnections();
  };

  const forwardBytes = (source, destination) => {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(destination);
  };

  const server = net.createServer({ noDelay: true }, (client) => {
    const target = net.connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    client.on('data', countBytes);
    forwardBytes(client, target);
    forwardBytes(target, client);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return { apiUrl: getLoopbackUrl(server.address().port), counters };
};
