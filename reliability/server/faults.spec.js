import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import WebSocket from 'ws';

import { requestCode } from '../../dev/apiClient/accounts';
import { createProject } from '../../dev/apiClient/projects';
import { startSmtpServer } from '../../dev/smtp/startSmtpServer';
import { waitUntil } from '../../dev/stack/waitUntil';
import { createEmail } from '../../e2e/support/accounts';
import { readPdfPages, unpackZip } from '../../e2e/support/documents';
import { defineStackFixture, expect, test as base } from '../support/fixtures';
import { computeSha256 } from '../support/media';
import { isRunning, listChildPids } from '../support/processes';
import { startDeployment } from './startDeployment';

const REPEAT_COUNT = 3;
const OUTAGE_MS = 10_000;
const ABORTED_REQUEST_COUNT = 200;
const RECOVERY_TIMEOUT_MS = 540_000;
const FINAL_STATES = ['ready', 'done', 'failed'];

const test = base.extend({ deployment: defineStackFixture(startDeployment) });

// The faults hit one deployment in turn, and the last tests check what all of them left.
test.describe.configure({ mode: 'serial' });

const expectUploadsToContinue = async ({ acknowledgedIds }) => {
  const expectedCount = acknowledgedIds.size + 8;
  await expect
    .poll(() => acknowledgedIds.size, { timeout: 120_000 })
    .toBeGreaterThanOrEqual(expectedCount);
};

const waitForRunningExport = ({ countRows }) =>
  waitUntil('an export has just renewed its 3-minute lease', () =>
    countRows("exports_exportjob WHERE state = 'running' AND available_at > now() + '179 s'"),
  );

const openSocket = async ({ server, accessToken, teamId }) => {
  const socket = new WebSocket(`${server.apiUrl}/socket`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken, teamId }));
  await once(socket, 'message');
  return socket;
};

const fetchJobState = async ({ api }, jobPath) => {
  const job = await api.get(jobPath);
  return job.state ?? job.transcribeState;
};

async function* downloadReadyFiles({ load, team }, route) {
  for (const jobPath of load.jobPaths.filter((path) => path.startsWith(route))) {
    if ((await fetchJobState(team.admin, jobPath)) === 'ready') {
      yield team.admin.api.downloadFile(`${jobPath}/file`);
    }
  }
}

test('uploads continue after the API is killed', async ({ deployment }) => {
  for (let index = 0; index < REPEAT_COUNT; index += 1) {
    await waitUntil('a file is half sent', () =>
      deployment.countRows("captures_capture WHERE upload_state = 'uploading'"),
    );
    await deployment.killAndRestart('api');
    await expectUploadsToContinue(deployment.load);
  }
});

test("uploads continue after the workers' pool processes are killed", async ({ deployment }) => {
  const { slowWorker, defaultWorker } = deployment.processes;
  await waitForRunningExport(deployment);

  [slowWorker, defaultWorker].flatMap(listChildPids).forEach((pid) => process.kill(pid, 'SIGKILL'));

  await expectUploadsToContinue(deployment.load);
});

test('uploads continue after the workers and beat are killed', async ({ deployment }) => {
  await waitForRunningExport(deployment);

  await Promise.all(['slowWorker', 'defaultWorker', 'beat'].map(deployment.killAndRestart));

  await expectUploadsToContinue(deployment.load);
});

test('uploads continue after PostgreSQL crashes', async ({ deployment }) => {
  await waitForRunningExport(deployment);

  await deployment.postgres.stop('SIGQUIT');
  await sleep(OUTAGE_MS);
  await deployment.postgres.start();

  await expectUploadsToContinue(deployment.load);
});

test('uploads continue after the disks were full', async ({ deployment }) => {
  await deployment.limitFileSize(4096);
  await sleep(OUTAGE_MS);
  await deployment.limitFileSize('unlimited');

  await expectUploadsToContinue(deployment.load);
});

test('uploads continue after the storage was broken', async ({ deployment }) => {
  deployment.breakStorage();
  await sleep(OUTAGE_MS);
  deployment.repairStorage();

  await expectUploadsToContinue(deployment.load);
});

test('uploads continue after Redis is emptied', async ({ deployment }) => {
  for (let index = 0; index < REPEAT_COUNT; index += 1) {
    await deployment.redis.flushAll();
    await expectUploadsToContinue(deployment.load);
  }
});

test('uploads continue while Redis is down', async ({ deployment }) => {
  await waitForRunningExport(deployment);
  await deployment.redis.stop('SIGKILL');
  await sleep(OUTAGE_MS);

  await expectUploadsToContinue(deployment.load);

  await deployment.redis.start();
});

test('no process has exited for the loss of Redis', ({ deployment: { processes } }) => {
  expect(Object.keys(processes).filter((name) => !isRunning(processes[name]))).toEqual([]);
});

test('an open socket gets signals again after Redis restarts', async ({ deployment }) => {
  const socket = await openSocket(deployment.team.viewer);
  await deployment.redis.stop('SIGKILL');
  await sleep(OUTAGE_MS);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));

  await deployment.redis.start();

  await expect.poll(() => messages, { timeout: 60_000 }).toContainEqual({ type: 'changed' });
  socket.close();
});

test('a sign-in code is refused while SMTP is down, and sent afterwards', async ({ deployment }) => {
  const { server, smtpServer, settings, load } = deployment;
  const email = createEmail();
  await new Promise((resolve) => smtpServer.close(resolve));

  await expect(requestCode(server, email)).rejects.toThrow('answered 503');
  await expectUploadsToContinue(load);

  const restartedServer = await startSmtpServer({ port: settings.ports.smtp, inbox: server.inbox });
  expect(await requestCode(server, email)).toMatch(/^\d{6}$/);
  restartedServer.close();
});

test('aborted requests leak no database connection', async ({ deployment }) => {
  const { server, accessToken, teamId } = deployment.team.viewer;
  const headers = { Authorization: `Bearer ${accessToken}`, 'X-Team-Id': teamId };

  for (let index = 0; index < ABORTED_REQUEST_COUNT; index += 1) {
    const signal = AbortSignal.timeout(5 + (index % 40));
    await Promise.allSettled([fetch(`${server.apiUrl}/library?limit=200`, { headers, signal })]);
  }

  expect(await createProject(deployment.team.admin)).toHaveProperty('id');
});

test('every job ends by itself', async ({ deployment: { load, team, countRows } }) => {
  const startMs = Date.now();
  await load.stop();

  const outcomeCounts = {};
  for (const jobPath of load.jobPaths) {
    await expect(async () => {
      expect(FINAL_STATES).toContain(await fetchJobState(team.admin, jobPath));
    }).toPass({ timeout: RECOVERY_TIMEOUT_MS });
    const { failureReason } = await team.admin.api.get(jobPath);
    const outcome = `${jobPath.split('/')[1]} ${failureReason || 'ready'}`;
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  await expect
    .poll(() => countRows('captures_renditionjob'), { timeout: RECOVERY_TIMEOUT_MS })
    .toBe(0);

  const rerunExportCount = await countRows('exports_exportjob WHERE attempt_count > 1');
  console.log({ outcomeCounts, rerunExportCount, recoveryS: (Date.now() - startMs) / 1000 });
});

test('every photo that was taken downloads intact', async ({ deployment: { load, team } }) => {
  console.log({ photoCount: load.sha256sByCaptureId.size });

  for (const [captureId, expectedSha256] of load.sha256sByCaptureId) {
    const content = await team.admin.api.downloadFile(`/captures/${captureId}/file`);
    expect(computeSha256(content)).toBe(expectedSha256);
  }
});

test('every ready export holds each original', async ({ deployment }) => {
  const expectedSha256s = deployment.load.sourceCaptures.map(({ sha256 }) => sha256);

  for await (const zip of downloadReadyFiles(deployment, '/exports')) {
    const sha256s = [...unpackZip(zip).values()].map(computeSha256);
    expect(sha256s).toEqual(expect.arrayContaining(expectedSha256s));
  }
});

test('every ready report holds each photo', async ({ deployment }) => {
  for await (const pdf of downloadReadyFiles(deployment, '/reports')) {
    const pagesAfterCover = (await readPdfPages(pdf)).slice(1);
    const photoCount = pagesAfterCover.reduce((total, page) => total + page.photoCount, 0);
    expect(photoCount).toBe(deployment.load.sourceCaptures.length);
  }
});

test('check_files finds no missing or corrupt file', async ({ deployment }) => {
  const { stdout } = await deployment.runPython(['manage.py', 'check_files']);

  expect(stdout).toContain('No missing, corrupt or orphaned files.');
});

test('phones got 503 during the faults, and never 500', ({ deployment: { load } }) => {
  console.log(load.statusCounts);

  expect(Object.keys(load.statusCounts).filter((status) => status >= 500)).toEqual(['503']);
});
