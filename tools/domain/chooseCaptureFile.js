const isCurrentRendition = (file, capture) => {
  const isMadeOnPhone = file.renditionKey === null;
  return isMadeOnPhone ? !capture.annotation : file.renditionKey === capture.renditionKey;
};

const canOriginalServe = (capture, variant) =>
  variant === (capture.kind === 'video' ? 'playback' : 'preview');

/**
 * Chooses where a capture's image or video comes from: an up-to-date file on the phone, else the
 * server, else whatever the phone holds. A thumbnail is never the original.
 *
 * @returns {{path?: string, isRemote?: boolean}}
 */
export const chooseCaptureFile = (capture, { variant, isOnline }) => {
  const { renditionFiles = {} } = capture;
  const rendition = renditionFiles[variant];
  const originalPath = canOriginalServe(capture, variant) ? capture.originalPath : null;

  if (rendition && isCurrentRendition(rendition, capture)) return { path: rendition.path };
  if (originalPath && !capture.annotation) return { path: originalPath };
  if (capture.renditionKey && isOnline) return { isRemote: true };

  const thumbnailPath = variant === 'preview' ? renditionFiles.thumbnail?.path : null;
  const fallbackPath = rendition?.path ?? originalPath ?? thumbnailPath;
  // Offline, the image cache may still hold the server's file.
  return fallbackPath ? { path: fallbackPath } : { isRemote: Boolean(capture.renditionKey) };
};
