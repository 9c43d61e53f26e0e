import { isSameAddress } from '../domain/isSameAddress';
import { splitSearchWords } from '../domain/searchText';
import { buildRenditionFilesSql } from './renditionFiles';
import { UNSENT_CAPTURES_SQL } from './uploadQueue';

const METERS_PER_DEGREE = 111_000;

// With a single max(), SQLite takes the other columns from the row that holds the maximum.
const UNSENT_SUMMARY_SQL = `
  SELECT project_id, count(*) AS count, max(taken_at_ms) AS taken_at_ms, taken_at, id AS capture_id
  FROM (${UNSENT_CAPTURES_SQL}) GROUP BY project_id`;

// How pending moves, deletions and restores will change each project's count of uploaded captures.
const COUNT_CHANGES_SQL = `
  WITH edited AS (SELECT DISTINCT entity_id FROM outbox WHERE entity_type = 'capture')
  SELECT project_id, sum(change) AS change FROM (
    SELECT scope_id AS project_id, -1 AS change FROM server_copies
    WHERE team_id = ?1 AND entity_type = 'capture' AND entity_id IN edited
      AND body ->> 'uploadState' = 'uploaded'
    UNION ALL
    SELECT project_id, 1 FROM captures WHERE team_id = ?1 AND id IN edited AND is_uploaded
  ) GROUP BY project_id`;

// Null unless the project has been pulled. Unlike the server's count, it already includes the edits
// that were acknowledged since the last pull.
const HELD_COUNT_SQL = `
  SELECT (SELECT count(*) FROM captures WHERE team_id = ?1 AND project_id = scope_id AND is_uploaded)
  FROM sync_scopes WHERE scope_id = projectId AND content_version IS NOT NULL`;

// Parameter ?2 is a JSON array of words. A word may also match a value scanned into a checklist.
const MATCHES_SEARCH_SQL = `NOT EXISTS (
  SELECT 1 FROM json_each(?2) AS word
  WHERE projects.search_text NOT LIKE '% ' || word.value || '%' AND NOT EXISTS (
    SELECT 1 FROM checklists
    WHERE checklists.team_id = ?1 AND checklists.project_id = projects.id
      AND checklists.search_text LIKE '% ' || word.value || '%'
  )
)`;

// The server's cover does not reflect a choice that is still in the outbox.
const CHOSEN_COVER_ID_SQL = `
  SELECT id FROM captures
  WHERE team_id = ?1 AND id = projects.body ->> 'coverCaptureId' AND project_id = projects.id`;

const RECENCY_ORDER_SQL = 'max(active_at_ms, coalesce(unsent.taken_at_ms, 0)) DESC, projects.id';

// The server's count, cover and time don't include the captures that are still on this phone.
const parseProjectRow = (row) => {
  // These rise with each change inside the project, which would render its screens again.
  const { version, contentVersion, ...project } = JSON.parse(row.body);
  const uploadedCount = row.heldCount ?? Math.max(0, project.captureCount + row.countChange);
  const captureCount = uploadedCount + row.unsentCount;
  const cover = {
    id: row.coverId,
    renditionKey: row.coverId === project.cover?.id ? project.cover.renditionKey : null,
    renditionFiles: JSON.parse(row.coverFiles),
    ...JSON.parse(row.coverFields),
  };
  return {
    ...project,
    captureCount,
    unsentCount: row.unsentCount,
    lastCaptureAt: row.isUnsentNewest ? row.unsentTakenAt : project.lastCaptureAt,
    cover: row.coverId && captureCount > 0 ? cover : null,
  };
};

const selectProjects = async (database, clauses, params) => {
  const rows = await database.selectRows(
    `WITH unsent AS (${UNSENT_SUMMARY_SQL}), count_changes AS (${COUNT_CHANGES_SQL})
     SELECT *, ${buildRenditionFilesSql('coverId')} AS coverFiles, (${HELD_COUNT_SQL}) AS heldCount, (
       SELECT json_object(
         'renditionKey', captures.body -> 'renditionKey', 'annotation', captures.body -> 'annotation'
       ) FROM captures WHERE captures.team_id = ?1 AND captures.id = coverId
     ) AS coverFields
     FROM (
       SELECT projects.id AS projectId, body,
         coalesce(unsent.count, 0) AS unsentCount, unsent.taken_at AS unsentTakenAt,
         coalesce(count_changes.change, 0) AS countChange,
         unsent.taken_at_ms >= active_at_ms AS isUnsentNewest,
         coalesce((${CHOSEN_COVER_ID_SQL}), body ->> '$.cover.id', unsent.capture_id) AS coverId
       FROM projects LEFT JOIN unsent ON unsent.project_id = projects.id
       LEFT JOIN count_changes ON count_changes.project_id = projects.id
       WHERE projects.team_id = ?1 ${clauses}
     )`,
    params,
  );
  return rows.map(parseProjectRow);
};

export const getProject = async (database, { teamId, projectId = null }) => {
  const projects = await selectProjects(database, 'AND projects.id = ?2', [teamId, projectId]);
  return projects[0] ?? null;
};

/** Lists projects by their latest capture, or by creation where they have none. */
export const listProjects = (database, { teamId, status = 'active', search = '', limit = -1 }) =>
  // Only the first rows of the index and the projects with unsent captures need to be sorted.
  selectProjects(
    database,
    `AND projects.id IN (
       SELECT id FROM (
         SELECT id FROM projects WHERE team_id = ?1 AND status = ?3 AND ${MATCHES_SEARCH_SQL}
         ORDER BY active_at_ms DESC LIMIT ?4
       )
       UNION
       SELECT id FROM unsent CROSS JOIN projects ON team_id = ?1 AND id = unsent.project_id
       WHERE status = ?3 AND ${MATCHES_SEARCH_SQL}
     )
     ORDER BY ${RECENCY_ORDER_SQL} LIMIT ?4`,
    [teamId, JSON.stringify(splitSearchWords(search)), status, limit],
  );

const getLongitudeScale = (lat) => Math.cos((lat * Math.PI) / 180);

/** Lists active projects nearest first, then those without a pin by recency. */
export const listProjectsByDistance = (database, { teamId, lat, lng, search = '', limit = -1 }) =>
  selectProjects(
    database,
    `AND status = 'active' AND ${MATCHES_SEARCH_SQL}
     ORDER BY (lat - ?3) * (lat - ?3) + (lng - ?4) * (lng - ?4) * ?5 * ?5 NULLS LAST,
       ${RECENCY_ORDER_SQL}
     LIMIT ?6`,
    [teamId, JSON.stringify(splitSearchWords(search)), lat, lng, getLongitudeScale(lat), limit],
  );

/** Lists the active projects in the bounding box of a circle; callers measure exact distances. */
export const listProjectsAround = (database, { teamId, lat, lng, radiusM }) => {
  const latDelta = radiusM / METERS_PER_DEGREE;
  return selectProjects(
    database,
    `AND status = 'active' AND lat BETWEEN ?2 AND ?3
     AND min(abs(lng - ?4), 360 - abs(lng - ?4)) <= ?5`,
    [teamId, lat - latDelta, lat + latDelta, lng, latDelta / getLongitudeScale(lat)],
  );
};

export const countProjectsByStatus = async (database, { teamId }) => {
  const rows = await database.selectRows(
    'SELECT status, count(*) AS count FROM projects WHERE team_id = ? GROUP BY status',
    [teamId],
  );
  const counts = Object.fromEntries(rows.map((row) => [row.status, row.count]));
  return { active: 0, archived: 0, ...counts };
};

export const findProjectAtAddress = async (database, { teamId, address, excludedProjectId }) => {
  // Words may be abbreviated, but numbers are not, so the numbers narrow the candidates.
  const numbers = splitSearchWords(address).filter((word) => /^\d/.test(word));
  const candidates = await database.selectRows(
    `SELECT id, body ->> 'name' AS name, body ->> 'address' AS address FROM projects
     WHERE team_id = ?1 AND ${MATCHES_SEARCH_SQL}`,
    [teamId, JSON.stringify(numbers)],
  );
  return candidates.find(
    (project) => project.id !== excludedProjectId && isSameAddress(project.address, address),
  );
};
