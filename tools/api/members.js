import { fetchAllPages } from './pagination';

/** @returns {Promise<import('./schema').components['schemas']['Membership'][]>} */
export const fetchMembers = (client) => fetchAllPages(client, '/members');

export const patchMember = (client, userId, { role }) =>
  client.patch(`/members/${userId}`, { role });

export const requestMemberRemoval = (client, userId) => client.delete(`/members/${userId}`);
