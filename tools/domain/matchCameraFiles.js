// File systems round modification times down by as much as two seconds.
const FILE_TIME_TOLERANCE_MS = 2_000;

const getCameraFileKind = (file) => (/\.(mov|mp4)$/i.test(file.uri) ? 'video' : 'photo');

/**
 * Pairs the files left in the camera's cache with interrupted saves, given oldest first. A file
 * belongs to the latest save of its kind that began before the file was written.
 *
 * @returns {Map<string, string>} file URIs by save id
 */
export const matchCameraFiles = (saves, cameraFiles) => {
  const urisBySaveId = new Map();
  const newestFirst = [...cameraFiles].sort((a, b) => b.modifiedAtMs - a.modifiedAtMs);
  // The clock may have been set back between two saves.
  const savesByTime = [...saves].sort((a, b) => a.createdAtMs - b.createdAtMs);
  for (const file of newestFirst.filter(({ sizeBytes }) => sizeBytes > 0)) {
    const save = savesByTime.findLast(
      ({ id, kind, createdAtMs }) =>
        !urisBySaveId.has(id) &&
        kind === getCameraFileKind(file) &&
        createdAtMs <= file.modifiedAtMs + FILE_TIME_TOLERANCE_MS,
    );
    if (save) urisBySaveId.set(save.id, file.uri);
  }
  return urisBySaveId;
};
