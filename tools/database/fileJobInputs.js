// What a report or an export would leave out. A projectId of null stands for the whole team.

import { getProject } from './projects';
import { UNSENT_CAPTURES_SQL, UNSENT_FILES_SQL } from './uploadQueue';

const IS_IN_SCOPE_SQL = 'team_id = ?1 AND (?2 IS NULL OR project_id = ?2)';
const IS_INTERNAL_SQL = `coalesce(body ->> 'isInternal', false)`;

/** Lists the captures whose file is still on this phone or on a teammate's, oldest first. */
export const listPendingCaptures = (database, { teamId, projectId = null, withInternal = false }) =>
  database.selectRows(
    `SELECT id, body ->> 'takenAt' AS takenAt FROM captures
     WHERE ${IS_IN_SCOPE_SQL}
       AND (NOT is_uploaded OR id IN (SELECT id FROM (${UNSENT_CAPTURES_SQL})))
       AND (?3 OR NOT ${IS_INTERNAL_SQL})
     ORDER BY taken_at_ms`,
    [teamId, projectId, Number(withInternal)],
  );

/** Lists this phone's unsent project files, voice captions and markup, oldest first. */
export const listPendingFiles = (database, { teamId, projectId = null, withInternal = false }) =>
  database.selectRows(
    `SELECT id, kind, coalesce(payload ->> 'name', '') AS name FROM (${UNSENT_FILES_SQL})
     WHERE ${IS_IN_SCOPE_SQL} AND (?3 OR NOT ${IS_INTERNAL_SQL})
     ORDER BY sequence`,
    [teamId, projectId, Number(withInternal)],
  );

const countInternalCaptures = async (database, { teamId, projectId = null }) => {
  const row = await database.selectRow(
    `SELECT count(*) AS count FROM captures WHERE ${IS_IN_SCOPE_SQL} AND ${IS_INTERNAL_SQL}`,
    [teamId, projectId],
  );
  return row.count;
};

/** The project that an export of `scope` covers, if it covers only one, and what it leaves out. */
export const getExportPreview = async (database, scope) => ({
  project: await getProject(database, scope),
  internalCount: await countInternalCaptures(database, scope),
  pendingCaptures: await listPendingCaptures(database, scope),
  pendingFiles: await listPendingFiles(database, scope),
});

export const countProjectChecklists = async (database, { teamId, projectId }) => {
  const row = await database.selectRow(
    `SELECT count(*) AS count FROM checklists WHERE ${IS_IN_SCOPE_SQL}`,
    [teamId, projectId],
  );
  return row.count;
};
