import { getLocationFields } from '../../../tools/domain/captureLocation';

const TAKEN_AT_MS = 1_000_000;
const COORDINATES = { lat: 45, lng: 7, accuracyM: 8 };

const buildFix = (delayMs) => ({
  ...COORDINATES,
  isMocked: true,
  timestampMs: TAKEN_AT_MS + delayMs,
});

it.each([-120_000, 0, 30_000])('records a fix %i ms from the shot', (delayMs) => {
  expect(getLocationFields(buildFix(delayMs), TAKEN_AT_MS)).toEqual({
    ...COORDINATES,
    isLocationMocked: true,
  });
});

it.each([-120_001, 30_001])('ignores a fix %i ms from the shot', (delayMs) => {
  expect(getLocationFields(buildFix(delayMs), TAKEN_AT_MS)).toBeNull();
});
