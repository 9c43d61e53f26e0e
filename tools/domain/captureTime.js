import { MINUTE_MS } from '../../constants/durations';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns an ISO 8601 time in the job site's offset, such as 2027-01-08T09:12:00.000-06:00. */
export const formatTakenAt = (timestampMs, utcOffsetMinutes) => {
  const localTime = new Date(timestampMs + utcOffsetMinutes * MINUTE_MS).toISOString();
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(Math.abs(utcOffsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(utcOffsetMinutes) % 60);
  return localTime.replace('Z', `${sign}${hours}:${minutes}`);
};

export const getCurrentTime = (clock) =>
  formatTakenAt(clock.getNowMs(), clock.getUtcOffsetMinutes());

/** Returns the YYYY-MM-DD date of an ISO 8601 time in that time's own offset. */
export const getSiteDate = (takenAt) => takenAt.slice(0, 10);

const parseUtcOffsetMinutes = (isoTime) => {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(isoTime) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
};

/** Returns receivedAt in the offset of takenAt, so that the two compare; null before the upload. */
export const getReceivedSiteTime = ({ takenAt, receivedAt }) =>
  receivedAt && formatTakenAt(Date.parse(receivedAt), parseUtcOffsetMinutes(takenAt));
