import { deleteUpload, listUploadsInState } from '../database/uploads';
import { matchCameraFiles } from '../domain/matchCameraFiles';
import { completeSave } from './saveFile';

const completeMovedSaves = async (account) => {
  for (const upload of await listUploadsInState(account.database, { state: 'saving' })) {
    const isMoved = (await account.services.files.getSizeBytes(upload.path)) !== null;
    if (isMoved) await completeSave(account, upload);
  }
};

const completeSavesFromCameraCache = async (account) => {
  const { database, services } = account;
  const uploads = await listUploadsInState(database, { state: 'saving' });
  if (uploads.length === 0) return;

  const cameraUploads = uploads.filter(({ payload }) => payload.source !== 'import');
  const urisByUploadId = matchCameraFiles(cameraUploads, await services.files.listCameraCache());
  for (const upload of uploads) {
    if (urisByUploadId.has(upload.id)) {
      await services.files.moveIntoDocuments(urisByUploadId.get(upload.id), upload.path);
      await completeSave(account, upload);
    } else {
      await deleteUpload(database, upload);
    }
  }
};

/** Finishes the saves that a crash interrupted. It deletes no file, only rows that never got one. */
export const recoverInterruptedSaves = async (account) => {
  await completeMovedSaves(account);
  await completeSavesFromCameraCache(account);
};
