const MAX_COVER_COUNT = 500;

// In every statement here, parameter ?1 is teamId.

// A cover's capture may be newer than its project's row, so a held capture's key comes first.
const COVERS_SQL = `
  SELECT cover_id AS capture_id, 'thumbnail' AS variant,
    coalesce(captures.rendition_key, projects.body ->> '$.cover.renditionKey') AS rendition_key
  FROM projects LEFT JOIN captures ON captures.team_id = ?1 AND captures.id = cover_id
  WHERE projects.team_id = ?1 AND status = 'active' AND cover_id IS NOT NULL
  ORDER BY active_at_ms DESC LIMIT ${MAX_COVER_COUNT}`;

const KEPT_PROJECT_IDS_SQL = 'SELECT project_id FROM project_preferences WHERE is_kept_offline';

const KEPT_RENDITIONS_SQL = `
  SELECT captures.id AS capture_id, variants.value AS variant, rendition_key, project_id, taken_at_ms
  FROM captures, json_each('["thumbnail", "preview"]') AS variants
  WHERE team_id = ?1 AND project_id IN (${KEPT_PROJECT_IDS_SQL}) AND rendition_key IS NOT NULL`;

// The unary plus keeps SQLite on the time index, where LIMIT ends the scan early.
const ACTIVE_THUMBNAILS_SQL = `
  SELECT id AS capture_id, 'thumbnail' AS variant, rendition_key, taken_at_ms FROM captures
  WHERE team_id = ?1
    AND +project_id IN (
      SELECT id FROM projects INDEXED BY projects_by_activity WHERE team_id = ?1 AND status = 'active'
    )`;

// A thumbnail that the phone made has no key, and shows the capture with no annotation.
const IS_HELD_SQL = `EXISTS (
  SELECT 1 FROM rendition_files AS file
  WHERE file.capture_id = rendition.capture_id AND file.variant = rendition.variant
    AND coalesce(file.rendition_key, file.capture_id) = rendition.rendition_key
)`;

const selectMissing = (
  database,
  renditionsSql,
  { teamId, excludedIds, limit, clauses = '', params = [] },
) =>
  database.selectRows(
    `SELECT capture_id AS captureId, variant, rendition_key AS renditionKey
     FROM (${renditionsSql}) AS rendition
     WHERE rendition_key IS NOT NULL AND NOT ${IS_HELD_SQL}
       AND capture_id NOT IN (SELECT value FROM json_each(?2))
     ${clauses} LIMIT ?3`,
    [teamId, JSON.stringify(excludedIds), limit, ...params],
  );

export const listMissingCovers = (database, query) => selectMissing(database, COVERS_SQL, query);

export const listMissingKeptRenditions = (database, query) =>
  selectMissing(database, KEPT_RENDITIONS_SQL, {
    ...query,
    clauses: `ORDER BY variant = 'preview', taken_at_ms DESC`,
  });

/** Lists the thumbnails of active projects that are missing or outdated, newest first. */
export const listMissingThumbnails = (database, { minTakenAtMs, ...query }) =>
  selectMissing(database, ACTIVE_THUMBNAILS_SQL, {
    ...query,
    clauses: 'AND taken_at_ms >= ?4 ORDER BY taken_at_ms DESC',
    params: [minTakenAtMs],
  });

// The downloaded files that are neither a cover nor part of a project that is kept offline.
const FROM_BUDGETED_FILES_SQL = `
  FROM rendition_files AS file
  CROSS JOIN captures INDEXED BY captures_by_id ON captures.team_id = ?1 AND id = capture_id
  WHERE file.rendition_key IS NOT NULL AND project_id NOT IN (${KEPT_PROJECT_IDS_SQL})
    AND (variant = 'preview' OR capture_id NOT IN (SELECT capture_id FROM (${COVERS_SQL})))`;

/** Returns the capture time at which the thumbnails, counted newest first, reach budgetBytes. */
export const getBudgetCutoffMs = async (database, { teamId, budgetBytes }) => {
  const { cutoffMs } = await database.selectRow(
    `SELECT max(taken_at_ms) AS cutoffMs FROM (
       SELECT taken_at_ms, sum(size_bytes) OVER (ORDER BY taken_at_ms DESC) AS cumulative_bytes
       ${FROM_BUDGETED_FILES_SQL} AND variant = 'thumbnail'
     ) WHERE cumulative_bytes >= ?2`,
    [teamId, budgetBytes],
  );
  return cutoffMs ?? Number.MIN_SAFE_INTEGER;
};

/** Lists the thumbnails from before minTakenAtMs, and the previews that are no longer kept. */
export const listSurplusFiles = (database, { teamId, minTakenAtMs }) =>
  database.selectRows(
    `SELECT capture_id AS captureId, variant, path ${FROM_BUDGETED_FILES_SQL}
       AND (variant = 'preview' OR taken_at_ms < ?2)`,
    [teamId, minTakenAtMs],
  );

/** Lists the projects that are kept offline, with the progress and size of their downloads. */
export const listKeptProjects = (database, { teamId }) =>
  database.selectRows(
    `SELECT id, body ->> 'name' AS name, body ->> 'address' AS address,
       coalesce(file_count, 0) AS fileCount, coalesce(held_count, 0) AS heldCount,
       coalesce(size_bytes, 0) AS sizeBytes
     FROM projects LEFT JOIN (
       SELECT project_id, count(*) AS file_count, sum(${IS_HELD_SQL}) AS held_count,
         sum(size_bytes) AS size_bytes
       FROM (${KEPT_RENDITIONS_SQL}) AS rendition
       LEFT JOIN rendition_files USING (capture_id, variant)
       GROUP BY project_id
     ) ON project_id = id
     WHERE team_id = ?1 AND id IN (${KEPT_PROJECT_IDS_SQL}) ORDER BY active_at_ms DESC`,
    [teamId],
  );
