import { MINUTE_MS } from '../../constants/durations';

const MAX_RUN_GAP_MS = 30 * MINUTE_MS;
const GROUPED_TYPES = ['capture_added', 'tag_added'];

/** The activity types whose refId is a capture's id. */
export const CAPTURE_ACTIVITY_TYPES = [...GROUPED_TYPES, 'caption_added', 'comment_added'];

const isSameRun = (newer, older) =>
  GROUPED_TYPES.includes(older.type) &&
  newer.type === older.type &&
  newer.actorId === older.actorId &&
  newer.details.tagName === older.details.tagName &&
  Date.parse(newer.at) - Date.parse(older.at) <= MAX_RUN_GAP_MS;

/**
 * Turns activities, newest first, into feed entries with captureIds. One person's run of photos, or
 * of one tag, becomes one entry.
 */
export const groupActivities = (activities) => {
  const entries = [];
  activities.forEach((activity, index) => {
    if (index > 0 && isSameRun(activities[index - 1], activity)) {
      entries.at(-1).captureIds.push(activity.refId);
    } else {
      const captureIds = CAPTURE_ACTIVITY_TYPES.includes(activity.type) ? [activity.refId] : [];
      entries.push({ ...activity, captureIds });
    }
  });
  return entries;
};
