import { getEntity } from '../database/entities';
import { clearEntryBackOff, getCreateEntry, hasEntryCreatingRecord } from '../database/outbox';
import { listVoidedUploads, markUploadPending } from '../database/uploads';
import { enqueueEdits } from './enqueueEdits';
import { CAPTURE_CREATE_DEFAULTS } from './operations/captureOperations';
import { pickKnownFields } from './operations/pickKnownFields';

export const requeueProjectCreate = async (transaction, { services, teamId }, projectId) => {
  const project = await getEntity(transaction, { teamId, entityType: 'project', id: projectId });
  if (!project || (await getCreateEntry(transaction, { entityId: projectId }))) return;
  await enqueueEdits(transaction, { services, teamId }, [
    { operation: 'repeatProjectCreate', entityId: projectId, payload: project },
  ]);
};

/**
 * Queues a file again, after the creates of its record and project, which the server may have
 * lost. A create changes nothing where the record exists.
 */
export const requeueUpload = async (transaction, services, upload) => {
  const { id, teamId, entityId, operation } = upload;
  // A capture is created as it stands now: it may have been moved or made team-only since.
  const capture = await getEntity(transaction, { teamId, entityType: 'capture', id });
  const payload = { ...upload.payload, ...pickKnownFields(capture ?? {}, CAPTURE_CREATE_DEFAULTS) };

  if (payload.projectId) {
    await requeueProjectCreate(transaction, { services, teamId }, payload.projectId);
  }
  if (!(await hasEntryCreatingRecord(transaction, { id, entityId, operation }))) {
    await enqueueEdits(transaction, { services, teamId }, [{ operation, entityId, payload }]);
  }
  await clearEntryBackOff(transaction, { entityIds: [entityId, payload.projectId] });
  // The last byte alone gets an acknowledgement from a server that kept the file, or else its offset.
  const receivedBytes = upload.state === 'uploaded' ? upload.sizeBytes - 1 : 0;
  await markUploadPending(transaction, { id, payload, receivedBytes });
};

/** Queues again the files that only the server of another epoch has acknowledged. */
export const requeueVoidedUploads = async (transaction, services, { teamId, epoch }) => {
  for (const upload of await listVoidedUploads(transaction, { teamId, epoch })) {
    await requeueUpload(transaction, services, upload);
  }
};
