// A renditionKey is the id of what the file was made from: the capture, or one of its annotations.

const canOriginalServe = (capture, variant) =>
  variant === (capture.kind === 'video' ? 'playback' : 'preview');

/** Lists the files that could show a variant, best first. A thumbnail is never the original. */
const listFiles = (capture, variant, isOnline) => {
  const { id, originalPath, renditionFiles = {}, renditionKey } = capture;
  const describeLocalFile = (file) =>
    file?.path && { path: file.path, renditionKey: file.renditionKey ?? id };
  const remoteFile = renditionKey && { remoteVariant: variant, renditionKey };

  return [
    describeLocalFile(renditionFiles[variant]),
    canOriginalServe(capture, variant) && describeLocalFile({ path: originalPath }),
    isOnline && remoteFile,
    isOnline && remoteFile && { remoteVariant: 'originalPreview', renditionKey: id },
    variant === 'preview' && describeLocalFile(renditionFiles.thumbnail),
    // Offline, the image cache may still hold the server's file.
    variant !== 'playback' && remoteFile,
  ].filter(Boolean);
};

// A project's cover carries renditionKey and no annotation field.
const getCurrentKey = ({ id, annotation, renditionKey }) =>
  (annotation === undefined ? renditionKey : annotation?.id) ?? id;

/**
 * Chooses the file for a capture's 'thumbnail', 'preview', 'playback' or 'originalPreview' (the
 * preview with no annotation). `layer` is the current annotation, when the file does not show it.
 *
 * @returns {{path?: string, remoteVariant?: string, renditionKey: string, layer?: object} | null}
 */
export const chooseCaptureFile = (capture, { variant, isOnline }) => {
  const isUnannotated = (file) => file.renditionKey === capture.id;
  if (variant === 'originalPreview') {
    return listFiles(capture, 'preview', isOnline).find(isUnannotated) ?? null;
  }

  const isCurrent = (file) => file.renditionKey === getCurrentKey(capture);
  const files = listFiles(capture, variant, isOnline);
  const file = files.find((each) => isCurrent(each) || isUnannotated(each)) ?? files[0];
  if (!file) return null;
  return isCurrent(file) ? file : { ...file, layer: capture.annotation?.layer };
};
