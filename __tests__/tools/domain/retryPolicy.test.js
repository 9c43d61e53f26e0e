import { getRetryDelayMs } from '../../../tools/domain/retryPolicy';

it.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, 3_600_000],
  [9, 3_600_000],
])('delays the attempt after failure %i by %i ms', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});
