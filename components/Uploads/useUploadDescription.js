import { formatTakenAt, getCurrentTime, getSiteDate } from '../../tools/domain/captureTime';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';

const NO_BREAK_SPACE = '\u00a0';

/** Returns a line such as "Video 0:42 · 9:31 AM", with the date for an earlier day. */
export const useUploadDescription = (upload) => {
  const { clock } = useServices();
  const { t, formatDuration, formatSiteDateTime, formatSiteTime } = useTranslation();
  const savedAt = upload.takenAt ?? formatTakenAt(upload.createdAtMs, clock.getUtcOffsetMinutes());
  const isToday = getSiteDate(savedAt) === getSiteDate(getCurrentTime(clock));
  const name = upload.name ?? t(`uploads.kinds.${upload.kind}`);
  const duration = upload.durationS ? ` ${formatDuration(upload.durationS)}` : '';
  const time = isToday ? formatSiteTime(savedAt) : formatSiteDateTime(savedAt);

  return `${name}${duration} · ${time.replace(/ /g, NO_BREAK_SPACE)}`;
};
