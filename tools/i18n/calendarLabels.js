// Hermes has no Intl.Locale to report a region's first weekday.
const SUNDAY_FIRST_REGIONS = 'BR CA CO DO GT HN IL IN JP KR MX NI PA PE PH PR PY SV US VE ZA'.split(
  ' ',
);
// January 1 of this year was a Sunday.
const REFERENCE_YEAR = 2023;

/** Returns month names, and weekday names starting with the first day of the region's week. */
export const getCalendarLabels = (localeTag) => {
  const [, regionCode] = localeTag.split('-');
  const startFromMonday = !SUNDAY_FIRST_REGIONS.includes(regionCode);
  const firstDayOfMonth = startFromMonday ? 2 : 1;
  const monthFormat = new Intl.DateTimeFormat(localeTag, { month: 'long', timeZone: 'UTC' });
  const weekdayFormat = new Intl.DateTimeFormat(localeTag, { weekday: 'short', timeZone: 'UTC' });

  return {
    startFromMonday,
    months: Array.from({ length: 12 }, (_, index) =>
      monthFormat.format(Date.UTC(REFERENCE_YEAR, index, 1)),
    ),
    weekdays: Array.from({ length: 7 }, (_, index) =>
      weekdayFormat.format(Date.UTC(REFERENCE_YEAR, 0, firstDayOfMonth + index)),
    ),
  };
};
