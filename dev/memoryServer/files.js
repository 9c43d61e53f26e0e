import { createHash } from 'node:crypto';

import { HttpError } from './responses';

const computeHash = (algorithm, content) => createHash(algorithm).update(content).digest('hex');

/** Appends the request's bytes to the file of a record, and returns the acknowledgement. */
export const receiveFile = ({ state, team, headers, body }, { id, sizeBytes }) => {
  const storedContent = team.files.get(id) ?? Buffer.alloc(0);
  const [start, , totalBytes] = headers['content-range']?.match(/\d+/g).map(Number) ?? [0];
  if (headers['x-content-md5'] !== computeHash('md5', body)) {
    throw new HttpError(422, 'checksum_mismatch', 'X-Content-MD5 does not match the body');
  }
  if (start > storedContent.length) {
    throw new HttpError(409, 'range_mismatch', `Content-Range start ${start} leaves a gap`, {
      receivedBytes: storedContent.length,
    });
  }

  const content = Buffer.concat([storedContent, body.subarray(storedContent.length - start)]);
  team.files.set(id, content);
  if (content.length < (sizeBytes ?? totalBytes ?? body.length)) {
    return { id, uploadState: 'uploading', receivedBytes: content.length };
  }
  return {
    id,
    uploadState: 'uploaded',
    receivedBytes: content.length,
    sha256: computeHash('sha256', content),
    md5: computeHash('md5', content),
    epoch: state.epoch,
  };
};

export const buildFileResponse = (team, id, contentType) => {
  if (!team.files.has(id)) {
    throw new HttpError(404, 'not_found', `No file is stored for ${id}`);
  }
  return new Response(team.files.get(id), { headers: { 'Content-Type': contentType } });
};
