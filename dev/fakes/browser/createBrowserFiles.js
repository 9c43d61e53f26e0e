import { md5 } from 'hash-wasm';

import {
  deleteBlob,
  fetchBlob,
  findBlob,
  getCacheUri,
  getDocumentUri,
  listBlobs,
  writeBlob,
} from './fileStore';

const readBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

export const createBrowserFiles = ({ deviceState, transport }) => ({
  getUri: getDocumentUri,

  moveFile: async (sourceUri, path) => {
    if (await findBlob(getDocumentUri(path))) {
      throw new Error(`Destination "${path}" already exists`);
    }
    await writeBlob(getDocumentUri(path), await fetchBlob(sourceUri));
    await deleteBlob(sourceUri);
  },

  getSizeBytes: async (path) => (await findBlob(getDocumentUri(path)))?.size ?? null,

  computeMd5: async (path) => md5(await readBytes(await fetchBlob(getDocumentUri(path)))),

  listCameraCache: () => listBlobs(getCacheUri('Camera')),

  deleteFile: (path) => deleteBlob(getDocumentUri(path)),

  deleteDirectory: async (path) => {
    const files = await listBlobs(getDocumentUri(path));
    await Promise.all(files.map(({ uri }) => deleteBlob(uri)));
  },

  getFreeBytes: async () => deviceState.getState().freeBytes,

  uploadRange: async ({ path, start, length, ...request }) => {
    const blob = await fetchBlob(getDocumentUri(path));
    const body = await readBytes(blob.slice(start, start + length));
    return transport.uploadBytes({ ...request, body, md5: await md5(body) });
  },

  downloadFile: async ({ path, onProgress, ...request }) => {
    const blob = await (await transport.startDownload(request)).blob();
    onProgress?.(blob.size, blob.size);
    await writeBlob(getDocumentUri(path), blob);
  },
});
