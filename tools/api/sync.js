import { createUnreachableError } from './errors';

/** @returns {Promise<import('./schema').components['schemas']['ChangePage']>} */
export const fetchChanges = async (client, { cursor, projectId }) => {
  const { data } = await client.get('/sync', { params: { cursor, projectId } });
  if (!Array.isArray(data?.changes)) throw createUnreachableError('Sync response has no changes');
  return data;
};

/** @returns {Promise<import('./schema').components['schemas']['Account']>} */
export const fetchCurrentUser = async (client) => {
  const { data } = await client.get('/me');
  if (!Array.isArray(data?.memberships)) {
    throw createUnreachableError('User response has no memberships');
  }
  return data;
};

export const putUnsentCaptures = (client, { deviceId, projects }) =>
  client.put('/me/unsent-captures', { deviceId, projects });
