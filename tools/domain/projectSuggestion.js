import { MINUTE_MS } from '../../constants/durations';
import { computeDistanceMeters, isAccuratePosition, NEARBY_RADIUS_M } from './distance';

const SHOT_SEQUENCE_TIMEOUT_MS = 10 * MINUTE_MS;
const FIRST_FIX_TIMEOUT_MS = 2 * MINUTE_MS;

/** The distance to a project or capture, or null if it or the phone has no location. */
export const getDistanceFromPosition = (entity, position) =>
  position && Number.isFinite(entity?.lat) ? computeDistanceMeters(position, entity) : null;

/** The user's choice of project holds until the phone moves 300 m or the day ends. */
export const isChoiceCurrent = (choice, { position, nowMs, today }) => {
  if (choice?.day !== today) return false;
  if (!isAccuratePosition(position)) return true;
  // A first fix that arrives long after the choice may come from another job site.
  if (!choice.position) return nowMs - choice.chosenAtMs <= FIRST_FIX_TIMEOUT_MS;
  return computeDistanceMeters(choice.position, position) <= NEARBY_RADIUS_M;
};

export const isInShotSequence = (lastShotAtMs, nowMs) =>
  Boolean(lastShotAtMs) && nowMs - lastShotAtMs < SHOT_SEQUENCE_TIMEOUT_MS;

/** @returns {{project: object, reason: 'chosen'|'nearest'|'last'|'recent'} | null} */
export const suggestProject = ({
  chosenProject,
  nearbyProjects,
  lastProject,
  recentProject,
  isShooting,
}) => {
  if (chosenProject) return { project: chosenProject, reason: 'chosen' };
  // GPS drift between neighbouring jobs must not split a sequence of shots.
  if (isShooting && nearbyProjects.slice(1).some(({ id }) => id === lastProject?.id)) {
    return { project: lastProject, reason: 'last' };
  }
  if (nearbyProjects.length > 0) return { project: nearbyProjects[0], reason: 'nearest' };
  if (lastProject?.status === 'active') return { project: lastProject, reason: 'last' };
  return recentProject ? { project: recentProject, reason: 'recent' } : null;
};
