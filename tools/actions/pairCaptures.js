import { updateCapture } from './editCaptures';

/** Pairs two photos. The one that was taken later becomes the after photo. */
export const pairCaptures = (session, { captures }) => {
  const [before, after] = [...captures].sort(
    (a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt),
  );
  const fields = { beforeCaptureId: before.id, stage: 'after' };
  return updateCapture(session, { captureId: after.id, fields });
};
