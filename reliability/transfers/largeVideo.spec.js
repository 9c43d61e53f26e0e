import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import fs from 'node:fs';

import { createProject } from '../../dev/apiClient/projects';
import { getUpload } from '../../tools/database/uploads';
import { expect, test } from '../support/fixtures';
import { generateVideoBlocks } from '../support/media';
import { readMemoryUsage, stopProcess } from '../support/processes';
import { startCuttingProxy } from './startCuttingProxy';

const MB = 1_000_000;
const VIDEO_SIZE_BYTES = 500 * MB;
const KILL_OFFSETS_BYTES = [170.5 * MB, 350.5 * MB];

const computeStreamSha256 = async (stream) => {
  const hash = createHash('sha256');
  for await (const block of stream) hash.update(block);
  return hash.digest('hex');
};

const recordVideoOffline = async (phone, projectId) => {
  phone.controls.setConnectionType('none');
  const content = generateVideoBlocks(VIDEO_SIZE_BYTES);
  const id = await phone.takePhoto({ projectId, kind: 'video', content });
  const { path } = await phone.runQuery(getUpload, { id });
  const uri = phone.session.services.files.getUri(path);
  phone.controls.terminateApp();
  return { id, sha256: await computeStreamSha256(fs.createReadStream(new URL(uri))) };
};

/** Runs the app until its queue is empty or killEvents emits, and returns the memory it added. */
const runAppProcess = async (options, killEvents) => {
  const child = fork(require.resolve('./appProcess'), [JSON.stringify(options)], {
    execArgv: ['--require', 'tsx/cjs'],
  });
  try {
    await once(child, 'message');
    const { residentBytes } = readMemoryUsage(child);
    child.send('joinWifi');
    await Promise.race([once(child, 'message'), once(killEvents, 'kill')]);
    return readMemoryUsage(child).peakBytes - residentBytes;
  } finally {
    await stopProcess(child, 'SIGKILL');
  }
};

test('a 500 MB video survives a cut every 20 MB and two kills of the app', async ({
  stack,
  team,
  startPhone,
}, testInfo) => {
  const directory = testInfo.outputPath('phone');
  // A new process has no memory peak from an earlier test.
  await stack.stopProcesses();
  const api = await stack.startApi();
  const project = await createProject(team.admin);
  const phone = await startPhone({ account: team.member, directory });
  const video = await recordVideoOffline(phone, project.id);
  const killEvents = new EventEmitter();
  const killOffsets = [...KILL_OFFSETS_BYTES];
  const { apiUrl, counters } = await startCuttingProxy({
    targetPort: stack.settings.ports.api,
    cutIntervalBytes: 20 * MB,
    onProgress: (sentBytes) => {
      if (sentBytes >= killOffsets[0]) killEvents.emit('kill', killOffsets.shift());
    },
  });
  const { accessToken, refreshToken, user } = team.member;
  const options = { apiUrl, directory, signInReply: { accessToken, refreshToken, user } };
  const apiBaselineBytes = readMemoryUsage(api).residentBytes;

  const appAddedBytes = [];
  for (let launchIndex = 0; launchIndex <= KILL_OFFSETS_BYTES.length; launchIndex += 1) {
    appAddedBytes.push(await runAppProcess(options, killEvents));
  }

  const figures = {
    cutCount: counters.cutCount,
    killCount: KILL_OFFSETS_BYTES.length - killOffsets.length,
    sentRatio: counters.sentBytes / VIDEO_SIZE_BYTES,
    appAddedMb: Math.max(...appAddedBytes) / MB,
    apiAddedMb: (readMemoryUsage(api).peakBytes - apiBaselineBytes) / MB,
  };
  console.log(figures);
  const download = await team.admin.api.sendRequest('GET', `/captures/${video.id}/file`);
  expect(await computeStreamSha256(download.body)).toBe(video.sha256);
  expect(figures.killCount).toBe(2);
  expect(figures.sentRatio).toBeLessThanOrEqual(1.15);
  expect(figures.appAddedMb).toBeLessThan(50);
  expect(figures.apiAddedMb).toBeLessThan(50);
});
