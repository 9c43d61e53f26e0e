import { AxiosError, create, getAdapter } from 'axios';

import { ApiError, createUnreachableError } from './errors';
import { parseResponse } from './parseResponse';

const REQUEST_TIMEOUT_MS = 15_000;

export const createTransportError = (error) =>
  new ApiError({
    code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
    message: error.message,
  });

const sendWithoutToken = (sendRequest) => sendRequest({});

/**
 * Creates an axios client that reaches only apiUrl and rejects with ApiError.
 * sendAuthorized comes from createAuthorizer; without it the client is anonymous.
 */
export const createHttpClient = (
  { apiUrl, httpAdapter },
  { sendAuthorized = sendWithoutToken, headers, signal } = {},
) => {
  const sendRequest = async (config, authorizationHeaders) => {
    // axios checks the signal before the first attempt only, and a 401 leads to a second.
    if (config.signal?.aborted) throw createUnreachableError('Request signal is aborted');
    config.headers.set(authorizationHeaders);
    const sendThroughAdapter = getAdapter(httpAdapter, config);
    const response = await sendThroughAdapter(config).catch((error) => {
      throw createTransportError(error);
    });
    // A 204 has no body by which to tell our server from a captive portal.
    if (response.status === 204 && !response.headers['x-request-id']) {
      throw createUnreachableError('Response with status 204 has no X-Request-Id');
    }
    return { ...response, data: parseResponse({ status: response.status, body: response.data }) };
  };

  return create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    headers,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
    adapter: (config) =>
      sendAuthorized((authorizationHeaders) => sendRequest(config, authorizationHeaders)),
  });
};
