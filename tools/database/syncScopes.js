import { DAY_MS } from '../../constants/durations';

const MAX_FOLLOWED_CAPTURE_COUNT = 100_000;
const FOLLOW_AFTER_OPENING_MS = 7 * DAY_MS;
const SEARCH_RESULT_RETENTION_MS = DAY_MS;
// Finding stale projects reads every project, so one query serves this many pulls.
const STALE_PROJECT_BATCH_SIZE = 100;

// Parameters: ?1 is teamId and ?2 is nowMs.
const FOLLOWED_PROJECTS_SQL = `
  SELECT id, content_version, used_at_ms FROM (
    SELECT *, sum(iif(status = 'active', capture_count, 0))
      OVER (ORDER BY used_at_ms DESC, id ROWS UNBOUNDED PRECEDING) AS cumulative_capture_count
    FROM (
      SELECT id, status, capture_count, content_version, opened_at_ms, is_kept_offline,
        max(active_at_ms, coalesce(opened_at_ms, 0)) AS used_at_ms
      FROM projects INDEXED BY projects_by_activity
      LEFT JOIN project_preferences ON project_id = id
      WHERE team_id = ?1
    )
  )
  WHERE is_kept_offline OR opened_at_ms > ?2 - ${FOLLOW_AFTER_OPENING_MS}
    OR (status = 'active' AND cumulative_capture_count <= ${MAX_FOLLOWED_CAPTURE_COUNT})`;

export const getSyncScope = (database, { scopeId }) =>
  database.selectRow(
    'SELECT epoch, cursor, content_version AS contentVersion FROM sync_scopes WHERE scope_id = ?',
    [scopeId],
  );

/** Every change in the team advances this cursor, because it also changes a team-scope entity. */
export const getTeamCursor = async (database, { teamId }) =>
  (await getSyncScope(database, { scopeId: teamId }))?.cursor ?? null;

/**
 * Whether the team scope, or the scope of projectId, has been pulled to its end at least once. A
 * project that has never had content needs no pull.
 */
export const hasPulledScope = async (database, { teamId, projectId }) => {
  const row = await database.selectRow(
    `SELECT 1 FROM sync_scopes WHERE scope_id = ?2 AND content_version IS NOT NULL
     UNION SELECT 1 FROM projects WHERE team_id = ?1 AND id = ?2 AND content_version = 0`,
    [teamId, projectId ?? teamId],
  );
  return Boolean(row);
};

/** A null contentVersion keeps the stored one. */
export const upsertSyncScope = (database, { teamId, scopeId, epoch, cursor, contentVersion }) =>
  database.runStatement(
    `INSERT INTO sync_scopes (team_id, scope_id, epoch, cursor, content_version)
     VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT DO UPDATE
     SET epoch = ?3, cursor = ?4, content_version = coalesce(?5, content_version)`,
    [teamId, scopeId, epoch, cursor, contentVersion],
  );

/** Lists the followed projects that have changes to pull, most recently used first. */
export const listStaleProjects = (database, { teamId, nowMs }) =>
  database.selectRows(
    `SELECT followed.id AS projectId, followed.content_version AS contentVersion
     FROM (${FOLLOWED_PROJECTS_SQL}) AS followed LEFT JOIN sync_scopes ON scope_id = followed.id
     WHERE followed.content_version > coalesce(sync_scopes.content_version, 0)
     ORDER BY used_at_ms DESC LIMIT ${STALE_PROJECT_BATCH_SIZE}`,
    [teamId, nowMs],
  );

/** Lists the projects whose rows no pull keeps current: former scopes and old search results. */
export const listUnfollowedProjectIds = async (database, { teamId, nowMs }) => {
  const rows = await database.selectRows(
    `SELECT scope_id FROM sync_scopes WHERE team_id = ?1 AND scope_id != ?1
     UNION
     SELECT project_id FROM project_preferences
     WHERE searched_at_ms < ?2 - ${SEARCH_RESULT_RETENTION_MS}
       AND (SELECT team_id FROM server_copies WHERE scope_id = project_id LIMIT 1) = ?1
     EXCEPT SELECT id FROM (${FOLLOWED_PROJECTS_SQL})`,
    [teamId, nowMs],
  );
  return rows.map((row) => row.scope_id);
};

export const deleteProjectSyncScope = (database, { projectId }) =>
  database.runStatement('DELETE FROM sync_scopes WHERE scope_id = ?', [projectId]);

export const deleteTeamSyncScopes = (database, { teamId }) =>
  database.runStatement('DELETE FROM sync_scopes WHERE team_id = ?', [teamId]);

/** Returns the ids of the teams whose data or acknowledged files this phone holds. */
export const listHeldTeamIds = async (database) => {
  const rows = await database.selectRows(
    `SELECT team_id FROM sync_scopes UNION SELECT team_id FROM uploads WHERE state = 'uploaded'`,
  );
  return rows.map((row) => row.team_id);
};
