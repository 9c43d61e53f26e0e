import { randomUUID } from 'node:crypto';

import { createInbox } from '../smtp/createInbox';
import { createChangeSocket } from './createChangeSocket';
import { handleRequest } from './handleRequest';
import { buildJsonResponse } from './responses';

/**
 * A stand-in for the API, routed and validated from server/openapi.yaml. It stores and returns what
 * it is sent, and enforces no role or business rule. Assign to `switches` to change its behaviour.
 */
export const createMemoryServer = ({
  apiUrl = 'https://api.example.com',
  inbox = createInbox(),
} = {}) => {
  const switches = { latencyMs: 0, isOffline: false, isFailing: false };
  const state = {
    publicUrl: apiUrl,
    epoch: randomUUID(),
    inbox,
    users: new Map(),
    userIdsByToken: new Map(),
    teams: new Map(),
  };

  const fetch = async (input, options) => {
    if (switches.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, switches.latencyMs));
    }
    if (switches.isOffline) {
      throw new TypeError('Failed to fetch: switches.isOffline is true');
    }
    if (switches.isFailing) {
      return buildJsonResponse(
        { code: 'server_error', message: 'switches.isFailing is true' },
        500,
      );
    }
    return handleRequest(state, typeof input === 'string' ? new Request(input, options) : input);
  };

  const createSocket = () => createChangeSocket(state, switches);
  return { apiUrl, fetch, createSocket, inbox, switches, state };
};
