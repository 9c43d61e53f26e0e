import { clearEntryBackOff, deleteEntriesOfRecord } from '../database/outbox';
import { allowCellularForPendingUploads, clearUploadBackOff, getUpload } from '../database/uploads';
import { deleteOrphanedRenditionFiles, deleteUploadFiles } from '../sync/deleteLocalFiles';
import { getOperation } from '../sync/operations/getOperation';
import { refreshEntities } from '../sync/refreshEntities';
import { requeueUpload } from '../sync/requeueUpload';

const retryUpload = async (transaction, services, { id, entityId, projectId }) => {
  const upload = await getUpload(transaction, { id });
  // A refused file starts again with its record. A failed one resumes from its last chunk.
  if (upload.refusalCode) await requeueUpload(transaction, services, upload);
  await clearUploadBackOff(transaction, { id });
  await clearEntryBackOff(transaction, { entityIds: [entityId, projectId] });
};

/** Makes uploads, from listUnsentUploads, due now with a fresh attempt count. */
export const retryUploads = async ({ database, services, stores }, { uploads }) => {
  await database.runTransaction(async (transaction) => {
    for (const upload of uploads) await retryUpload(transaction, services, upload);
  });
  stores.network.setState({ isServerReachable: true });
};

/** Lifts the Wi-Fi rule for the files that are queued now, and for no later ones. */
export const sendQueuedUploadsOnCellular = ({ database }) =>
  allowCellularForPendingUploads(database);

const discardEntries = (database, { id, teamId, entityId, operation }) =>
  database.runTransaction(async (transaction) => {
    const { entityType } = getOperation(operation);
    await deleteEntriesOfRecord(transaction, { id });
    await refreshEntities(transaction, teamId, [{ entityType, entityId }]);
  });

/** Permanently deletes an unsent file. Call it only after the user has confirmed. */
export const discardUpload = async (session, { uploadId }) => {
  const upload = await getUpload(session.database, { id: uploadId });
  await discardEntries(session.database, upload);
  await deleteUploadFiles(session, [upload]);
  await deleteOrphanedRenditionFiles(session);
};

/** Takes an entry from listRefusedCreates. */
export const retryRefusedCreate = ({ database }, { entry }) =>
  clearEntryBackOff(database, { entityIds: [entry.entityId] });

/** Discards a refused project, checklist or template. Captures made for it stay in the queue. */
export const discardRefusedCreate = ({ database }, { entry }) =>
  discardEntries(database, { ...entry, id: entry.entityId });
