import { createUnreachableError } from './errors';

/** @returns {Promise<import('./schema').components['schemas']['Trash']>} */
export const fetchTrash = async (client, { cursor }) => {
  const { data } = await client.get('/trash', { params: { cursor } });
  if (!Array.isArray(data?.results)) throw createUnreachableError('Trash response has no results');
  return data;
};
