export const markProjectOpened = (database, { projectId, nowMs }) =>
  database.runStatement(
    `INSERT INTO project_preferences (project_id, opened_at_ms) VALUES (?1, ?2)
     ON CONFLICT DO UPDATE SET opened_at_ms = ?2`,
    [projectId, nowMs],
  );
