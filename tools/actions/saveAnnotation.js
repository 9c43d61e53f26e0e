import { upsertFlattenJob } from '../database/flattenJobs';
import { listPendingAnnotationUploads } from '../database/uploads';
import { deleteUploadFiles } from '../sync/deleteLocalFiles';
import { commitEdit, enqueueEdits } from '../sync/enqueueEdits';

const commitLayer = (session, { captureId, layer }) => {
  const { database, services, teamId } = session;
  const id = services.createId();
  return database.runTransaction(async (transaction) => {
    await upsertFlattenJob(transaction, { teamId, captureId, annotationId: id });
    await enqueueEdits(transaction, session, [
      { operation: 'createAnnotation', entityId: captureId, payload: { id, layer } },
    ]);
  });
};

/**
 * Makes layer the capture's annotation, and queues the job that flattens it. A layer with no shapes
 * removes the annotation.
 */
export const saveAnnotation = async (session, { captureId, layer }) => {
  const replacedUploads = await listPendingAnnotationUploads(session.database, { captureId });
  if (layer.shapes.length > 0) await commitLayer(session, { captureId, layer });
  else await commitEdit(session, { operation: 'clearAnnotation', entityId: captureId });
  await deleteUploadFiles(session, replacedUploads);
};
