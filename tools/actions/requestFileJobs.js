import { ApiError } from '../api/errors';
import { postExport } from '../api/exports';
import { postReport } from '../api/reports';
import { listEditedCaptureIds, listPendingCaptures } from '../database/fileJobInputs';
import { clearEntryBackOff } from '../database/outbox';
import { MAX_PENDING_CAPTURE_COUNT } from '../domain/fileJobs';

// The server makes the file from its own copies. An unsent edit would leave an old caption in it,
// or a photo that was just marked team-only.
const sendCaptureEdits = async (session, isCaptureAffected) => {
  const { database, teamId, sync } = session;
  await clearEntryBackOff(database, {
    entityIds: await listEditedCaptureIds(database, { teamId }),
  });
  await sync.flushOutbox();

  const editedIds = (await listEditedCaptureIds(database, { teamId })).filter(isCaptureAffected);
  if (editedIds.length > 0) {
    const message = `The outbox still holds edits of ${editedIds.length} captures`;
    throw new ApiError({ code: 'edits_not_sent', message });
  }
};

const buildJobFields = async ({ database, teamId, services }, { projectId, withInternal }) => {
  const pendingCaptures = await listPendingCaptures(database, { teamId, projectId, withInternal });
  return {
    pendingCaptures: pendingCaptures.slice(0, MAX_PENDING_CAPTURE_COUNT),
    region: services.localization.getLocale().regionCode || undefined,
    utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
  };
};

export const requestReport = async (session, report) => {
  await sendCaptureEdits(session, (captureId) => report.captureIds.includes(captureId));
  return postReport(session.client, { ...report, ...(await buildJobFields(session, report)) });
};

/** Exports one project, or all of them when exportJob has no projectId. */
export const requestExport = async (session, exportJob) => {
  await sendCaptureEdits(session, () => true);
  return postExport(session.client, {
    ...exportJob,
    ...(await buildJobFields(session, exportJob)),
    scope: exportJob.projectId ? 'project' : 'all',
  });
};
