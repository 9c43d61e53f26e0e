import { parseEntityRow } from './entities';

/**
 * Lists a project's files, newest first, each with `originalPath` if this phone holds it. A
 * teammate's file is left out until it reaches the server.
 */
export const listAttachments = async (database, { teamId, projectId }) => {
  const rows = await database.selectRows(
    `SELECT body, uploads.path AS originalPath
     FROM attachments LEFT JOIN uploads ON uploads.id = attachments.id
     WHERE attachments.team_id = ? AND project_id = ?
       AND (body ->> 'uploadState' = 'uploaded' OR uploads.id IS NOT NULL)
     ORDER BY unixepoch(body ->> 'createdAt', 'subsec') DESC, attachments.id DESC`,
    [teamId, projectId],
  );
  return rows.map((row) => ({ ...parseEntityRow(row), originalPath: row.originalPath }));
};
