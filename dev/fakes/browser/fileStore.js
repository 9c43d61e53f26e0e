// Files live in Cache Storage under these URIs; public/deviceWorker.js serves them.
const ROOT_URI = `${window.location.origin}/device-files`;

const openCache = () => caches.open('device-files');

export const getDocumentUri = (path) =>
  `${ROOT_URI}/documents/${path.split('/').map(encodeURIComponent).join('/')}`;

export const getCacheUri = (path) => `${ROOT_URI}/cache/${path}`;

export const findBlob = async (uri) => (await (await openCache()).match(uri))?.blob();

export const fetchBlob = async (uri) => {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Reading ${uri} failed with status ${response.status}`);
  return response.blob();
};

export const writeBlob = async (uri, blob) => {
  const headers = { 'X-Size-Bytes': blob.size, 'X-Modified-At-Ms': Date.now() };
  await (await openCache()).put(uri, new Response(blob, { headers }));
};

export const writeCacheBlob = async (directoryName, extension, blob) => {
  const uri = getCacheUri(`${directoryName}/${crypto.randomUUID()}.${extension}`);
  await writeBlob(uri, blob);
  return uri;
};

export const deleteBlob = async (uri) => {
  await (await openCache()).delete(uri);
};

/** Lists the files under `directoryUri` at any depth. */
export const listBlobs = async (directoryUri) => {
  const cache = await openCache();
  const requests = (await cache.keys()).filter(({ url }) => url.startsWith(`${directoryUri}/`));
  const files = [];
  for (const { url } of requests) {
    const response = await cache.match(url);
    if (response) {
      files.push({
        uri: url,
        sizeBytes: Number(response.headers.get('X-Size-Bytes')),
        modifiedAtMs: Number(response.headers.get('X-Modified-At-Ms')),
      });
    }
  }
  return files;
};
