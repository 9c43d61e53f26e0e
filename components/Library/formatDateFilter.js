/** Returns the label of a preset, {dayCount}, or of a range, {takenFrom, takenTo}. */
export const formatDateFilter = ({ dayCount, takenFrom, takenTo }, { t, formatSiteDate }) => {
  if (dayCount === 1) return t('common.today');
  if (dayCount) return t('library.dates.days', { dayCount });
  if (takenFrom === takenTo) return formatSiteDate(takenFrom);
  return `${formatSiteDate(takenFrom)} – ${formatSiteDate(takenTo)}`;
};
