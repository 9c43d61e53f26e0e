import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MIN_LINK_PASSWORD_LENGTH = 6;
export const MAX_LINK_CAPTURE_COUNT = 5_000;

const PREVIEW_CAPTURE_COUNT = 3;

/** Returns the last second of a YYYY-MM-DD day, with the phone's UTC offset on that day. */
export const getExpiryTime = (day) => formatISO(endOfDay(parseISO(day)));

export const isShareableCapture = (capture) => !capture.isUnsent && !capture.isInternal;

/** Computes what the server would report for a link with this scope, from the phone's captures. */
export const summarizeLinkDraft = (projectCaptures, { all, captureIds }) => {
  const selectedIds = new Set(captureIds);
  const captures = projectCaptures.filter((capture) => all || selectedIds.has(capture.id));
  const shareableIds = captures.filter(isShareableCapture).map((capture) => capture.id);
  const internalCount = captures.filter((capture) => capture.isInternal).length;

  return {
    all,
    captureIds: all ? [] : shareableIds,
    captureCount: shareableIds.length,
    previewCaptureIds: shareableIds.slice(0, PREVIEW_CAPTURE_COUNT),
    excludedCounts: {
      internal: internalCount,
      pending: captures.length - shareableIds.length - internalCount,
    },
  };
};
