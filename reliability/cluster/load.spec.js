import { setTimeout as sleep } from 'node:timers/promises';

import { createLink } from '../../dev/apiClient/links';
import { createProject } from '../../dev/apiClient/projects';
import { createTestTeam } from '../../e2e/support/accounts';
import { computeSha256, createJpeg } from '../support/media';
import { readMemoryUsage, resetPeakMemory } from '../support/processes';
import { uploadInChunks } from '../support/uploadInChunks';
import { expect, test } from './fixtures';

const MEGABYTE = 1_000_000;
const TEAM_COUNT = 10;
const WAVE_COUNT = 3;
const BROWSE_INTERVAL_MS = 2_000;
const MAX_GROWTH_MB = 50;
const MAX_PEAK_MB = 500;

// The 20 phones of each team. A slow one needs 40 s for its single request.
const PHONES = [
  ...Array(10).fill({ sizeBytes: 3 * MEGABYTE }),
  ...Array(5).fill({ sizeBytes: 3 * MEGABYTE, chunkSizeBytes: MEGABYTE }),
  { sizeBytes: 20 * MEGABYTE },
  ...Array(4).fill({ sizeBytes: 0.4 * MEGABYTE, bytesPerSecond: 10_000 }),
];

const createSite = async (server) => {
  const team = await createTestTeam(server);
  const { id: projectId } = await createProject(team.admin);
  const { url } = await createLink(team.admin, { projectId });
  return { ...team, projectId, galleryPath: new URL(url).pathname };
};

const uploadPhoto = async ({ member, projectId }, { sizeBytes, ...options }) => {
  const content = await createJpeg(sizeBytes);
  const { path } = await uploadInChunks(member, { projectId, content, ...options });
  return { api: member.api, path, sha256: computeSha256(content) };
};

const browseSite = async ({ viewer: { api }, projectId, galleryPath }, signal) => {
  const durationsMs = [];
  const fetchTimed = async (path) => {
    const startMs = Date.now();
    const content = await api.downloadFile(path);
    durationsMs.push(Date.now() - startMs);
    return content;
  };
  while (!signal.aborted) {
    const { results } = JSON.parse(await fetchTimed('/library'));
    for (const { id } of results.filter(({ renditionKey }) => renditionKey).slice(0, 2)) {
      await fetchTimed(`/captures/${id}/file?variant=thumbnail`);
    }
    await fetchTimed(`/sync?projectId=${projectId}`);
    await fetchTimed(galleryPath);
    await sleep(BROWSE_INTERVAL_MS);
  }
  return durationsMs;
};

/** Starts every phone's upload at the same moment, and browses until the last one ends. */
const runWave = async ({ apiProcesses }, sites) => {
  apiProcesses.forEach(resetPeakMemory);
  const startMs = Date.now();
  const browsing = new AbortController();
  const [uploads, ...durationsBySite] = await Promise.all([
    Promise.all(sites.flatMap((site) => PHONES.map((phone) => uploadPhoto(site, phone)))).finally(
      () => browsing.abort(),
    ),
    ...sites.map((site) => browseSite(site, browsing.signal)),
  ]);

  const durationsMs = durationsBySite.flat().sort((first, second) => first - second);
  const peakBytes = Math.max(...apiProcesses.map((child) => readMemoryUsage(child).peakBytes));
  const peakMb = Math.round(peakBytes / MEGABYTE);
  console.log({
    durationS: (Date.now() - startMs) / 1000,
    peakMb,
    readCount: durationsMs.length,
    medianReadMs: durationsMs[Math.floor(durationsMs.length / 2)],
    maxReadMs: durationsMs.at(-1),
  });
  return { uploads, peakMb };
};

test('200 phones upload at once while others browse', async ({ stack }) => {
  test.slow();
  const sites = await Promise.all(
    Array.from({ length: TEAM_COUNT }, () => createSite(stack.server)),
  );
  console.log({ idle: stack.apiProcesses.map(readMemoryUsage) });

  const waves = [];
  while (waves.length < WAVE_COUNT) waves.push(await runWave(stack, sites));

  await test.step('no request answers 5xx', () => expect(stack.serverErrors).toEqual([]));
  await test.step('memory is flat', () => {
    expect.soft(waves.at(-1).peakMb - waves[0].peakMb).toBeLessThan(MAX_GROWTH_MB);
    expect.soft(Math.max(...waves.map(({ peakMb }) => peakMb))).toBeLessThan(MAX_PEAK_MB);
  });
  await test.step('every photo downloads intact', async () => {
    for (const { api, path, sha256 } of waves.flatMap(({ uploads }) => uploads)) {
      expect(computeSha256(await api.downloadFile(path))).toBe(sha256);
    }
  });
  await test.step('every photo gets its renditions', () =>
    expect.poll(() => stack.countRows('captures_renditionjob'), { timeout: 300_000 }).toBe(0));
  await test.step('check_files finds no problem', async () => {
    const { stdout } = await stack.runPython(['manage.py', 'check_files', '--skip-checksums']);
    expect(stdout).toContain('No missing, corrupt or orphaned files.');
  });
});
