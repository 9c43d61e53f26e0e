import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/durations';

const DAYS_PER_WEEK = 7;

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' };
const DATE_OPTIONS = { month: 'short', day: 'numeric' };
const NUMERIC_DATE_OPTIONS = { year: 'numeric', month: '2-digit', day: '2-digit' };

// Parsing and formatting as UTC keeps the digits of an ISO string, whatever its offset is.
const parseWallClockTime = (isoTime) => new Date(`${isoTime.slice(0, 16)}:00Z`);
const parseDay = (isoTime) => new Date(`${isoTime.slice(0, 10)}T00:00:00Z`);

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// Intl throws for a zone name that the engine doesn't know. Undefined selects its default zone.
const resolveTimeZone = (timeZone) => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
};

/**
 * `formatSite*` and `formatDayHeading` show an ISO string in its own UTC offset. The others take an
 * instant (an ISO string or epoch milliseconds) and show it in `deviceTimeZone`.
 */
export const createDateFormatters = ({ t, localeTag, deviceTimeZone, clock }) => {
  const timeZone = resolveTimeZone(deviceTimeZone);
  const createFormat = (options) =>
    new Intl.DateTimeFormat(localeTag, { timeZone: 'UTC', ...options });
  const siteTimeFormat = createFormat(TIME_OPTIONS);
  const localTimeFormat = createFormat({ ...TIME_OPTIONS, timeZone });
  const dateFormat = createFormat(DATE_OPTIONS);
  const dateWithYearFormat = createFormat({ ...DATE_OPTIONS, year: 'numeric' });
  const dateWithWeekdayFormat = createFormat({ ...DATE_OPTIONS, weekday: 'long' });
  const weekdayFormat = createFormat({ weekday: 'long' });
  const localDayFormat = new Intl.DateTimeFormat('en-US', { ...NUMERIC_DATE_OPTIONS, timeZone });

  const getLocalDay = (instant) => {
    const [month, day, year] = localDayFormat.format(new Date(instant)).split('/');
    return `${year}-${month}-${day}`;
  };
  const getToday = () => getLocalDay(clock.getNowMs());
  const countDaysSince = (day) => (parseDay(getToday()) - parseDay(day)) / DAY_MS;

  const formatDay = (day, currentYearFormat) => {
    const isCurrentYear = day.slice(0, 4) === getToday().slice(0, 4);
    return (isCurrentYear ? currentYearFormat : dateWithYearFormat).format(parseDay(day));
  };

  const getRecentDayName = (day) => {
    const dayCount = countDaysSince(day);
    if (dayCount === 0) return t('common.today');
    return dayCount === 1 ? t('common.yesterday') : null;
  };

  const formatSiteDate = (isoTime) => formatDay(isoTime, dateFormat);
  const formatSiteTime = (isoTime) => siteTimeFormat.format(parseWallClockTime(isoTime));
  const formatDate = (instant) => formatSiteDate(getLocalDay(instant));
  const formatTime = (instant) => localTimeFormat.format(new Date(instant));
  const joinDayAndTime = (day, time) => `${getRecentDayName(day) ?? formatSiteDate(day)}, ${time}`;
  const formatSiteDateTime = (isoTime) => joinDayAndTime(isoTime, formatSiteTime(isoTime));

  const formatFutureTime = (instant, remainingMs) => {
    if (remainingMs >= DAY_MS) return formatDate(instant);
    return remainingMs < HOUR_MS
      ? t('common.inMinutes', { count: Math.round(remainingMs / MINUTE_MS) })
      : t('common.inHours', { count: Math.round(remainingMs / HOUR_MS) });
  };

  const formatRelativeTime = (instant) => {
    const elapsedMs = clock.getNowMs() - new Date(instant).getTime();
    if (Math.abs(elapsedMs) < MINUTE_MS) return t('common.justNow');
    if (elapsedMs < 0) return formatFutureTime(instant, -elapsedMs);
    if (elapsedMs < HOUR_MS) {
      return t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    const day = getLocalDay(instant);
    const dayCount = countDaysSince(day);
    if (dayCount === 0) return t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
    if (dayCount >= DAYS_PER_WEEK) return formatSiteDate(day);
    return getRecentDayName(day) ?? capitalizeText(weekdayFormat.format(parseDay(day)));
  };

  return {
    getLocalDay,
    formatSiteDate,
    formatSiteDateWithYear: (isoTime) => dateWithYearFormat.format(parseDay(isoTime)),
    formatSiteTime,
    formatSiteDateTime,
    formatShortSiteDateTime: (isoTime) =>
      countDaysSince(isoTime) === 0 ? formatSiteTime(isoTime) : formatSiteDateTime(isoTime),
    formatDayHeading: (day) =>
      getRecentDayName(day) ?? capitalizeText(formatDay(day, dateWithWeekdayFormat)),
    formatDate,
    formatTime,
    formatDateTime: (instant) => joinDayAndTime(getLocalDay(instant), formatTime(instant)),
    formatLongDate: (instant) => formatDay(getLocalDay(instant), dateWithWeekdayFormat),
    formatRelativeTime,
  };
};
