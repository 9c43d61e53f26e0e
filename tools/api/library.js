import { createUnreachableError } from './errors';

/** @returns {Promise<import('./schema').components['schemas']['CapturePage']>} */
export const fetchLibraryPage = async (client, params) => {
  const { data } = await client.get('/library', { params });
  if (!Array.isArray(data?.results))
    throw createUnreachableError('Library response has no results');
  return data;
};
