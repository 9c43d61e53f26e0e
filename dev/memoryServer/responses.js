import { randomUUID } from 'node:crypto';

/** Thrown by a handler to answer with the API's error format. */
export class HttpError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const buildJsonResponse = (body, status = 200) =>
  new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });

export const buildCreatedResponse = (body) => buildJsonResponse(body, 201);

/** Every list fits one page. */
export const buildPage = (results) => ({ results, nextCursor: null });

export const buildEmptyResponse = () =>
  new Response(null, { status: 204, headers: { 'X-Request-Id': randomUUID() } });
