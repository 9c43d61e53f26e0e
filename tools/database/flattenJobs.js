// A job lapses once its annotation has been replaced or has its flattened copy.
const OPEN_JOBS_SQL = `
  SELECT flatten_jobs.*, body, is_uploaded,
    (SELECT path FROM uploads WHERE id = capture_id) AS original_path
  FROM flatten_jobs
  CROSS JOIN captures ON captures.team_id = flatten_jobs.team_id AND captures.id = capture_id
  WHERE body ->> '$.annotation.id' = annotation_id
    AND body ->> '$.annotation.uploadState' != 'uploaded'
    AND NOT EXISTS (SELECT 1 FROM uploads WHERE id = annotation_id AND state != 'saving')`;

export const upsertFlattenJob = (database, { teamId, captureId, annotationId }) =>
  database.runStatement(
    'INSERT OR REPLACE INTO flatten_jobs (capture_id, team_id, annotation_id) VALUES (?, ?, ?)',
    [captureId, teamId, annotationId],
  );

export const hasFlattenJobs = async (database, { teamId }) =>
  Boolean(await database.selectRow(`SELECT 1 FROM (${OPEN_JOBS_SQL}) WHERE team_id = ?`, [teamId]));

/** Returns the oldest due job whose photo is on the phone or may be downloaded now. */
export const findRunnableFlattenJob = async (database, { teamId, nowMs, canDownload }) => {
  const row = await database.selectRow(
    `SELECT capture_id AS captureId, annotation_id AS annotationId, failure_count AS failureCount,
       original_path AS originalPath, body ->> '$.annotation.layer' AS layer
     FROM (${OPEN_JOBS_SQL})
     WHERE retry_at_ms <= ?1 AND team_id = ?2 AND (original_path IS NOT NULL OR (?3 AND is_uploaded))
     ORDER BY annotation_id LIMIT 1`,
    [nowMs, teamId, Number(canDownload)],
  );
  return row ? { ...row, layer: JSON.parse(row.layer) } : null;
};

export const markFlattenJobFailed = (database, { annotationId, failureCount, retryAtMs }) =>
  database.runStatement(
    'UPDATE flatten_jobs SET failure_count = ?, retry_at_ms = ? WHERE annotation_id = ?',
    [failureCount, retryAtMs, annotationId],
  );

export const deleteFlattenJob = (database, { annotationId }) =>
  database.runStatement('DELETE FROM flatten_jobs WHERE annotation_id = ?', [annotationId]);
