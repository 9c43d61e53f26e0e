import { MAX_ATTEMPT_COUNT, MAX_CHUNK_SIZE_BYTES } from '../domain/retryPolicy';
import { CLEAR_BACK_OFF_SQL, IS_DUE_SQL } from './backOff';

const UPLOAD_COLUMNS = `id, team_id AS teamId, kind, entity_id AS entityId, path, state,
  size_bytes AS sizeBytes, received_bytes AS receivedBytes, chunk_size_bytes AS chunkSizeBytes,
  is_cellular_allowed AS isCellularAllowed, refusal_code AS refusalCode,
  failure_count AS failureCount, created_at_ms AS createdAtMs, deleted_at_ms AS deletedAtMs,
  operation, payload`;

const selectUploads = async (database, clauses, params) => {
  const rows = await database.selectRows(
    `SELECT ${UPLOAD_COLUMNS} FROM uploads ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    isCellularAllowed: Boolean(row.isCellularAllowed),
    payload: JSON.parse(row.payload),
  }));
};

export const getUpload = async (database, { id }) => {
  const uploads = await selectUploads(database, 'WHERE id = ?', [id]);
  return uploads[0] ?? null;
};

export const listUploadsInState = (database, { state }) =>
  selectUploads(database, 'WHERE state = ? ORDER BY sequence', [state]);

/** Lists the files that the server of this epoch has confirmed: the only ones safe to delete. */
export const listConfirmedUploads = (database, { teamId, epoch }) =>
  selectUploads(database, `WHERE state = 'uploaded' AND team_id = ? AND epoch = ?`, [
    teamId,
    epoch,
  ]);

/** Lists the saved files that the server of this epoch has not confirmed. */
export const listUnconfirmedUploads = (database, { teamId, epoch }) =>
  selectUploads(
    database,
    `WHERE team_id = ? AND state != 'saving' AND epoch IS NOT ? AND deleted_at_ms IS NULL
     ORDER BY sequence`,
    [teamId, epoch],
  );

export const listVoidedUploads = (database, { teamId, epoch }) =>
  selectUploads(
    database,
    `WHERE state = 'uploaded' AND team_id = ? AND epoch != ? AND deleted_at_ms IS NULL
     ORDER BY sequence`,
    [teamId, epoch],
  );

export const listPendingAnnotationUploads = (database, { captureId }) =>
  selectUploads(database, `WHERE entity_id = ? AND kind = 'annotation' AND state = 'pending'`, [
    captureId,
  ]);

/** Leaves out a file whose deletion is still on its way, since the server may refuse that. */
export const listUploadsDeletedBefore = (database, { timestampMs }) =>
  selectUploads(
    database,
    `WHERE deleted_at_ms < ? AND entity_id NOT IN (
       SELECT entity_id FROM outbox GROUP BY entity_id HAVING count(refusal_code) = 0
     )`,
    [timestampMs],
  );

/** Returns the oldest due upload whose entity has no outbox entry left. */
export const findSendableUpload = async (database, { nowMs, isMediaAllowed, excludedIds }) => {
  const uploads = await selectUploads(
    database,
    `WHERE state = 'pending' AND deleted_at_ms IS NULL
       AND ${IS_DUE_SQL} AND failure_count < ${MAX_ATTEMPT_COUNT}
       AND (?2 OR is_cellular_allowed)
       AND id NOT IN (SELECT value FROM json_each(?3))
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE outbox.entity_id = uploads.entity_id)
     ORDER BY sequence LIMIT 1`,
    [nowMs, Number(isMediaAllowed), JSON.stringify(excludedIds)],
  );
  return uploads[0] ?? null;
};

export const insertSavingUpload = (database, upload) =>
  database.runStatement(
    `INSERT INTO uploads
       (id, team_id, kind, entity_id, path, state, chunk_size_bytes, created_at_ms, operation, payload)
     VALUES (?, ?, ?, ?, ?, 'saving', ?, ?, ?, ?)`,
    [
      upload.id,
      upload.teamId,
      upload.kind,
      upload.entityId,
      upload.path,
      MAX_CHUNK_SIZE_BYTES,
      upload.createdAtMs,
      upload.operation,
      JSON.stringify(upload.payload),
    ],
  );

export const markUploadPending = (database, { id, payload, receivedBytes = 0 }) =>
  database.runStatement(
    `UPDATE uploads SET state = 'pending', size_bytes = ?, payload = ?, received_bytes = ?,
       uploaded_at_ms = NULL, epoch = NULL, ${CLEAR_BACK_OFF_SQL}
     WHERE id = ?`,
    [payload.sizeBytes, JSON.stringify(payload), receivedBytes, id],
  );

export const markChunkReceived = (database, { id, receivedBytes }) =>
  database.runStatement(
    `UPDATE uploads SET received_bytes = ?, ${CLEAR_BACK_OFF_SQL} WHERE id = ?`,
    [receivedBytes, id],
  );

export const markUploadAcknowledged = (database, { id, epoch, nowMs }) =>
  database.runStatement(
    `UPDATE uploads SET state = 'uploaded', received_bytes = size_bytes, epoch = ?,
       uploaded_at_ms = ?, is_cellular_allowed = 0, ${CLEAR_BACK_OFF_SQL}
     WHERE id = ?`,
    [epoch, nowMs, id],
  );

export const markUploadRefused = (database, { id, refusalCode }) =>
  database.runStatement('UPDATE uploads SET refusal_code = ?, received_bytes = 0 WHERE id = ?', [
    refusalCode,
    id,
  ]);

export const markUploadFailed = (database, { id, failureCount, failedAtMs, retryAtMs }) =>
  database.runStatement(
    'UPDATE uploads SET failure_count = ?, failed_at_ms = ?, retry_at_ms = ? WHERE id = ?',
    [failureCount, failedAtMs, retryAtMs, id],
  );

export const setUploadChunkSize = (database, { id, chunkSizeBytes }) =>
  database.runStatement(
    'UPDATE uploads SET chunk_size_bytes = ?1 WHERE id = ?2 AND chunk_size_bytes != ?1',
    [chunkSizeBytes, id],
  );

export const clearUploadBackOff = (database, { id }) =>
  database.runStatement(`UPDATE uploads SET ${CLEAR_BACK_OFF_SQL} WHERE id = ?`, [id]);

export const allowCellularForPendingUploads = (database) =>
  database.runStatement(
    `UPDATE uploads SET is_cellular_allowed = 1 WHERE state = 'pending' AND deleted_at_ms IS NULL`,
  );

/** Holds back an entity's files while it is in the trash, and keeps `entity` to restore it from. */
export const markUploadsDeleted = (database, { entityId, entity, nowMs }) =>
  database.runStatement(
    'UPDATE uploads SET deleted_at_ms = ?, deleted_entity = ? WHERE entity_id = ?',
    [nowMs, entity && JSON.stringify(entity), entityId],
  );

export const markUploadsRestored = (database, { entityId }) =>
  database.runStatement(
    'UPDATE uploads SET deleted_at_ms = NULL, deleted_entity = NULL WHERE entity_id = ?',
    [entityId],
  );

/**
 * Keeps what a later create needs of captures that the phone may stop following: their project, their
 * team-only mark, and that a teammate took them out of the trash.
 */
export const copyCaptureStateToUploads = (database, { teamId, captureIds }) =>
  database.runStatement(
    `UPDATE uploads SET
       payload = json_set(payload, '$.projectId', project_id, '$.isInternal', body -> 'isInternal'),
       deleted_at_ms = iif(state = 'uploaded', NULL, deleted_at_ms)
     FROM captures
     WHERE uploads.id IN (SELECT value FROM json_each(?)) AND captures.team_id = ?
       AND captures.id = uploads.id AND (
         payload ->> 'projectId' != project_id OR deleted_at_ms IS NOT NULL
         OR coalesce(payload ->> 'isInternal', false) != body ->> 'isInternal'
       )`,
    [JSON.stringify(captureIds), teamId],
  );

export const deleteUpload = (database, { id }) =>
  database.runStatement('DELETE FROM uploads WHERE id = ?', [id]);
