import { createCapture } from '../../dev/apiClient/captures';
import { readMemoryUsage, resetPeakMemory } from '../support/processes';
import { expect, test } from './fixtures';
import { OVERSIZED_REQUESTS } from './oversizedRequests';

const MAX_GROWTH_MB = 50;

for (const [description, buildRequest] of Object.entries(OVERSIZED_REQUESTS)) {
  test(`${description} is refused under a memory cap`, async ({ stack, team, projectId }) => {
    const { id: captureId } = await createCapture(team.admin, { projectId });
    const request = await buildRequest({ account: team.admin, projectId, captureId });
    resetPeakMemory(stack.apiProcess);
    const { residentBytes } = readMemoryUsage(stack.apiProcess);
    const startMs = Date.now();

    const error = await (await team.admin.api.sendRequest(...request)).json();

    const durationMs = Date.now() - startMs;
    const growthMb = (readMemoryUsage(stack.apiProcess).peakBytes - residentBytes) / 1_000_000;
    console.log(`${durationMs} ms, +${Math.round(growthMb)} MB: ${error.message}`);
    const [code] = error.fields ? Object.values(error.fields).flat() : [error.code];
    expect(['too_large', 'max_length', 'invalid_media']).toContain(code);
    expect(growthMb).toBeLessThan(MAX_GROWTH_MB);
  });
}
