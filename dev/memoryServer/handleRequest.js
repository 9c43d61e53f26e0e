import fs from 'node:fs';
import path from 'node:path';

import { router, validator } from './openApi';
import { buildEmptyResponse, buildJsonResponse, HttpError } from './responses';
import { getTeamOfUser, getUserByToken } from './users';

const HANDLER_DIRECTORY = path.join(__dirname, 'handlers');

// Each module in handlers/ exports one function per operationId.
const HANDLERS = Object.assign(
  {},
  ...fs.readdirSync(HANDLER_DIRECTORY).map((name) => require(path.join(HANDLER_DIRECTORY, name))),
);

const parseRequest = async (request) => {
  const url = new URL(request.url);
  const headers = Object.fromEntries(request.headers);
  const content = Buffer.from(await request.arrayBuffer());
  const isJson = headers['content-type']?.startsWith('application/json') && content.length > 0;
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers,
    body: isJson ? JSON.parse(content) : undefined,
    content,
  };
};

const authenticateRequest = (state, operation, headers) => {
  if (!operation.security?.some((scheme) => 'bearerAuth' in scheme)) {
    return {};
  }
  const token = headers.authorization?.replace('Bearer ', '');
  const user = getUserByToken(state, token);
  const isTeamRoute = operation.parameters?.some(({ name }) => name === 'X-Team-Id');
  return {
    token,
    user,
    team: isTeamRoute ? getTeamOfUser(state, user, headers['x-team-id']) : null,
  };
};

// Django ignores an undeclared query parameter, such as the cache key in an image's URL.
const listValidationErrors = (request, operation) =>
  (validator.validateRequest(request, operation).errors ?? []).filter(
    ({ instancePath, keyword }) => instancePath !== '/query' || keyword !== 'additionalProperties',
  );

const callHandler = (state, request) => {
  const operation = router.matchOperation(request);
  if (!operation) {
    throw new HttpError(404, 'not_found', `openapi.yaml has no ${request.method} ${request.path}`);
  }
  const handler = HANDLERS[operation.operationId];
  if (!handler) {
    throw new HttpError(501, 'not_implemented', `handlers/ has no ${operation.operationId}`);
  }
  const identity = authenticateRequest(state, operation, request.headers);
  const errors = listValidationErrors(request, operation);
  if (errors.length > 0) {
    const message = errors.map((error) => `${error.instancePath} ${error.message}`).join('; ');
    throw new HttpError(400, 'validation_error', message);
  }
  const { params, query } = router.parseRequest(request, operation);
  const { headers, body = request.content } = request;
  return handler({ state, ...identity, params, query, headers, body });
};

/** A handler returns a Response, a value to send as JSON, or nothing for a 204. */
export const handleRequest = async (state, request) => {
  try {
    const result = await callHandler(state, await parseRequest(request));
    if (result instanceof Response) {
      return result;
    }
    return result ? buildJsonResponse(result) : buildEmptyResponse();
  } catch (error) {
    if (error instanceof HttpError) {
      return buildJsonResponse(error.body, error.status);
    }
    throw error;
  }
};
