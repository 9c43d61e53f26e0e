import { createUnreachableError } from './errors';

/** @returns {Promise<import('./schema').components['schemas']['Account']>} */
export const fetchCurrentUser = async (client) => {
  const { data } = await client.get('/me');
  if (!Array.isArray(data?.memberships)) {
    throw createUnreachableError('User response has no memberships');
  }
  return data;
};

/** @returns {Promise<import('./schema').components['schemas']['Account']>} */
export const patchCurrentUser = async (client, fields) => {
  const { data } = await client.patch('/me', fields);
  return data;
};

export const putPassword = (client, { password }) => client.put('/me/password', { password });

/** Rejects with `last_admin` or `confirmation_required`, each with `details.teams`. */
export const requestAccountDeletion = (client, { deleteTeams }) =>
  client.delete('/me', { params: { deleteTeams } });

export const putUnsentCaptures = (client, { deviceId, projects }) =>
  client.put('/me/unsent-captures', { deviceId, projects });
