import { Directory, File, Paths } from 'expo-file-system';

export const getDocumentFile = (path) => new File(Paths.document, path);

export const moveFile = (source, destination, options) => {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return source.move(destination, options);
};

export const deleteIfExists = (entry) => {
  if (entry.exists) entry.delete();
};

const listDirectory = (directory) =>
  (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .map(({ uri, name, size, lastModified }) => ({
      uri,
      name,
      sizeBytes: size,
      modifiedAtMs: lastModified,
    }));

export const files = {
  getUri: (path) => getDocumentFile(path).uri,
  moveIntoDocuments: async (sourceUri, path) =>
    moveFile(new File(sourceUri), getDocumentFile(path), { overwrite: false }),
  getSizeBytes: async (path) => {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },
  computeMd5: async (path) => {
    const { md5 } = getDocumentFile(path);
    if (!md5) throw new Error(`Cannot read path "${path}"`);
    return md5;
  },
  listFiles: async (directoryPath) => listDirectory(new Directory(Paths.document, directoryPath)),
  // expo-camera writes photos and videos to this directory on both platforms.
  listCameraCache: async () => listDirectory(new Directory(Paths.cache, 'Camera')),
  deleteFile: async (path) => deleteIfExists(getDocumentFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
