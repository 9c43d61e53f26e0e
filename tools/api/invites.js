import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']['Invite']} Invite */

/** @returns {Promise<Invite[]>} */
export const fetchInvites = (client) => fetchAllPages(client, '/invites');

/** @returns {Promise<Invite>} */
export const postInvite = async (client, { kind, role, email }) => {
  const { data } = await client.post('/invites', { kind, role, email });
  return data;
};

export const postInviteResend = (client, inviteId) => client.post(`/invites/${inviteId}/resend`);

export const postInviteRevocation = (client, inviteId) =>
  client.post(`/invites/${inviteId}/revoke`);

/** @returns {Promise<import('./schema').components['schemas']['AcceptedInvite']>} */
export const postInviteAcceptance = async (client, { token }) => {
  const { data } = await client.post('/invites/accept', { token });
  return data;
};

/** @returns {Promise<import('./schema').components['schemas']['InvitePreview']>} */
export const fetchInvitePreview = async (client, { token }) => {
  const { data } = await client.post('/invites/preview', { token });
  return data;
};
