import { CAPTURE_ACTIVITY_TYPES, groupActivities } from '../domain/groupActivities';
import { listCapturesByIds } from './captures';
import { parseEntityRow } from './entities';

const THUMBNAILS_PER_ENTRY = 4;

// An activity about a capture is hidden while that capture is in the trash.
const listActivities = async (database, { teamId, projectId, limit }) => {
  const rows = await database.selectRows(
    `SELECT body FROM activities
     WHERE team_id = ?1 AND project_id = ?2 AND (
       body ->> 'type' NOT IN (SELECT value FROM json_each(?3))
       OR EXISTS (SELECT 1 FROM captures WHERE team_id = ?1 AND id = activities.body ->> 'refId')
     )
     ORDER BY at_ms DESC LIMIT ?4`,
    [teamId, projectId, JSON.stringify(CAPTURE_ACTIVITY_TYPES), limit],
  );
  return rows.map(parseEntityRow);
};

/** Returns the newest `limit` activities as feed entries, each with its first few `captures`. */
export const getActivityFeed = async (database, params) => {
  const activities = await listActivities(database, params);
  const entries = groupActivities(activities);
  const getThumbnailIds = (entry) => entry.captureIds.slice(0, THUMBNAILS_PER_ENTRY);
  const captureIds = entries.flatMap(getThumbnailIds);
  const captures = await listCapturesByIds(database, { teamId: params.teamId, captureIds });
  const capturesById = new Map(captures.map((capture) => [capture.id, capture]));

  return {
    activityCount: activities.length,
    entries: entries.map((entry) => ({
      ...entry,
      captures: getThumbnailIds(entry).flatMap((id) => capturesById.get(id) ?? []),
    })),
  };
};
