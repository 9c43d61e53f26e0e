import { fetchPage } from './pagination';

/** @returns {Promise<import('./schema').components['schemas']['Trash']>} */
export const fetchTrash = (client, { cursor }) => fetchPage(client, '/trash', { cursor });
