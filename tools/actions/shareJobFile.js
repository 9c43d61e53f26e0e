import { ApiError } from '../api/errors';
import { downloadFile } from '../api/files';
import { getDownloadsDirectory } from '../sync/removeTeamData';

// A download must leave the camera room for new captures.
const RESERVED_FREE_BYTES = 200_000_000;

const checkFreeSpace = async (files, sizeBytes) => {
  const freeBytes = await files.getFreeBytes();
  if (sizeBytes + RESERVED_FREE_BYTES > freeBytes) {
    const message = `sizeBytes ${sizeBytes} leaves too little of freeBytes ${freeBytes}`;
    throw new ApiError({ code: 'not_enough_space', message });
  }
};

/** Downloads the file of a ready report or export, once, and opens the share sheet with it. */
export const shareJobFile = async (session, { job, route, mimeType, signal, onProgress }) => {
  const { files, keepAwake, sharing } = session.services;
  // The recipient sees the last path segment, so the job's id goes in the directory name.
  const path = `${getDownloadsDirectory(session)}/${job.id}/${job.fileName}`;

  if ((await files.getSizeBytes(path)) !== job.sizeBytes) {
    await checkFreeSpace(files, job.sizeBytes);
    const releaseWakeLock = keepAwake.keepScreenAwake(job.id);
    await downloadFile(session, { route, path, signal, onProgress }).finally(releaseWakeLock);
  }
  await sharing.shareFile(files.getUri(path), { mimeType });
};
