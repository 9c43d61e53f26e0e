/** @typedef {import('./schema').components['schemas']['Team']} Team */

export const LOGO_ROUTE = '/team/logo';

/** The server ignores `v`, which gives each logo its own image cache entry. */
export const getLogoImageRoute = (logoId) => `${LOGO_ROUTE}?v=${logoId}`;

/** @returns {Promise<Team>} */
export const postTeam = async (client, { id, name }) => {
  const { data } = await client.post('/teams', { id, name });
  return data;
};

export const patchTeam = (client, fields) => client.patch('/team', fields);

export const requestLogoDeletion = (client) => client.delete(LOGO_ROUTE);
