import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createId } from './createId';
import { deleteIfExists, getFile, moveFile } from './files';

const getTransferDirectory = () => new Directory(Paths.cache, 'Transfers');

const runWithTemporaryFile = async (operation) => {
  const directory = getTransferDirectory();
  directory.create({ idempotent: true });
  const name = createId();
  try {
    return await operation(new File(directory, name));
  } finally {
    // `move` repoints its File at the destination, so the clean-up needs an object of its own.
    deleteIfExists(new File(directory, name));
  }
};

// `File.slice` would load the whole file into memory.
const copyRange = (source, destination, { start, length }) => {
  const handle = source.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    destination.create();
    destination.write(handle.readBytes(length));
  } finally {
    handle.close();
  }
};

// Both platforms derive Content-Length from the file.
const uploadFile = async (file, { url, headers, signal, onProgress, isCellularAllowed }) => {
  const { status, body } = await file.upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream', ...headers, 'X-Content-MD5': file.md5 },
    // An iOS background session moves to cellular while the suspended app cannot abort it.
    sessionType: isCellularAllowed ? 'background' : 'foreground',
    signal,
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
  });
  return { status, body };
};

// The native modules report an HTTP status only inside the message.
const addHttpStatus = (error) => {
  const match = /response has status:? (\d{3})/.exec(error.message);
  return match ? Object.assign(error, { status: Number(match[1]) }) : error;
};

/** Removes the chunks and partial downloads that a terminated process left behind. */
export const deleteTransferFiles = () => deleteIfExists(getTransferDirectory());

export const fileTransfers = {
  uploadRange: async ({ path, start, length, ...request }) => {
    const file = getFile(path);
    if (start === 0 && length === file.size) return uploadFile(file, request);
    return runWithTemporaryFile((chunkFile) => {
      copyRange(file, chunkFile, { start, length });
      return uploadFile(chunkFile, request);
    });
  },

  downloadFile: ({ url, headers, path, signal, onProgress }) =>
    runWithTemporaryFile(async (temporaryFile) => {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(bytesWritten, totalBytes < 0 ? null : totalBytes),
      }).catch((error) => {
        throw addHttpStatus(error);
      });
      await moveFile(temporaryFile, getFile(path), { overwrite: true });
    }),
};
