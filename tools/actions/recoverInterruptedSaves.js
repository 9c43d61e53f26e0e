import { deleteUpload, listUploadsInState } from '../database/uploads';
import { matchCameraFiles } from '../domain/matchCameraFiles';
import { completeSave } from './saveFile';

const EXCLUDED_FILE_NAMES_KEY = 'excludedCameraFileNames';

// iOS changes the directory in a URI with each app update.
const getFileName = ({ uri }) => uri.split('/').pop();

/** Call at sign-in: accounts share the camera's cache, so what it holds now may be another's. */
export const excludeCachedCameraFiles = async ({ files, settingsStorage }) => {
  const fileNames = (await files.listCameraCache()).map(getFileName);
  await settingsStorage.setItem(EXCLUDED_FILE_NAMES_KEY, JSON.stringify(fileNames));
};

const listOwnCameraFiles = async ({ files, settingsStorage }) => {
  const excludedNames = JSON.parse(await settingsStorage.getItem(EXCLUDED_FILE_NAMES_KEY)) ?? [];
  const cameraFiles = await files.listCameraCache();
  return cameraFiles.filter((file) => !excludedNames.includes(getFileName(file)));
};

const hasFile = async ({ files }, { path }) => (await files.getSizeBytes(path)) !== null;

const moveCameraFiles = async (services, uploads) => {
  const unmovedUploads = [];
  for (const upload of uploads.filter(({ payload }) => payload.source !== 'import')) {
    if (!(await hasFile(services, upload))) unmovedUploads.push(upload);
  }
  const urisByUploadId = matchCameraFiles(unmovedUploads, await listOwnCameraFiles(services));
  for (const { id, path } of unmovedUploads) {
    if (urisByUploadId.has(id)) await services.files.moveFile(urisByUploadId.get(id), path);
  }
};

/** Finishes the saves that a crash interrupted. It deletes no file, only rows that never got one. */
export const recoverInterruptedSaves = async (account) => {
  const { database, services } = account;
  const uploads = await listUploadsInState(database, { state: 'saving' });
  if (uploads.length === 0) return;

  // The moves come first, because they also succeed on a full disk, when the system empties caches.
  await moveCameraFiles(services, uploads);
  for (const upload of uploads) {
    if (await hasFile(services, upload)) await completeSave(account, upload);
    else await deleteUpload(database, upload);
  }
};
