import { NO_BREAK_SPACE } from '../../constants/text';
import { formatTakenAt } from '../../tools/domain/captureTime';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';

/** Returns a line such as "Video 0:42 · 9:31 AM", with the date for an earlier day. */
export const useUploadDescription = (upload) => {
  const { clock } = useServices();
  const { t, formatDuration, formatShortSiteDateTime, formatSiteTime } = useTranslation();
  const savedAt = upload.takenAt ?? formatTakenAt(upload.createdAtMs, clock.getUtcOffsetMinutes());
  const name = upload.name ?? t(`uploads.kinds.${upload.kind}`);
  const duration =
    upload.kind === 'video' && upload.durationS ? ` ${formatDuration(upload.durationS)}` : '';
  const time = formatSiteTime(savedAt);
  const noBreakTime = time.replaceAll(' ', NO_BREAK_SPACE);

  return `${name}${duration} · ${formatShortSiteDateTime(savedAt).replace(time, noBreakTime)}`;
};
