import {
  getRetryDelayMs,
  increaseChunkSize,
  reduceChunkSize,
} from '../../../tools/domain/retryPolicy';

it.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, 3_600_000],
  [9, 3_600_000],
])('delays the attempt after failure %i by %i ms', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

it.each([
  [8192, 2, 1024],
  [1024, 19, 1024],
  [1024, 0, 256],
  [256, 0, 256],
])('follows %i KiB chunks that broke after %i with %i KiB', (sizeKib, chunkCount, expectedKib) => {
  expect(reduceChunkSize(sizeKib * 1024, chunkCount)).toBe(expectedKib * 1024);
});

it.each([
  [256, 31, 256],
  [256, 32, 512],
  [8192, 32, 8192],
])('follows %i KiB chunks of which %i arrived with %i KiB', (sizeKib, chunkCount, expectedKib) => {
  expect(increaseChunkSize(sizeKib * 1024, chunkCount)).toBe(expectedKib * 1024);
});
