import { READY_JOB_FIELDS, buildJobPage, createReadyJob } from '../fileJobs';
import { buildFileResponse } from '../files';

const REPORT_DEFAULTS = {
  summary: '',
  perPage: 2,
  withCaptions: true,
  withLogo: true,
  withSections: true,
  withStamp: false,
  withChecklists: false,
  pageCount: 1,
  fileName: 'Report.pdf',
};

const PLACEHOLDER_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length 72>> stream
BT /F1 16 Tf 72 700 Td (The demo server does not lay out reports.) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`);

export const listReports = ({ team, query }) => buildJobPage(team, 'report', query);

export const createReport = ({ team, user, body }) =>
  createReadyJob(team, 'report', {
    body,
    content: PLACEHOLDER_PDF,
    fields: { ...REPORT_DEFAULTS, authorId: user.id, authorName: user.displayName },
  });

export const getReport = ({ team, params }) => team.getEntity('report', params.reportId);

export const deleteReport = ({ team, params }) => team.deleteEntity('report', params.reportId);

export const retryReport = ({ team, params }) =>
  team.updateEntity('report', params.reportId, READY_JOB_FIELDS);

export const downloadReport = ({ team, params }) =>
  buildFileResponse(team, params.reportId, 'application/pdf');

export const getReportViewLink = ({ state, params }) => ({
  url: `${state.publicUrl}/r/${params.reportId}`,
});
