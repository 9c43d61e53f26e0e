const BYTE_UNITS = [
  { key: 'common.units.gigabytes', sizeBytes: 1e9 },
  { key: 'common.units.megabytes', sizeBytes: 1e6 },
  { key: 'common.units.kilobytes', sizeBytes: 1e3 },
];
const IMPERIAL_SYSTEMS = ['us', 'uk'];
const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const METERS_PER_KILOMETER = 1000;
const MAX_FEET = 1000;

const padTwoDigits = (value) => String(value).padStart(2, '0');

const formatDuration = (durationS) => {
  const totalSeconds = Math.round(durationS);
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
};

export const createUnitFormatters = ({ t, localeTag, measurementSystem }) => {
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });
  const formatNumber = (value) => numberFormat.format(value);
  const percentFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  const formatPercent = (fraction) => percentFormat.format(fraction);

  // A decimal is informative in "3.4 MB" and noise in "46.2 MB".
  const formatQuantity = (key, value) =>
    t(key, { value: formatNumber(value < 10 ? value : Math.round(value)) });

  const formatBytes = (byteCount) => {
    const unit = BYTE_UNITS.find(({ sizeBytes }) => byteCount >= sizeBytes);
    if (!unit) return formatQuantity('common.units.kilobytes', byteCount > 0 ? 1 : 0);
    return formatQuantity(unit.key, byteCount / unit.sizeBytes);
  };

  const formatImperialDistance = (meters) => {
    const feet = Math.round(meters / METERS_PER_FOOT);
    return feet < MAX_FEET
      ? formatQuantity('common.units.feet', feet)
      : formatQuantity('common.units.miles', meters / METERS_PER_MILE);
  };

  const formatMetricDistance = (meters) =>
    meters < METERS_PER_KILOMETER
      ? formatQuantity('common.units.meters', Math.round(meters))
      : formatQuantity('common.units.kilometers', meters / METERS_PER_KILOMETER);

  const isImperial = IMPERIAL_SYSTEMS.includes(measurementSystem);
  const formatDistance = isImperial ? formatImperialDistance : formatMetricDistance;

  return { formatNumber, formatPercent, formatBytes, formatDuration, formatDistance };
};
