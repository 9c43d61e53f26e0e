import { getCapture } from '../database/captures';
import { deleteBlockedMoves, getCreateEntry } from '../database/outbox';
import { clearUploadBackOff, markUploadsDeleted, markUploadsRestored } from '../database/uploads';
import { commitEdits, enqueueEdits } from '../sync/enqueueEdits';
import { redirectEntry } from '../sync/redirectEntry';

const buildUpdates = (captureIds, payload) =>
  captureIds.map((entityId) => ({ operation: 'updateCapture', entityId, payload }));

/** Pass only the changed fields, so that a teammate's edits to the others survive. */
export const updateCaptures = (session, { captureIds, fields }) =>
  commitEdits(session, buildUpdates(captureIds, fields));

export const updateCapture = (session, { captureId, fields }) =>
  updateCaptures(session, { captureIds: [captureId], fields });

// The old project may be why the server refuses the create, so an unsent create moves too.
const redirectPendingCreate = async (transaction, captureId, projectId) => {
  const entry = await getCreateEntry(transaction, { entityId: captureId });
  if (!entry || entry.payload.projectId === projectId) return;
  await redirectEntry(transaction, entry, { projectId, checklistItemId: null });
};

export const moveCaptures = (session, { captureIds, projectId }) =>
  session.database.runTransaction(async (transaction) => {
    for (const captureId of captureIds) {
      await deleteBlockedMoves(transaction, { entityId: captureId });
      await redirectPendingCreate(transaction, captureId, projectId);
      await clearUploadBackOff(transaction, { id: captureId });
    }
    // The update follows even a redirected create, whose first attempt may have reached the server.
    await enqueueEdits(transaction, session, buildUpdates(captureIds, { projectId }));
  });

/** Moves captures to the trash. An unsent file stays on the phone, unsent, for 30 days. */
export const deleteCaptures = (session, { captureIds }) =>
  session.database.runTransaction(async (transaction) => {
    const nowMs = session.services.clock.getNowMs();
    for (const entityId of captureIds) {
      const entity = await getCapture(transaction, { teamId: session.teamId, captureId: entityId });
      await markUploadsDeleted(transaction, { entityId, entity, nowMs });
    }
    const edits = captureIds.map((entityId) => ({ operation: 'deleteCapture', entityId }));
    await enqueueEdits(transaction, session, edits);
  });

/** Takes whole captures, which screens show until the server confirms the restore. */
export const restoreCaptures = (session, { captures }) =>
  session.database.runTransaction(async (transaction) => {
    for (const { id } of captures) {
      await markUploadsRestored(transaction, { entityId: id });
    }
    const edits = captures.map((deletedCapture) => ({
      operation: 'restoreCapture',
      entityId: deletedCapture.id,
      payload: { deletedCapture },
    }));
    await enqueueEdits(transaction, session, edits);
  });
