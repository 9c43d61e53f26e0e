import { insertSavingUpload, markUploadPending } from '../database/uploads';
import { enqueueEdits } from '../sync/enqueueEdits';

/** Commits the outbox entry and the queue entry of a file that has reached its path. */
export const completeSave = async ({ database, services }, upload, fileFields = {}) => {
  const { id, teamId, entityId, operation, path } = upload;
  const sizeBytes = await services.files.getSizeBytes(path);
  const payload = { ...upload.payload, ...fileFields, sizeBytes };
  await database.runTransaction(async (transaction) => {
    await markUploadPending(transaction, { id, payload });
    await enqueueEdits(transaction, { services, teamId }, [{ operation, entityId, payload }]);
  });
};

/**
 * Saves a new file for upload. The `saving` row comes first, so that start-up can finish a save
 * that was interrupted at any later step. createFile resolves to {uri} of a temporary file, and its
 * other fields join payload, as does sizeBytes. subpath replaces the file name `<id>.<extension>`.
 */
export const saveFile = async (session, { kind, extension, subpath, edit, createFile }) => {
  const { database, directory, services, teamId } = session;
  const { id } = edit.payload;
  const upload = {
    ...edit,
    id,
    teamId,
    kind,
    path: `${directory}/originals/${subpath ?? `${id}.${extension}`}`,
    createdAtMs: services.clock.getNowMs(),
  };
  await insertSavingUpload(database, upload);
  const { uri, ...fileFields } = await createFile();
  await services.files.moveFile(uri, upload.path);
  await completeSave(session, upload, fileFields);
  return upload;
};
