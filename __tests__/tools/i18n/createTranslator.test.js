import { createTranslator } from '../../../tools/i18n/createTranslator';

const US_LOCALE = { languageCode: 'en', regionCode: 'US', measurementSystem: 'us' };
const FRANCE_LOCALE = { languageCode: 'fr', regionCode: 'FR', measurementSystem: 'metric' };

const buildTranslator = (overrides) =>
  createTranslator({
    languageSetting: 'system',
    deviceLocale: US_LOCALE,
    timeZone: 'America/Chicago',
    clock: { getNowMs: () => Date.parse('2027-01-08T20:00:00-06:00') },
    ...overrides,
  });

const english = buildTranslator();
const french = buildTranslator({ deviceLocale: FRANCE_LOCALE });

describe('language', () => {
  it('follows the phone', () => {
    expect(french.t('common.cancel')).toBe('Annuler');
  });

  it('prefers the setting and keeps the region of the phone', () => {
    expect(buildTranslator({ languageSetting: 'es' }).localeTag).toBe('es-US');
  });

  it('falls back to English for an unsupported language', () => {
    expect(buildTranslator({ deviceLocale: { languageCode: 'de' } }).language).toBe('en');
  });
});

describe('t', () => {
  it.each([
    [0, '0 photos', '0 photo'],
    [1, '1 photo', '1 photo'],
    [1200, '1,200 photos', '1\u202f200 photos'],
  ])('pluralizes %d by the rule of each language', (count, expectedEnglish, expectedFrench) => {
    expect(english.t('common.photoCount', { count })).toBe(expectedEnglish);
    expect(french.t('common.photoCount', { count })).toBe(expectedFrench);
  });

  it('inserts a value literally', () => {
    expect(english.t('common.units.feet', { value: '$& {{value}}' })).toBe('$& {{value}}\u00a0ft');
  });
});

describe('getErrorMessage', () => {
  it('uses the shared message when the area has none', () => {
    expect(english.getErrorMessage({ code: 'unreachable' }, 'common')).toBe('Connect to use this');
  });

  it('hides the text of an unexpected error', () => {
    expect(english.getErrorMessage(new TypeError('x is null'))).toBe(english.t('errors.unknown'));
  });
});

describe('dates', () => {
  it('uses the default time zone when the name is unknown', () => {
    const { formatTime } = buildTranslator({ timeZone: 'Nowhere/Unknown' });

    expect(formatTime(0)).toBe(buildTranslator({ timeZone: undefined }).formatTime(0));
  });

  it('shows site time in the offset of the ISO string', () => {
    expect(french.formatSiteTime('2027-01-08T23:40:00+09:00')).toBe('23:40');
  });

  it('shows an instant in the time zone of the phone', () => {
    expect(french.formatDateTime('2027-01-08T03:15:00Z')).toBe('Hier, 21:15');
  });

  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07T23:59:00-10:00', 'Yesterday'],
    ['2027-01-06', 'Wednesday, Jan 6'],
    ['2026-12-29', 'Dec 29, 2026'],
  ])('heads %s as %s', (day, expectedHeading) => {
    expect(english.formatDayHeading(day)).toBe(expectedHeading);
  });

  it.each([
    ['2027-01-08T19:59:30-06:00', 'Just now'],
    ['2027-01-08T19:55:00-06:00', '5 min ago'],
    ['2027-01-08T09:00:00-06:00', '11 h ago'],
    ['2027-01-07T23:00:00-06:00', 'Yesterday'],
    ['2027-01-05T12:00:00-06:00', 'Tuesday'],
    ['2027-01-01T12:00:00-06:00', 'Jan 1'],
    ['2027-01-08T20:02:00-06:00', 'in 2 min'],
  ])('describes %s as %s', (instant, expectedText) => {
    expect(english.formatRelativeTime(instant)).toBe(expectedText);
  });
});

describe('units', () => {
  it.each([
    [0, '0\u00a0KB'],
    [30, '1\u00a0KB'],
    [3_420_000, '3.4\u00a0MB'],
    [46_200_000, '46\u00a0MB'],
    [2_000_000_000, '2\u00a0GB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(english.formatBytes(byteCount)).toBe(expectedText);
  });

  it('carries rounded seconds into the minutes of a duration', () => {
    expect(english.formatDuration(119.7)).toBe('2:00');
  });

  it.each([
    [12.2, '40\u00a0ft', '12\u00a0m'],
    [2414, '1.5\u00a0mi', '2,4\u00a0km'],
  ])('formats %d meters by region', (meters, expectedImperial, expectedMetric) => {
    expect(english.formatDistance(meters)).toBe(expectedImperial);
    expect(french.formatDistance(meters)).toBe(expectedMetric);
  });
});
