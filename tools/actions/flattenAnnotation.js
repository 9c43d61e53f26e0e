import { getCaptureFileRoute } from '../api/captures';
import { ApiError } from '../api/errors';
import { downloadFile } from '../api/files';
import { deleteFlattenJob, markFlattenJobFailed } from '../database/flattenJobs';
import { computeBackOff } from '../domain/retryPolicy';
import { saveFile } from './saveFile';

const renderFlattenedCopy = async (session, job, { renderLayer, signal }) => {
  const { files } = session.services;
  const { captureId, originalPath, layer } = job;
  if (originalPath) return renderLayer({ photoUri: files.getUri(originalPath), layer });

  const path = `${session.downloadsDirectory}/${session.services.createId()}.jpg`;
  await downloadFile(session, { route: getCaptureFileRoute(captureId, 'jpeg'), path, signal });
  try {
    return await renderLayer({ photoUri: files.getUri(path), layer });
  } finally {
    await files.deleteFile(path);
  }
};

/**
 * Runs a flatten job and queues its file for upload, or records a failed attempt.
 * options.renderLayer({photoUri, layer}) resolves to the URI of a temporary JPEG. An abort of
 * options.signal leaves the job as it was.
 */
export const flattenAnnotation = async (session, job, options) => {
  const { database, services } = session;
  const { annotationId, captureId, layer, failureCount } = job;
  const isAborted = () => options.signal.aborted || session.signal.aborted;
  try {
    const uri = await renderFlattenedCopy(session, job, options);
    if (isAborted()) return;
    await saveFile(session, {
      kind: 'annotation',
      extension: 'jpg',
      edit: {
        operation: 'createAnnotationFile',
        entityId: captureId,
        payload: { id: annotationId, layer },
      },
      createFile: async () => ({ uri }),
    });
    await deleteFlattenJob(database, { annotationId });
  } catch (error) {
    if (isAborted()) return;
    if (!(error instanceof ApiError)) services.crashReporter.recordError(error);
    const backOff = computeBackOff(failureCount, services.clock.getNowMs());
    await markFlattenJobFailed(database, { annotationId, ...backOff });
  }
};
