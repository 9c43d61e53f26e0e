import { CLEAR_BACK_OFF_SQL, IS_DUE_SQL } from './backOff';

const ENTRY_COLUMNS = `id, idempotency_key AS idempotencyKey, team_id AS teamId,
  entity_type AS entityType, entity_id AS entityId, operation, payload,
  refusal_code AS refusalCode, failure_count AS failureCount`;

// A rename or deletion changes which tag a name refers to, so these wait for the earlier ones.
const TAG_OPERATIONS_SQL = `'addCaptureTag', 'removeCaptureTag', 'renameTag', 'deleteTag'`;

const selectEntries = async (database, clauses, params) => {
  const rows = await database.selectRows(`SELECT ${ENTRY_COLUMNS} FROM outbox ${clauses}`, params);
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
};

export const insertOutboxEntry = (database, entry) =>
  database.runStatement(
    `INSERT INTO outbox
       (idempotency_key, team_id, entity_type, entity_id, operation, is_create, parent_ids, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.idempotencyKey,
      entry.teamId,
      entry.entityType,
      entry.entityId,
      entry.operation,
      Number(entry.isCreate),
      JSON.stringify(entry.parentIds),
      JSON.stringify(entry.payload),
    ],
  );

/** Lists entries in sending order: a create that was queued again still precedes the edits. */
export const listEntityEntries = (database, { teamId, entityType, entityIds }) =>
  selectEntries(
    database,
    `WHERE entity_id IN (SELECT value FROM json_each(?)) AND team_id = ? AND entity_type = ?
     ORDER BY is_create DESC, id`,
    [JSON.stringify(entityIds), teamId, entityType],
  );

export const listTeamEntries = (database, { teamId }) =>
  selectEntries(database, 'WHERE team_id = ? ORDER BY id', [teamId]);

/** Lists the entries that create a record in, or move one to, any of projectIds. */
export const listEntriesForProjects = (database, { teamId, projectIds }) =>
  selectEntries(
    database,
    `WHERE team_id = ? AND payload ->> 'projectId' IN (SELECT value FROM json_each(?))`,
    [teamId, JSON.stringify(projectIds)],
  );

export const getCreateEntry = async (database, { entityId }) => {
  const entries = await selectEntries(database, 'WHERE entity_id = ? AND is_create', [entityId]);
  return entries[0] ?? null;
};

export const hasOutboxEntries = async (database, { entityId }) =>
  Boolean(await database.selectRow('SELECT 1 FROM outbox WHERE entity_id = ?', [entityId]));

/** Lists the captures that the server has, with an edit that it doesn't. */
export const listEditedCaptureIds = async (database, { teamId }) => {
  const rows = await database.selectRows(
    `SELECT entity_id AS id FROM outbox WHERE team_id = ? AND entity_type = 'capture'
     GROUP BY entity_id HAVING NOT max(is_create)`,
    [teamId],
  );
  return rows.map(({ id }) => id);
};

/** Matches the refused creates that have no file, and so no row in `uploads`. */
export const IS_REFUSED_CREATE_SQL = `outbox.refusal_code IS NOT NULL
  AND NOT EXISTS (SELECT 1 FROM uploads WHERE uploads.id = outbox.entity_id)`;

export const listRefusedCreates = (database) =>
  selectEntries(database, `WHERE ${IS_REFUSED_CREATE_SQL} ORDER BY id`);

/**
 * Returns the oldest due entry that waits for no other entry on its entity, for no create that it
 * refers to, and for no Wi-Fi rule. That rule holds only a create: the server may have a file whose
 * acknowledgement was lost, and a team-only mark for it must not wait.
 */
export const findSendableEntry = async (database, { nowMs, isMediaAllowed, excludedIds }) => {
  const entries = await selectEntries(
    database,
    `WHERE ${IS_DUE_SQL}
       AND id NOT IN (SELECT value FROM json_each(?3))
       AND id = (
         SELECT first.id FROM outbox AS first WHERE first.entity_id = outbox.entity_id
         ORDER BY first.is_create DESC, first.id LIMIT 1
       )
       AND NOT EXISTS (
         SELECT 1 FROM json_each(outbox.parent_ids) AS parent_id
         JOIN outbox AS parent ON parent.entity_id = parent_id.value AND parent.is_create
       )
       AND NOT (operation IN (${TAG_OPERATIONS_SQL}) AND EXISTS (
         SELECT 1 FROM outbox AS earlier WHERE earlier.entity_type = 'tag' AND earlier.id < outbox.id
       ))
       AND (?2 OR NOT is_create OR NOT EXISTS (
         SELECT 1 FROM uploads
         WHERE uploads.id = outbox.entity_id AND state != 'uploaded' AND NOT is_cellular_allowed
       ))
     ORDER BY id LIMIT 1`,
    [nowMs, Number(isMediaAllowed), JSON.stringify(excludedIds)],
  );
  return entries[0] ?? null;
};

export const deleteOutboxEntry = (database, { id }) =>
  database.runStatement('DELETE FROM outbox WHERE id = ?', [id]);

/** Deletes the entries on the entity with this id, and the entry that creates a child with it. */
export const deleteEntriesOfRecord = (database, { id }) =>
  database.runStatement(`DELETE FROM outbox WHERE entity_id = ?1 OR payload ->> 'id' = ?1`, [id]);

export const recordEntryBaseVersion = (database, { id }) =>
  database.runStatement(
    `UPDATE outbox SET base_version = coalesce((
       SELECT version FROM server_copies
       WHERE (team_id, entity_type, entity_id) = (outbox.team_id, outbox.entity_type, outbox.entity_id)
     ), 0)
     WHERE id = ? AND base_version IS NULL`,
    [id],
  );

/** Deletes an entity's moves into projects that the server doesn't have yet. */
export const deleteBlockedMoves = (database, { entityId }) =>
  database.runStatement(
    `DELETE FROM outbox WHERE entity_id = ? AND NOT is_create
       AND payload ->> 'projectId' IN (SELECT entity_id FROM outbox WHERE operation = 'createProject')`,
    [entityId],
  );

export const markEntryRefused = (database, { id, refusalCode }) =>
  database.runStatement('UPDATE outbox SET refusal_code = ? WHERE id = ?', [refusalCode, id]);

export const markEntryFailed = (database, { id, failureCount, failedAtMs, retryAtMs }) =>
  database.runStatement(
    'UPDATE outbox SET failure_count = ?, failed_at_ms = ?, retry_at_ms = ? WHERE id = ?',
    [failureCount, failedAtMs, retryAtMs, id],
  );

export const replaceEntryPayload = (database, { id, payload, parentIds }) =>
  database.runStatement(
    `UPDATE outbox SET payload = ?, parent_ids = ?, ${CLEAR_BACK_OFF_SQL} WHERE id = ?`,
    [JSON.stringify(payload), JSON.stringify(parentIds), id],
  );

export const clearEntryBackOff = (database, { entityIds }) =>
  database.runStatement(
    `UPDATE outbox SET ${CLEAR_BACK_OFF_SQL} WHERE entity_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entityIds)],
  );

export const hasEntryCreatingRecord = async (database, { id, entityId, operation }) => {
  const row = await database.selectRow(
    `SELECT 1 FROM outbox WHERE entity_id = ? AND operation = ? AND payload ->> 'id' = ?`,
    [entityId, operation, id],
  );
  return Boolean(row);
};
