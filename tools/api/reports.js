import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']['Report']} Report */

/** @returns {Promise<Report[]>} */
export const fetchReports = (client, { projectId }) =>
  fetchAllPages(client, '/reports', { projectId });

/** @returns {Promise<Report>} */
export const fetchReport = async (client, reportId) => {
  const { data } = await client.get(`/reports/${reportId}`);
  return data;
};

/** @returns {Promise<Report>} */
export const postReport = async (client, report) => {
  const { data } = await client.post('/reports', report);
  return data;
};

/** @returns {Promise<Report>} */
export const postReportRetry = async (client, reportId) => {
  const { data } = await client.post(`/reports/${reportId}/retry`);
  return data;
};

export const requestReportDeletion = (client, reportId) => client.delete(`/reports/${reportId}`);

/** @returns {Promise<string>} An address that shows the PDF in a browser for 10 minutes. */
export const fetchReportViewUrl = async (client, reportId) => {
  const { data } = await client.get(`/reports/${reportId}/view-link`);
  return data.url;
};

export const describeReportFile = (report) => ({
  file: report,
  route: `/reports/${report.id}/file`,
  mimeType: 'application/pdf',
});
