import { ApiError } from '../api/errors';
import { downloadFile } from '../api/files';

// A download must leave the camera room for new captures.
const RESERVED_FREE_BYTES = 200_000_000;

const checkFreeSpace = async (files, sizeBytes) => {
  const freeBytes = await files.getFreeBytes();
  if (sizeBytes + RESERVED_FREE_BYTES > freeBytes) {
    const message = `sizeBytes ${sizeBytes} leaves too little of freeBytes ${freeBytes}`;
    throw new ApiError({ code: 'not_enough_space', message });
  }
};

/** Downloads `route` as `file`, {id, fileName, sizeBytes}, unless it is cached. Returns its URI. */
export const downloadServerFile = async (session, { file, route, signal, onProgress }) => {
  const { files, keepAwake } = session.services;
  // The recipient sees the last path segment, so the file's id goes in the directory name.
  const path = `${session.downloadsDirectory}/${file.id}/${file.fileName}`;

  if ((await files.getSizeBytes(path)) !== file.sizeBytes) {
    await checkFreeSpace(files, file.sizeBytes);
    const releaseWakeLock = keepAwake.keepScreenAwake(file.id);
    await downloadFile(session, { route, path, signal, onProgress }).finally(releaseWakeLock);
  }
  return files.getUri(path);
};
