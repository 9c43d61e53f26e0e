import { MAX_ATTACHMENT_BYTES } from '../../constants/fileLimits';
import maxLengths from '../../constants/maxLengths.json';
import { ApiError } from '../api/errors';
import { markUploadsDeleted } from '../database/uploads';
import { getCurrentTime } from '../domain/captureTime';
import { limitFileName, sanitizeFileName } from '../domain/fileNames';
import { enqueueEdits } from '../sync/enqueueEdits';
import { saveFile } from './saveFile';

const checkFileSize = (sizeBytes) => {
  if (sizeBytes === 0) throw new ApiError({ code: 'empty_file', message: 'sizeBytes is 0' });
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds ${MAX_ATTACHMENT_BYTES}`;
    throw new ApiError({ code: 'too_large', message });
  }
};

/** Saves file, from pickers.pickDocument, as a project file with no network. Returns its id. */
export const saveAttachment = async (session, { projectId, file }) => {
  const { clock, createId } = session.services;
  checkFileSize(file.sizeBytes);
  const id = createId();
  const payload = {
    id,
    projectId,
    name: limitFileName(file.name, maxLengths.AttachmentCreateRequest.name),
    contentType: file.mimeType ?? '',
    authorId: session.userId,
    createdAt: getCurrentTime(clock),
  };
  await saveFile(session, {
    kind: 'attachment',
    // The share sheet shows the last path segment, so the id goes in a directory name.
    subpath: `${id}/${sanitizeFileName(payload.name)}`,
    edit: { operation: 'createAttachment', entityId: id, payload },
    createFile: async () => ({ uri: file.uri }),
  });
  return id;
};

/** Deletes a project file for the whole team. It cannot be restored. */
export const deleteAttachment = (session, { attachmentId: entityId }) =>
  session.database.runTransaction(async (transaction) => {
    const nowMs = session.services.clock.getNowMs();
    await markUploadsDeleted(transaction, { entityId, entity: null, nowMs });
    await enqueueEdits(transaction, session, [{ operation: 'deleteAttachment', entityId }]);
  });
