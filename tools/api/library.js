import { fetchPage } from './pagination';

/** @returns {Promise<import('./schema').components['schemas']['CapturePage']>} */
export const fetchLibraryPage = (client, params) => fetchPage(client, '/library', params);
