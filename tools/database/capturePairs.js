import { getCapture, listCaptures } from './captures';

/**
 * Returns {before, after} for the pair that a capture belongs to, or null. Photos that a move has
 * put in different projects are not a pair.
 */
export const findCapturePair = async (database, { teamId, captureId }) => {
  const capture = await getCapture(database, { teamId, captureId });
  if (!capture) return null;
  const { projectId, beforeCaptureId } = capture;

  const before =
    beforeCaptureId && (await getCapture(database, { teamId, captureId: beforeCaptureId }));
  if (before?.projectId === projectId) return { before, after: capture };

  const afterCaptures = await listCaptures(database, { teamId, beforeCaptureId: captureId });
  const after = afterCaptures.find((candidate) => candidate.projectId === projectId);
  return after ? { before: capture, after } : null;
};
