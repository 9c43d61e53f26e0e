import { postExport } from '../api/exports';
import { postReport } from '../api/reports';
import { listPendingCaptures, listPendingFiles } from '../database/fileJobInputs';
import { MAX_PENDING_CAPTURE_COUNT, MAX_PENDING_FILE_COUNT } from '../domain/fileJobs';
import { sendCaptureEdits } from './sendCaptureEdits';

const buildJobFields = async ({ database, teamId, services }, { projectId, withInternal }) => {
  const pendingCaptures = await listPendingCaptures(database, { teamId, projectId, withInternal });
  return {
    pendingCaptures: pendingCaptures.slice(0, MAX_PENDING_CAPTURE_COUNT),
    region: services.localization.getLocale().regionCode || undefined,
    utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
  };
};

export const requestReport = async (session, report) => {
  await sendCaptureEdits(session, { captureIds: report.captureIds });
  return postReport(session.client, { ...report, ...(await buildJobFields(session, report)) });
};

/** Exports one project, or all of them when exportJob has no projectId. */
export const requestExport = async (session, exportJob) => {
  await sendCaptureEdits(session);
  const { database, teamId } = session;
  const pendingFiles = await listPendingFiles(database, { ...exportJob, teamId });
  return postExport(session.client, {
    ...exportJob,
    ...(await buildJobFields(session, exportJob)),
    pendingFiles: pendingFiles.slice(0, MAX_PENDING_FILE_COUNT),
    scope: exportJob.projectId ? 'project' : 'all',
  });
};
