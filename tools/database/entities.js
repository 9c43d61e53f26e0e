import { buildSearchText } from '../domain/searchText';

const TEAM_SCOPE_TABLES = {
  team: 'teams',
  membership: 'memberships',
  project: 'projects',
  tag: 'tags',
  checklistTemplate: 'checklist_templates',
};

const PROJECT_SCOPE_TABLES = {
  capture: 'captures',
  checklist: 'checklists',
  activity: 'activities',
  attachment: 'attachments',
};

const TABLES = { ...TEAM_SCOPE_TABLES, ...PROJECT_SCOPE_TABLES };

export const ENTITY_TYPES = Object.keys(TABLES);

export const parseEntityRow = (row) => JSON.parse(row.body);

export const getEntity = async (database, { teamId, entityType, id }) => {
  const row = await database.selectRow(
    `SELECT body FROM ${TABLES[entityType]} WHERE team_id = ? AND id = ?`,
    [teamId, id],
  );
  return row ? parseEntityRow(row) : null;
};

export const listEntities = async (database, { teamId, entityType }) => {
  const rows = await database.selectRows(
    `SELECT body FROM ${TABLES[entityType]} WHERE team_id = ? ORDER BY id`,
    [teamId],
  );
  return rows.map(parseEntityRow);
};

export const upsertEntities = (database, { teamId, entityType, entities }) => {
  const rows = entities.map((entity) => ({
    entity,
    searchText: buildSearchText(entityType, entity),
  }));
  return database.runStatement(
    `INSERT INTO ${TABLES[entityType]} (team_id, id, search_text, body)
     SELECT ?, value ->> '$.entity.id', value ->> 'searchText', value ->> 'entity'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET search_text = excluded.search_text, body = excluded.body
     WHERE body != excluded.body`,
    [teamId, JSON.stringify(rows)],
  );
};

export const deleteEntities = (database, { teamId, entityType, entityIds }) =>
  database.runStatement(
    `DELETE FROM ${TABLES[entityType]}
     WHERE team_id = ? AND id IN (SELECT value FROM json_each(?))`,
    [teamId, JSON.stringify(entityIds)],
  );

export const deleteProjectEntities = async (database, { teamId, projectId }) => {
  for (const table of Object.values(PROJECT_SCOPE_TABLES)) {
    await database.runStatement(`DELETE FROM ${table} WHERE team_id = ? AND project_id = ?`, [
      teamId,
      projectId,
    ]);
  }
};

export const deleteTeamEntities = async (database, { teamId }) => {
  for (const table of Object.values(TABLES)) {
    await database.runStatement(`DELETE FROM ${table} WHERE team_id = ?`, [teamId]);
  }
};
