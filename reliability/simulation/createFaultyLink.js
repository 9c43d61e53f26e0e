import { createHmac } from 'node:crypto';

const buildJsonReply = (status, json) => ({ status, body: JSON.stringify(json) });

const SERVER_ERROR_REPLY = buildJsonReply(500, { code: 'server_error', message: 'Injected' });

export const PORTAL_REPLIES = [
  { status: 200, body: '<html>Accept the terms to continue</html>' },
  { status: 401, body: '<html>Sign in to this network</html>' },
  { status: 204, body: null },
  buildJsonReply(200, { success: true }),
];

const createConnectionError = () => new TypeError('Network request failed');

/** Returns the Authorization header with its token signed again, expired. */
const expireAuthorization = (authorization, secretKey) => {
  const [header, payload] = authorization.replace('Bearer ', '').split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1 };
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `Bearer ${content}.${createHmac('sha256', secretKey).update(content).digest('base64url')}`;
};

/** The network between one phone and the real server. Steps arm faults by setting its fields. */
export const createFaultyLink = ({ scheduler, history, secretKey }) => {
  const link = {
    /** Names of the faults that the next requests meet, one each. */
    armedFaults: [],
    portal: null,
    isTokenExpiring: false,
    isRefreshReplyLost: false,
  };
  const expiredAuthorizations = new Set();

  const applyTokenExpiry = (headers) => {
    const authorization = headers.get('Authorization');
    if (authorization && link.isTokenExpiring && !expiredAuthorizations.has(authorization)) {
      link.isTokenExpiring = false;
      expiredAuthorizations.add(authorization);
      history.countFault('expiredToken');
    }
    if (expiredAuthorizations.has(authorization)) {
      headers.set('Authorization', expireAuthorization(authorization, secretKey));
    }
    return headers;
  };

  // The signal is left out, because a request that the phone has given up on can still arrive.
  const forwardRequest = async ({ url, method, headers, body }) => {
    const options = { method, headers: applyTokenExpiry(new Headers(headers)), body };
    const response = await fetch(url, options);
    const reply = {
      status: response.status,
      headers: response.headers,
      body: (await response.text()) || null,
    };
    history.recordExchange({ url, method, body }, reply);
    return reply;
  };

  const injectors = {
    lostRequest: async () => null,
    lostReply: (request) => forwardRequest(request).then(() => null),
    repeatedRequest: (request) => {
      scheduler.enqueueNetworkTask(() => forwardRequest(request));
      return forwardRequest(request);
    },
    errorBeforeCommit: async () => SERVER_ERROR_REPLY,
    errorAfterCommit: (request) => forwardRequest(request).then(() => SERVER_ERROR_REPLY),
  };

  /** Resolves with the reply that the phone gets, or null for a broken connection. */
  const deliverRequest = async (request) => {
    if (request.signal.aborted) return forwardRequest(request);
    if (link.portal) {
      link.portal.countFaultOnce();
      return link.portal.reply;
    }
    if (link.isRefreshReplyLost && request.url.endsWith('/auth/refresh')) {
      link.isRefreshReplyLost = false;
      history.countFault('lostRefreshReply');
      return injectors.lostReply(request);
    }
    const fault = link.armedFaults.shift();
    if (!fault) return forwardRequest(request);
    history.countFault(fault);
    return injectors[fault](request);
  };

  link.fetch = async (url, options) => {
    const reply = await scheduler.enqueueNetworkTask(() => deliverRequest({ ...options, url }));
    // The reply is a task of its own, so that later requests and replies can overtake it.
    return scheduler.enqueueNetworkTask(async () => {
      if (!reply) throw createConnectionError();
      return new Response(reply.body, reply);
    });
  };

  return link;
};
