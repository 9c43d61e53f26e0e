export const MAX_FIX_AGE_MS = 120_000;
const MAX_FIX_DELAY_MS = 30_000;

/**
 * Returns the location fields of a capture taken at takenAtMs, or null unless position dates from
 * the 2 minutes before the shot or the 30 seconds after it.
 */
export const getLocationFields = (position, takenAtMs) => {
  if (!position) return null;
  const delayMs = position.timestampMs - takenAtMs;
  if (delayMs < -MAX_FIX_AGE_MS || delayMs > MAX_FIX_DELAY_MS) return null;
  const { lat, lng, accuracyM, isMocked } = position;
  return { lat, lng, accuracyM, isLocationMocked: isMocked };
};
