/** Returns the SQL expression for a capture's files, as a JSON object by variant. */
export const buildRenditionFilesSql = (captureIdSql) => `(
  SELECT json_group_object(variant, json_object('path', path, 'renditionKey', rendition_key))
  FROM rendition_files WHERE capture_id = ${captureIdSql}
)`;

export const upsertRenditionFile = (database, file) =>
  database.runStatement(
    `INSERT OR REPLACE INTO rendition_files
       (capture_id, variant, team_id, rendition_key, path, size_bytes)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [file.captureId, file.variant, file.teamId, file.renditionKey, file.path, file.sizeBytes],
  );

export const getRenditionFile = (database, { captureId, variant }) =>
  database.selectRow(
    `SELECT path, rendition_key AS renditionKey FROM rendition_files
     WHERE capture_id = ? AND variant = ?`,
    [captureId, variant],
  );

/** Lists the files of captures that have left the phone with their originals, and are no cover. */
export const listOrphanedRenditionFiles = (database) =>
  database.selectRows(
    `SELECT capture_id AS captureId, variant, path FROM rendition_files AS file
     WHERE NOT EXISTS (SELECT 1 FROM captures WHERE team_id = file.team_id AND id = capture_id)
       AND NOT EXISTS (SELECT 1 FROM uploads WHERE id = capture_id)
       AND capture_id NOT IN (
         SELECT cover_id FROM projects INDEXED BY projects_by_activity WHERE cover_id IS NOT NULL
       )`,
  );

export const deleteRenditionRows = (database, files) =>
  database.runStatement(
    `DELETE FROM rendition_files WHERE (capture_id, variant) IN (
       SELECT value ->> 'captureId', value ->> 'variant' FROM json_each(?)
     )`,
    [JSON.stringify(files)],
  );
