/** Builds the copy of an entity that arrived in a reply instead of a pull. */
export const buildServerCopy = (teamId, entityType, entity) => ({
  entityType,
  entityId: entity.id,
  scopeId: entity.projectId ?? teamId,
  version: entity.version,
  entity: entity.deletedAt ? null : entity,
});

/**
 * Stores each of copies, [{entityId, scopeId, version, entity}], unless a higher version is held.
 * A null entity is a tombstone. At equal versions a tombstone from another scope is a move, so the
 * row wins; a tombstone from the same scope is a deletion, so the tombstone wins.
 */
export const upsertServerCopies = (database, { teamId, entityType, copies }) =>
  database.runStatement(
    `INSERT INTO server_copies (team_id, entity_type, entity_id, scope_id, version, body)
     SELECT ?, ?, value ->> 'entityId', value ->> 'scopeId', value ->> 'version', value ->> 'entity'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
     SET scope_id = excluded.scope_id, version = excluded.version, body = excluded.body
     WHERE excluded.version > version OR (
       excluded.version = version
       AND iif(excluded.scope_id = scope_id, body IS NOT NULL, excluded.body IS NOT NULL)
     )`,
    [teamId, entityType, JSON.stringify(copies)],
  );

/**
 * Turns a copy into a tombstone after the server confirmed an outbox entry's deletion without a
 * version. A copy that arrived since the first attempt may be a later restore, so pulls decide it.
 */
export const markServerCopyDeleted = (database, { id }) =>
  database.runStatement(
    `UPDATE server_copies SET body = NULL WHERE (team_id, entity_type, entity_id, version) = (
       SELECT team_id, entity_type, entity_id, base_version FROM outbox WHERE id = ?
     )`,
    [id],
  );

export const listServerEntities = async (database, { teamId, entityType, entityIds }) => {
  const rows = await database.selectRows(
    `SELECT body FROM server_copies
     WHERE team_id = ? AND entity_type = ? AND entity_id IN (SELECT value FROM json_each(?))
       AND body IS NOT NULL`,
    [teamId, entityType, JSON.stringify(entityIds)],
  );
  return rows.map((row) => JSON.parse(row.body));
};

export const deleteProjectServerCopies = async (database, { projectId }) => {
  // An entity with an unanswered edit keeps its version, or a replayed reply would bring it back.
  await database.runStatement(
    `UPDATE server_copies SET scope_id = '', body = NULL
     WHERE scope_id = ? AND entity_id IN (SELECT entity_id FROM outbox)`,
    [projectId],
  );
  await database.runStatement('DELETE FROM server_copies WHERE scope_id = ?', [projectId]);
};

export const deleteTeamServerCopies = (database, { teamId }) =>
  database.runStatement('DELETE FROM server_copies WHERE team_id = ?', [teamId]);
