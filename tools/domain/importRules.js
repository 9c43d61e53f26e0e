import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_MINUTES,
} from '../../constants/fileLimits';

// Like the server, this allows for the seconds that a recorder takes to stop.
const MAX_VIDEO_DURATION_S = MAX_VIDEO_MINUTES * 60 + 5;

const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['image/jpeg', 'jpg'],
  ['image/jpg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heic'],
  ['video/mp4', 'mp4'],
  ['video/x-m4v', 'mp4'],
  ['video/3gpp', '3gp'],
  ['video/quicktime', 'mov'],
  ['video/webm', 'webm'],
]);

/** Returns undefined when the picker reported no type. */
export const getImportExtension = ({ mimeType }) => EXTENSIONS_BY_MIME_TYPE.get(mimeType);

/** Returns why the server would refuse a picked file, or null. Unknown properties pass. */
export const getRefusalReason = ({ kind, mimeType, sizeBytes, width, height, durationS }) => {
  if (mimeType && !EXTENSIONS_BY_MIME_TYPE.has(mimeType)) return 'unsupported';
  if (sizeBytes === 0) return 'empty';
  if (kind === 'photo') {
    const megapixels = (width * height) / 1_000_000;
    return sizeBytes > MAX_PHOTO_BYTES || megapixels > MAX_PHOTO_MEGAPIXELS
      ? 'photoTooLarge'
      : null;
  }
  if (durationS > MAX_VIDEO_DURATION_S) return 'videoTooLong';
  return sizeBytes > MAX_VIDEO_BYTES ? 'videoTooLarge' : null;
};

/** Totals results, [{name, skipReason?, captureId?, isUndated?}], with the skipped names by reason. */
export const summarizeImport = (results) => {
  const skippedResults = results.filter(({ skipReason }) => skipReason);
  const reasons = [...new Set(skippedResults.map(({ skipReason }) => skipReason))];
  return {
    captureIds: results.map(({ captureId }) => captureId).filter(Boolean),
    undatedCount: results.filter(({ isUndated }) => isUndated).length,
    skippedCount: skippedResults.length,
    skippedGroups: reasons.map((reason) => ({
      reason,
      names: skippedResults
        .filter(({ skipReason }) => skipReason === reason)
        .map(({ name }) => name),
    })),
  };
};
