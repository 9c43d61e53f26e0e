import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { createCapture } from '../../dev/apiClient/captures';
import { buildUploadOptions } from '../../dev/apiClient/createApiClient';

const DEFAULT_CHUNK_SIZE_BYTES = 8 * 1024 * 1024;

async function* throttleBytes(content, bytesPerSecond = content.length) {
  for (let offset = 0; offset < content.length; offset += bytesPerSecond) {
    if (offset > 0) await sleep(1000);
    yield content.subarray(offset, offset + bytesPerSecond);
  }
}

const sendChunk = async (account, { path, chunk, range, bytesPerSecond }) => {
  const { headers } = buildUploadOptions(chunk, {
    Authorization: `Bearer ${account.accessToken}`,
    'X-Team-Id': account.teamId,
    'Content-Length': chunk.length,
    'Content-Range': range,
  });
  const request = http.request(account.server.apiUrl + path, {
    method: 'PUT',
    headers,
    agent: false,
  });
  Readable.from(throttleBytes(chunk, bytesPerSecond)).pipe(request);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
};

/** Creates a capture, sends `content` with no retry, and resolves with each chunk's response. */
export const uploadInChunks = async (
  account,
  { content, chunkSizeBytes = DEFAULT_CHUNK_SIZE_BYTES, bytesPerSecond, ...fields },
) => {
  const { id } = await createCapture(account, { sizeBytes: content.length, ...fields });
  const path = `/captures/${id}/file`;
  const responses = [];
  for (let start = 0; start < content.length; start += chunkSizeBytes) {
    const chunk = content.subarray(start, start + chunkSizeBytes);
    const range = `bytes ${start}-${start + chunk.length - 1}/${content.length}`;
    responses.push(await sendChunk(account, { path, chunk, range, bytesPerSecond }));
  }
  return { id, path, responses };
};
