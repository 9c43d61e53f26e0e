import { Directory, File, Paths } from 'expo-file-system';

import { DOWNLOADS_DIRECTORY } from '../../constants/storage';

// iOS copies the documents directory to the user's iCloud backup, and leaves the cache out. The
// system may empty the cache, so it holds only downloads.
const getRootDirectory = (path) =>
  path.startsWith(`${DOWNLOADS_DIRECTORY}/`) ? Paths.cache : Paths.document;

export const getFile = (path) => new File(getRootDirectory(path), path);

export const moveFile = (source, destination, options) => {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return source.move(destination, options);
};

export const deleteIfExists = (entry) => {
  if (entry.exists) entry.delete();
};

const listCameraCache = async () => {
  // expo-camera writes photos and videos to this directory on both platforms.
  const directory = new Directory(Paths.cache, 'Camera');
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .map(({ uri, size, lastModified }) => ({ uri, sizeBytes: size, modifiedAtMs: lastModified }));
};

export const files = {
  getUri: (path) => getFile(path).uri,
  moveFile: async (sourceUri, path) =>
    moveFile(new File(sourceUri), getFile(path), { overwrite: false }),
  getSizeBytes: async (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  computeMd5: async (path) => {
    const { md5 } = getFile(path);
    if (!md5) throw new Error(`Cannot read path "${path}"`);
    return md5;
  },
  listCameraCache,
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(getRootDirectory(path), path)),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
