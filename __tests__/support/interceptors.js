export const isFileUpload = ({ method, path }) => method === 'PUT' && path.endsWith('/file');

export const isPatch = ({ method }) => method === 'PATCH';

export const isCaptureCreate = ({ method, path }) => method === 'POST' && path === '/captures';

export const buildJsonResponse = (body, status = 200) =>
  new Response(JSON.stringify(body), { status });

export const buildErrorResponse = (status, code) =>
  buildJsonResponse({ code, message: code }, status);

/** Returns an interceptor that answers the matching requests itself and forwards the others. */
export const answerMatching = (isMatch, buildResponse) => (request, forwardRequest) =>
  isMatch(request) ? buildResponse(request, forwardRequest) : forwardRequest();

export const dropConnection = () => Promise.reject(new TypeError('Network request failed'));

export const loseReply = async (request, forwardRequest) => {
  await forwardRequest();
  return dropConnection();
};
