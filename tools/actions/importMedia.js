import { listCapturesOfSize } from '../database/captures';
import { getCurrentTime } from '../domain/captureTime';
import { getExifLocation, getExifTime } from '../domain/exif';
import { getImportExtension, getRefusalReason, summarizeImport } from '../domain/importRules';
import { saveCapture } from './saveCapture';

// Hashing blocks the JavaScript thread, so only files of equal size are compared.
const isDuplicateFile = async ({ database, services, teamId }, { projectId, path, sizeBytes }) => {
  const { computeMd5 } = services.files;
  const captures = await listCapturesOfSize(database, { teamId, projectId, sizeBytes });
  if (captures.length === 0) return false;

  const md5 = await computeMd5(path);
  for (const capture of captures) {
    if (md5 === (capture.md5 || (await computeMd5(capture.originalPath)))) return true;
  }
  return false;
};

const importStagedFile = async (session, { projectId, file, path }) => {
  const { clock, files } = session.services;
  const sizeBytes = await files.getSizeBytes(path);
  const skipReason = getRefusalReason({ ...file, sizeBytes });
  if (skipReason) return { skipReason };
  if (await isDuplicateFile(session, { projectId, path, sizeBytes })) {
    return { skipReason: 'duplicate' };
  }

  const { kind, exif, width, height, durationS } = file;
  // The picker reports no time or location for a video. The server reads them from the upload.
  const exifTime = getExifTime(exif, clock);
  const captureId = await saveCapture(session, {
    projectId,
    kind,
    source: 'import',
    extension: getImportExtension(file),
    takenAt: exifTime ?? getCurrentTime(clock),
    ...getExifLocation(exif),
    createFile: async () => ({ uri: files.getUri(path), width, height, durationS }),
  });
  return { captureId, isUndated: kind === 'photo' && !exifTime };
};

const importFile = async (session, { projectId, file }) => {
  // Without a kind, uri is the library's own file and not a copy, so it must not be moved.
  if (!file.kind) return { skipReason: 'unsupported' };

  const { createId, files } = session.services;
  const path = `${session.downloadsDirectory}/${createId()}`;
  try {
    await files.moveFile(file.uri, path);
    return await importStagedFile(session, { projectId, file, path });
  } catch {
    return { skipReason: 'failed' };
  } finally {
    await files.deleteFile(path);
  }
};

/**
 * Saves pickedFiles, from pickers.pickMedia, as captures with no network, and returns their
 * summary. A file that is skipped or fails does not stop the others.
 */
export const importMedia = async (session, { projectId, pickedFiles, onProgress }) => {
  const releaseWakeLock = session.services.keepAwake.keepScreenAwake(`import-${projectId}`);
  const results = [];
  try {
    for (const file of pickedFiles) {
      onProgress?.({ finishedCount: results.length, totalCount: pickedFiles.length });
      results.push({ name: file.name, ...(await importFile(session, { projectId, file })) });
    }
  } finally {
    releaseWakeLock();
  }
  return summarizeImport(results);
};
