import fs from 'node:fs';
import path from 'node:path';

import { createCapture, uploadCapture } from '../../dev/apiClient/captures';
import { buildUploadOptions } from '../../dev/apiClient/createApiClient';
import { createExport } from '../../dev/apiClient/fileJobs';
import { createProject } from '../../dev/apiClient/projects';
import { createTestTeam } from '../../e2e/support/accounts';
import { createPrivateStack } from '../support/createPrivateStack';
import { defineStackFixture, expect, test as base } from '../support/fixtures';
import { createJpeg } from '../support/media';

/** Leaves a trashed capture, an export and half an upload, all 31 days old, and one live capture. */
const createExpiredData = async ({ server, runSql }) => {
  const { admin } = await createTestTeam(server);
  const { id: projectId } = await createProject(admin);
  const uploadPhoto = async () => uploadCapture(admin, { projectId, content: await createJpeg() });
  const [trashedCapture] = await Promise.all([uploadPhoto(), uploadPhoto()]);
  await createExport(admin, { projectId });
  await admin.api.delete(`/captures/${trashedCapture.id}`);
  const { id } = await createCapture(admin, { projectId, sizeBytes: 200 });
  const firstHalf = buildUploadOptions(Buffer.alloc(100), { 'Content-Range': 'bytes 0-99/200' });
  await admin.api.sendRequest('PUT', `/captures/${id}/file`, firstHalf);
  await runSql(`
    UPDATE captures_capture SET deleted_at = deleted_at - interval '31 days';
    UPDATE exports_exportjob SET expires_at = expires_at - interval '31 days';
    UPDATE mediafiles_uploadpart SET created_at = created_at - interval '31 days'`);
};

/** A key is teams/<team id>/<kind>/…, and this lists each stored file's kind. */
const listFileKinds = ({ settings: { environment } }) =>
  fs
    .readdirSync(environment.MEDIA_ROOT, { recursive: true })
    .map((key) => key.split(path.sep))
    .filter((segments) => segments.length === 5)
    .map((segments) => segments[2])
    .sort();

const test = base.extend({
  stack: defineStackFixture(() => createPrivateStack({ name: 'beat' })),
});

test('beat runs every periodic task, and the expired files go', async ({ stack }) => {
  stack.startWorker({ queues: 'default,slow', nodeName: 'all', args: ['--task-events'] });
  await stack.startApi();
  await createExpiredData(stack);
  expect(listFileKinds(stack)).toEqual(expect.arrayContaining(['exports', 'parts']));

  const { stdout } = await stack.runPython(
    [path.join(__dirname, 'run_periodic_tasks.py'), stack.schedulePath],
    { PYTHONPATH: '.' },
  );

  const outcomes = JSON.parse(stdout);
  console.log(outcomes);
  expect(new Set(Object.values(outcomes))).toEqual(new Set(['SUCCESS']));
  await expect
    .poll(() => listFileKinds(stack), { timeout: 60_000 })
    .toEqual(['originals', 'renditions', 'renditions', 'renditions']);
});
