import { ApiError, createUnreachableError } from './errors';

const parseJson = (body, status) => {
  try {
    return JSON.parse(body);
  } catch {
    throw createUnreachableError(`Response with status ${status} is not JSON`);
  }
};

/** Returns the JSON of a successful response, or null for 204. Throws ApiError otherwise. */
export const parseResponse = ({ status, body }) => {
  if (status === 204) return null;
  const data = parseJson(body, status);
  if (status >= 200 && status < 300) return data;
  if (typeof data?.code !== 'string') {
    throw createUnreachableError(`Response with status ${status} has no error code`);
  }
  throw new ApiError({ ...data, status });
};
