import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']['ExportJob']} ExportJob */

/** @returns {Promise<ExportJob[]>} The user's own exports: all, or those of projectId. */
export const fetchExports = (client, { projectId }) =>
  fetchAllPages(client, '/exports', { projectId });

/** @returns {Promise<ExportJob>} */
export const postExport = async (client, exportJob) => {
  const { data } = await client.post('/exports', exportJob);
  return data;
};

/** @returns {Promise<ExportJob>} */
export const postExportRetry = async (client, exportId) => {
  const { data } = await client.post(`/exports/${exportId}/retry`);
  return data;
};

export const requestExportDeletion = (client, exportId) => client.delete(`/exports/${exportId}`);

export const describeExportFile = (exportJob) => ({
  file: exportJob,
  route: `/exports/${exportJob.id}/file`,
  mimeType: 'application/zip',
});
