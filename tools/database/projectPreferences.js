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
