import { createHash, randomUUID } from 'node:crypto';
import { closeSync, createReadStream, existsSync, openSync, readSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const listDirectory = async (directory) => {
  if (!existsSync(directory)) return [];
  const files = [];
  for (const name of await readdir(directory)) {
    const { size, mtimeMs } = await stat(join(directory, name));
    const uri = pathToFileURL(join(directory, name)).href;
    files.push({ uri, sizeBytes: size, modifiedAtMs: Math.round(mtimeMs) });
  }
  return files;
};

// Synchronous, like the phone's file handle.
const readRange = (absolutePath, start, length) => {
  const descriptor = openSync(absolutePath);
  try {
    const buffer = Buffer.allocUnsafe(length);
    return buffer.subarray(0, readSync(descriptor, buffer, 0, length, start));
  } finally {
    closeSync(descriptor);
  }
};

const moveFile = async (sourcePath, destinationPath) => {
  await mkdir(dirname(destinationPath), { recursive: true });
  await rename(sourcePath, destinationPath);
};

export const createNodeFiles = ({ documentsDirectory, cacheDirectory, transport }) => {
  const resolvePath = (path) => join(documentsDirectory, path);

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,

    moveFile: async (sourceUri, path) => {
      if (existsSync(resolvePath(path))) throw new Error(`Destination "${path}" already exists`);
      await moveFile(fileURLToPath(sourceUri), resolvePath(path));
    },

    getSizeBytes: async (path) =>
      existsSync(resolvePath(path)) ? (await stat(resolvePath(path))).size : null,

    computeMd5: async (path) => {
      const hash = createHash('md5');
      for await (const chunk of createReadStream(resolvePath(path))) hash.update(chunk);
      return hash.digest('hex');
    },

    listCameraCache: () => listDirectory(join(cacheDirectory, 'Camera')),

    deleteFile: (path) => rm(resolvePath(path), { force: true }),

    deleteDirectory: (path) => rm(resolvePath(path), { force: true, recursive: true }),

    uploadRange: async ({ path, start, length, ...request }) => {
      const body = readRange(resolvePath(path), start, length);
      const md5 = createHash('md5').update(body).digest('hex');
      return transport.uploadBytes({ ...request, body, md5 });
    },

    downloadFile: async ({ path, onProgress, ...request }) => {
      const response = await transport.startDownload(request);
      const temporaryPath = join(cacheDirectory, randomUUID());
      try {
        await writeFile(temporaryPath, response.body ?? '');
        const { size } = await stat(temporaryPath);
        onProgress?.(size, size);
        await moveFile(temporaryPath, resolvePath(path));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
  };
};
