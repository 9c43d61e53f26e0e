import { createUnreachableError } from './errors';

/** @returns {Promise<import('./schema').components['schemas']['ChangePage']>} */
export const fetchChanges = async (client, { cursor, projectId }) => {
  const { data } = await client.get('/sync', { params: { cursor, projectId } });
  if (!Array.isArray(data?.changes)) throw createUnreachableError('Sync response has no changes');
  return data;
};
