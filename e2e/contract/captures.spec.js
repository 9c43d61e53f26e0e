import { createHash } from 'node:crypto';

import { createCapture, uploadCapture } from '../../dev/apiClient/captures';
import { buildUploadOptions } from '../../dev/apiClient/createApiClient';
import { readScene } from '../../dev/scenes/sceneFiles';
import { test as contractTest, expect, readError } from '../support/contractFixtures';

const CHUNK_SIZE_BYTES = 4096;

const test = contractTest.extend({
  pendingUpload: async ({ team: { member }, project }, provide) => {
    const content = readScene('kitchen');
    const { id } = await createCapture(member, {
      projectId: project.id,
      sizeBytes: content.length,
    });
    await provide({ api: member.api, id, path: `/captures/${id}/file`, content });
  },
});

const sendChunk = ({ api, path, content }, start, end = content.length) => {
  const headers = { 'Content-Range': `bytes ${start}-${end - 1}/${content.length}` };
  return api.sendRequest('PUT', path, buildUploadOptions(content.subarray(start, end), headers));
};

test('a capture keeps the UTC offset of takenAt', async ({ team: { member }, project }) => {
  const takenAt = '2026-03-04T09:12:00-07:00';

  const capture = await createCapture(member, { projectId: project.id, takenAt });

  expect(capture.takenAt).toBe(takenAt);
});

test('a whole file is acknowledged with its size and hash', async ({ pendingUpload }) => {
  const { api, id, path, content } = pendingUpload;

  const acknowledgement = await api.uploadFile(path, content);

  expect(acknowledgement).toMatchObject({
    id,
    uploadState: 'uploaded',
    receivedBytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
  });
});

test('a file sent in chunks, one of them twice, downloads unchanged', async ({ pendingUpload }) => {
  const { api, path, content } = pendingUpload;

  await sendChunk(pendingUpload, 0, CHUNK_SIZE_BYTES);
  await sendChunk(pendingUpload, 0, CHUNK_SIZE_BYTES);
  await sendChunk(pendingUpload, CHUNK_SIZE_BYTES);

  expect(content.equals(await api.downloadFile(path))).toBe(true);
});

test('a chunk that leaves a gap answers range_mismatch', async ({ pendingUpload }) => {
  const response = await sendChunk(pendingUpload, CHUNK_SIZE_BYTES);

  expect(await readError(response)).toMatchObject({
    status: 409,
    code: 'range_mismatch',
    receivedBytes: 0,
  });
});

test('a wrong checksum answers checksum_mismatch', async ({ pendingUpload }) => {
  const { api, path, content } = pendingUpload;
  const options = buildUploadOptions(content, { 'X-Content-MD5': '0'.repeat(32) });

  const response = await api.sendRequest('PUT', path, options);

  expect(await readError(response)).toMatchObject({ status: 422, code: 'checksum_mismatch' });
});

test('a capture for a deleted project is refused', async ({ team: { admin }, project }) => {
  await admin.api.delete(`/projects/${project.id}`);

  await expect(createCapture(admin, { projectId: project.id })).rejects.toThrow('project_deleted');
});

test('a restored capture counts in its project again', async ({ pendingUpload, project }) => {
  const { api, id, path, content } = pendingUpload;
  await api.uploadFile(path, content);
  await api.delete(`/captures/${id}`);

  await api.post(`/captures/${id}/restore`);

  expect(await api.get(`/projects/${project.id}`)).toMatchObject({ captureCount: 1 });
});

test('a thumbnail URL may carry a cache key', async ({ team: { member }, project }) => {
  const { id, renditionKey } = await uploadCapture(member, { projectId: project.id });

  const path = `/captures/${id}/file?variant=thumbnail&renditionKey=${renditionKey}`;
  const response = await member.api.sendRequest('GET', path);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});
