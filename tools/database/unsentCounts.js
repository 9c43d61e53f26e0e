/** Lists the teammates whose phones still hold captures of a project, longest waiting first. */
export const listTeammateUnsentCounts = (database, { teamId, projectId, userId }) =>
  database.selectRows(
    `SELECT memberships.id AS userId, body ->> 'displayName' AS displayName,
       sum(value ->> 'count') AS count, min(value ->> 'since') AS since
     FROM memberships JOIN json_each(body, '$.unsentCaptures')
     WHERE team_id = ? AND value ->> 'projectId' = ? AND memberships.id != ?
     GROUP BY memberships.id ORDER BY since`,
    [teamId, projectId, userId],
  );
