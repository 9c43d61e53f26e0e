/** @returns {Promise<import('./schema').components['schemas']['Account']>} */
export const patchCurrentUser = async (client, fields) => {
  const { data } = await client.patch('/me', fields);
  return data;
};

export const putPassword = (client, { password }) => client.put('/me/password', { password });

/** Rejects with `last_admin` or `confirmation_required`, each with `details.teams`. */
export const requestAccountDeletion = (client, { deleteTeams }) =>
  client.delete('/me', { params: { deleteTeams } });
