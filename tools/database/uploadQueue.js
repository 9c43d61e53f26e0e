// Read-only views of the upload queue, across all teams of the account.

import { IS_REFUSED_CREATE_SQL } from './outbox';

const IS_UNSENT_SQL = `uploads.state = 'pending' AND uploads.deleted_at_ms IS NULL`;
const IS_CAPTURE_SQL = `uploads.kind IN ('photo', 'video')`;

export const UNSENT_CAPTURES_SQL = `
  SELECT captures.team_id, captures.id, project_id, taken_at_ms, body ->> 'takenAt' AS taken_at,
    created_at_ms
  FROM uploads CROSS JOIN captures ON captures.team_id = uploads.team_id AND captures.id = uploads.id
  WHERE ${IS_UNSENT_SQL}`;

// Project files, voice captions and flattened copies. `body` is that of their capture, if any.
export const UNSENT_FILES_SQL = `
  SELECT uploads.team_id, uploads.id, uploads.kind, uploads.sequence, uploads.payload, captures.body,
    coalesce(captures.project_id, uploads.payload ->> 'projectId') AS project_id
  FROM uploads
  LEFT JOIN captures ON captures.team_id = uploads.team_id AND captures.id = uploads.entity_id
  WHERE ${IS_UNSENT_SQL} AND NOT ${IS_CAPTURE_SQL}`;

// An upload reports the refusal or back-off of the outbox entry that it waits for as its own.
const QUEUE_ITEMS_SQL = `
  SELECT uploads.id, uploads.team_id AS teamId, uploads.kind, uploads.entity_id AS entityId,
    uploads.state, uploads.path, uploads.size_bytes AS sizeBytes, received_bytes AS receivedBytes,
    is_cellular_allowed AS isCellularAllowed, created_at_ms AS createdAtMs,
    uploads.payload ->> 'takenAt' AS takenAt, uploads.payload ->> 'durationS' AS durationS,
    uploads.payload ->> 'name' AS name, thumbnail.path AS thumbnailPath,
    projects.id AS projectId,
    coalesce(nullif(projects.body ->> 'address', ''), projects.body ->> 'name') AS projectName,
    coalesce(blocker.refusal_code, uploads.refusal_code) AS refusalCode,
    coalesce(blocker.failure_count, uploads.failure_count) AS failureCount,
    coalesce(blocker.retry_at_ms, uploads.retry_at_ms) AS retryAtMs
  FROM uploads
  LEFT JOIN captures ON captures.team_id = uploads.team_id AND captures.id = uploads.entity_id
  LEFT JOIN projects ON projects.team_id = uploads.team_id
    AND projects.id = coalesce(captures.project_id, uploads.payload ->> 'projectId')
  LEFT JOIN rendition_files AS thumbnail
    ON thumbnail.capture_id = uploads.entity_id AND thumbnail.variant = 'thumbnail'
  LEFT JOIN outbox AS blocker ON blocker.id = (
    SELECT min(id) FROM outbox
    WHERE (entity_id = uploads.entity_id OR (is_create AND entity_id IN (
      SELECT value FROM outbox AS entry, json_each(entry.parent_ids)
      WHERE entry.entity_id = uploads.entity_id
    ))) AND (refusal_code IS NOT NULL OR failure_count > 0)
  )`;

/** Lists every unsent file, oldest first. */
export const listUnsentUploads = (database) =>
  database.selectRows(`${QUEUE_ITEMS_SQL} WHERE ${IS_UNSENT_SQL} ORDER BY uploads.sequence`);

/** Returns a saved file of this phone, sent or not. */
export const getQueueItem = (database, { id }) =>
  database.selectRow(`${QUEUE_ITEMS_SQL} WHERE uploads.id = ? AND uploads.state != 'saving'`, [id]);

/** Counts the rows of the Uploads screen: the unsent files and the refused creates. */
export const countUnsentItems = async (database) => {
  const row = await database.selectRow(
    `SELECT (SELECT count(*) FROM uploads WHERE ${IS_UNSENT_SQL})
       + (SELECT count(*) FROM outbox WHERE ${IS_REFUSED_CREATE_SQL}) AS count`,
  );
  return row.count;
};

/** Counts the captures acknowledged since sinceMs, and lists the latest of them. */
export const getUploadedSummary = async (database, { sinceMs, limit }) => {
  const condition = `uploads.state = 'uploaded' AND uploaded_at_ms >= ? AND ${IS_CAPTURE_SQL}
    AND uploads.deleted_at_ms IS NULL`;
  const { count } = await database.selectRow(
    `SELECT count(*) AS count FROM uploads WHERE ${condition}`,
    [sinceMs],
  );
  const latestUploads = await database.selectRows(
    `${QUEUE_ITEMS_SQL} WHERE ${condition} ORDER BY uploaded_at_ms DESC LIMIT ?`,
    [sinceMs, limit],
  );
  return { count, latestUploads };
};

/** Lists this phone's unsent captures of a team, or of one of its projects. */
export const listUnsentCaptures = (database, { teamId, projectId = null }) =>
  database.selectRows(
    `SELECT id, taken_at AS takenAt FROM (${UNSENT_CAPTURES_SQL})
     WHERE team_id = ?1 AND (?2 IS NULL OR project_id = ?2) ORDER BY taken_at_ms`,
    [teamId, projectId],
  );

export const countUnsentCapturesByProject = (database, { teamId }) =>
  database.selectRows(
    `SELECT project_id AS projectId, count(*) AS count,
       strftime('%Y-%m-%dT%H:%M:%SZ', min(created_at_ms) / 1000, 'unixepoch') AS since
     FROM (${UNSENT_CAPTURES_SQL}) WHERE team_id = ? GROUP BY project_id ORDER BY project_id`,
    [teamId],
  );
