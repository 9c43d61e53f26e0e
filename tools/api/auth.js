import { createUnreachableError } from './errors';

/** @typedef {import('./schema').components['schemas']['SignIn']} SignIn */

const postCredentials = async (client, route, credentials) => {
  const { data } = await client.post(route, credentials);
  if (!data?.accessToken) throw createUnreachableError(`Response of ${route} has no accessToken`);
  return data;
};

export const postCodeRequest = (client, { email, locale }) =>
  client.post('/auth/code', { email, locale });

/** @returns {Promise<SignIn>} */
export const postCodeSignIn = (client, { email, code, locale }) =>
  postCredentials(client, '/auth/verify', { email, code, locale });

/** @returns {Promise<SignIn>} */
export const postPasswordSignIn = (client, { email, password }) =>
  postCredentials(client, '/auth/password', { email, password });

/** @returns {Promise<{accessToken: string, refreshToken: string}>} */
export const postTokenRefresh = (client, { refreshToken }) =>
  postCredentials(client, '/auth/refresh', { refreshToken });

export const postOtherDevicesSignOut = (client) => client.post('/auth/sign-out-others');

export const postSignOut = (client, { refreshToken }) =>
  client.post('/auth/sign-out', { refreshToken });
