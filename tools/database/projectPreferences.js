export const markProjectOpened = (database, { projectId, nowMs }) =>
  database.runStatement(
    `INSERT INTO project_preferences (project_id, opened_at_ms) VALUES (?1, ?2)
     ON CONFLICT DO UPDATE SET opened_at_ms = ?2`,
    [projectId, nowMs],
  );

/** Records that a library search stored captures of these projects. */
export const markProjectsSearched = (database, { projectIds, nowMs }) =>
  database.runStatement(
    `INSERT INTO project_preferences (project_id, searched_at_ms)
     SELECT value, ?2 FROM json_each(?1) WHERE true
     ON CONFLICT DO UPDATE SET searched_at_ms = ?2`,
    [JSON.stringify(projectIds), nowMs],
  );

export const markProjectKeptOffline = (database, { projectId, isKeptOffline }) =>
  database.runStatement(
    `INSERT INTO project_preferences (project_id, is_kept_offline) VALUES (?1, ?2)
     ON CONFLICT DO UPDATE SET is_kept_offline = ?2`,
    [projectId, Number(isKeptOffline)],
  );

export const isProjectKeptOffline = async (database, { projectId }) => {
  const row = await database.selectRow(
    'SELECT 1 FROM project_preferences WHERE project_id = ? AND is_kept_offline',
    [projectId],
  );
  return Boolean(row);
};
