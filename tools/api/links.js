import { fetchPage } from './pagination';

/** @typedef {import('./schema').components['schemas']['ShareLink']} ShareLink */
/** @typedef {import('./schema').components['schemas']['ShareLinkSummaryPage']} ShareLinkPage */

/** @returns {Promise<ShareLinkPage>} */
export const fetchLinks = (client, { projectId, cursor }) =>
  fetchPage(client, '/links', { projectId, cursor });

/** @returns {Promise<ShareLink>} */
export const fetchLink = async (client, linkId) => {
  const { data } = await client.get(`/links/${linkId}`);
  return data;
};

/** @returns {Promise<ShareLink>} */
export const postLink = async (client, link) => {
  const { data } = await client.post('/links', link);
  return data;
};

/** @returns {Promise<ShareLink>} */
export const patchLink = async (client, linkId, fields) => {
  const { data } = await client.patch(`/links/${linkId}`, fields);
  return data;
};

/** @returns {Promise<ShareLink>} */
export const postLinkRevocation = async (client, linkId) => {
  const { data } = await client.post(`/links/${linkId}/revoke`);
  return data;
};
