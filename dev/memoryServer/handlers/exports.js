import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { getProjectTitle } from '../../../tools/domain/projectDisplay';
import { READY_JOB_FIELDS, buildJobPage, createReadyJob } from '../fileJobs';
import { buildFileResponse } from '../files';

const EXPORT_LIFETIME_DAYS = 7;
// The end-of-central-directory record of an archive with no entries.
const EMPTY_ZIP = Buffer.from('PK\x05\x06'.padEnd(22, '\0'));

export const listExports = ({ team, query }) => buildJobPage(team, 'export', query);

export const createExport = ({ state, team, body: { pendingFiles = [], ...body } }) =>
  createReadyJob(team, 'export', {
    body,
    content: EMPTY_ZIP,
    fields: {
      projectId: null,
      projectTitle: body.projectId
        ? getProjectTitle(team.getEntity('project', body.projectId))
        : null,
      withInternal: false,
      captureCount: 0,
      excludedFiles: pendingFiles,
      missingFileCount: 0,
      fileName: 'Export.zip',
      url: `${state.publicUrl}/e/${randomBytes(24).toString('hex')}`,
      expiresAt: addDays(new Date(), EXPORT_LIFETIME_DAYS).toISOString(),
    },
  });

export const getExport = ({ team, params }) => team.getEntity('export', params.exportId);

export const deleteExport = ({ team, params }) => team.deleteEntity('export', params.exportId);

export const retryExport = ({ team, params }) =>
  team.updateEntity('export', params.exportId, READY_JOB_FIELDS);

export const downloadExport = ({ team, params }) =>
  buildFileResponse(team, params.exportId, 'application/zip');
