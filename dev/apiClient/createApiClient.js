import { createHash } from 'node:crypto';

const MAX_ERROR_EXCERPT_LENGTH = 500;

export const buildUploadOptions = (content, headers) => ({
  body: content,
  headers: {
    'Content-Type': 'application/octet-stream',
    'X-Content-MD5': createHash('md5').update(content).digest('hex'),
    ...headers,
  },
});

/**
 * A client of the HTTP API for the seed and the tests, independent of the app's own client.
 * sendRequest resolves with any Response; the other functions reject unless the status is 2xx.
 */
export const createApiClient = (
  { apiUrl, fetch = globalThis.fetch },
  { accessToken, teamId } = {},
) => {
  const sendRequest = (method, path, { json, body, headers } = {}) =>
    fetch(apiUrl + path, {
      method,
      body: json ? JSON.stringify(json) : body,
      headers: {
        ...(json && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(teamId && { 'X-Team-Id': teamId }),
        ...headers,
      },
    });

  const sendCheckedRequest = async (method, path, options) => {
    const response = await sendRequest(method, path, options);
    if (!response.ok) {
      const excerpt = (await response.text()).slice(0, MAX_ERROR_EXCERPT_LENGTH);
      throw new Error(`${method} ${path} answered ${response.status}: ${excerpt}`);
    }
    return response;
  };

  const requestJson = async (method, path, options) => {
    const response = await sendCheckedRequest(method, path, options);
    return response.status === 204 ? null : response.json();
  };

  return {
    sendRequest,
    get: (path) => requestJson('GET', path),
    post: (path, json, headers) => requestJson('POST', path, { json, headers }),
    put: (path, json) => requestJson('PUT', path, { json }),
    patch: (path, json) => requestJson('PATCH', path, { json }),
    delete: (path, json) => requestJson('DELETE', path, { json }),
    uploadFile: (path, content) => requestJson('PUT', path, buildUploadOptions(content)),
    downloadFile: async (path) => {
      const response = await sendCheckedRequest('GET', path);
      return Buffer.from(await response.arrayBuffer());
    },
  };
};
