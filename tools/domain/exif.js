// Reads the flat EXIF object that expo-image-picker reports on iOS and Android.
import { DAY_MS, MINUTE_MS } from '../../constants/durations';
import { formatTakenAt } from './captureTime';

const MAX_OFFSET_MINUTES = 14 * 60;
const OFFSET_STEP_MINUTES = 15;
const MAX_FIX_AGE_MINUTES = 2;
const MAX_CLOCK_SKEW_MS = DAY_MS;
// A camera with no clock writes zeros or the Unix epoch.
const MIN_TIMESTAMP_MS = Date.UTC(1971, 0, 1);

const TIME_TAGS = [
  ['DateTimeOriginal', 'OffsetTimeOriginal'],
  ['DateTimeDigitized', 'OffsetTimeDigitized'],
  ['DateTime', 'OffsetTime'],
];

/** Parses "2027:01:08 09:12:00" as if it were UTC. Returns null for anything else. */
const parseDateTimeMs = (text) => {
  const match = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(text);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const timestampMs = Date.parse(`${year}-${month}-${day}T${time}Z`);
  return timestampMs >= MIN_TIMESTAMP_MS ? timestampMs : null;
};

const parseOffsetMinutes = (text) => {
  const match = /^([+-])(\d\d):([0-5]\d)/.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  if (minutes > MAX_OFFSET_MINUTES) return null;
  return match[1] === '-' ? -minutes : minutes;
};

// GPS time is UTC, so a fresh fix differs from the local time by the offset.
const deriveOffsetMinutes = (exif, localTimeMs) => {
  const gpsTimeMs = parseDateTimeMs(`${exif.GPSDateStamp} ${exif.GPSTimeStamp}`);
  if (gpsTimeMs === null) return null;
  const differenceMinutes = (localTimeMs - gpsTimeMs) / MINUTE_MS;
  const offsetMinutes = Math.round(differenceMinutes / OFFSET_STEP_MINUTES) * OFFSET_STEP_MINUTES;
  const isFreshFix = Math.abs(differenceMinutes - offsetMinutes) <= MAX_FIX_AGE_MINUTES;
  return isFreshFix && Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES ? offsetMinutes : null;
};

/**
 * Returns the photo's time in ISO 8601, or null if it has none. The offset is the stated one, else
 * the one that the GPS time implies, else that of the phone's time zone on that date.
 */
export const getExifTime = (exif, clock) => {
  for (const [timeTag, offsetTag] of TIME_TAGS) {
    const localTimeMs = parseDateTimeMs(exif?.[timeTag]);
    if (localTimeMs === null || localTimeMs > clock.getNowMs() + MAX_CLOCK_SKEW_MS) continue;
    const offsetMinutes =
      parseOffsetMinutes(exif[offsetTag]) ??
      deriveOffsetMinutes(exif, localTimeMs) ??
      clock.getUtcOffsetMinutes(localTimeMs);
    return formatTakenAt(localTimeMs - offsetMinutes * MINUTE_MS, offsetMinutes);
  }
  return null;
};

// iOS reports unsigned degrees and Android signed ones, both with the hemisphere in `reference`.
const parseCoordinate = (degrees, reference, maxDegrees) => {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > maxDegrees) return null;
  return ['S', 'W'].includes(reference) ? -Math.abs(degrees) : degrees;
};

/** Returns {lat, lng, accuracyM}, or null. A phone with no fix, or a redacting picker, writes 0,0. */
export const getExifLocation = (exif) => {
  const lat = parseCoordinate(exif?.GPSLatitude, exif?.GPSLatitudeRef, 90);
  const lng = parseCoordinate(exif?.GPSLongitude, exif?.GPSLongitudeRef, 180);
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;

  // iOS reports a number, and Android a fraction such as "47/10".
  const [numerator, denominator = 1] = String(exif.GPSHPositioningError).split('/').map(Number);
  const accuracyM = numerator / denominator;
  return { lat, lng, accuracyM: Number.isFinite(accuracyM) && accuracyM > 0 ? accuracyM : null };
};
