import { MAX_USABLE_ACCURACY_M } from '../domain/distance';
import { buildRenditionFilesSql } from './renditionFiles';
import { attachTagNames } from './tags';

// A teammate's capture has nothing to show until its file reaches the server.
const FROM_VISIBLE_CAPTURES_SQL = `
  FROM captures LEFT JOIN uploads ON uploads.id = captures.id
  WHERE captures.team_id = ? AND (is_uploaded OR uploads.id IS NOT NULL)`;

const CAPTURE_COLUMNS = `body, uploads.path AS originalPath, uploads.state AS localUploadState,
  ${buildRenditionFilesSql('captures.id')} AS renditionFiles`;

const FILTER_COLUMNS = {
  projectId: 'project_id',
  authorId: 'author_id',
  area: 'area',
  stage: 'stage',
  siteDate: 'site_date',
  checklistItemId: 'checklist_item_id',
  beforeCaptureId: 'before_capture_id',
};

const buildFilter = (filters) => {
  const names = Object.keys(FILTER_COLUMNS).filter((name) => filters[name]);
  return {
    condition: names.map((name) => `AND ${FILTER_COLUMNS[name]} = ?`).join(' '),
    params: names.map((name) => filters[name]),
  };
};

const buildIdFilter = (captureIds) => ({
  condition: 'AND captures.id IN (SELECT value FROM json_each(?))',
  params: [JSON.stringify(captureIds)],
});

/**
 * Selects captures with the names of their `tags`, and with what the phone holds of each:
 * `isUnsent`, `originalPath`, and `renditionFiles` by variant. clauses continues a WHERE clause, so
 * it starts with AND or ORDER BY.
 */
export const selectCaptures = async (database, { teamId, clauses, params }) => {
  const rows = await database.selectRows(
    `SELECT ${CAPTURE_COLUMNS} ${FROM_VISIBLE_CAPTURES_SQL} ${clauses}`,
    [teamId, ...params],
  );
  const captures = rows.map((row) => ({
    ...JSON.parse(row.body),
    isUnsent: row.localUploadState === 'pending',
    originalPath: row.originalPath,
    renditionFiles: JSON.parse(row.renditionFiles),
  }));
  return attachTagNames(database, { teamId, captures });
};

/** Lists captures newest first, narrowed by any of the filters in FILTER_COLUMNS. */
export const listCaptures = (database, { teamId, limit = -1, ...filters }) => {
  const { condition, params } = buildFilter(filters);
  return selectCaptures(database, {
    teamId,
    clauses: `${condition} ORDER BY taken_at_ms DESC, captures.id DESC LIMIT ?`,
    params: [...params, limit],
  });
};

/** Lists the captures that the phone holds, in the order of captureIds. */
export const listCapturesByIds = async (database, { teamId, captureIds }) => {
  const { condition, params } = buildIdFilter(captureIds);
  const captures = await selectCaptures(database, { teamId, clauses: condition, params });
  const capturesById = new Map(captures.map((capture) => [capture.id, capture]));
  return captureIds.map((id) => capturesById.get(id)).filter(Boolean);
};

/** Lists the ids that listCapturesByIds would return for captureIds, or else listCaptures. */
export const listCaptureIds = async (database, { teamId, captureIds, ...filters }) => {
  const { condition, params } = captureIds ? buildIdFilter(captureIds) : buildFilter(filters);
  // One JSON row crosses the native bridge much faster than 10,000 rows.
  const row = await database.selectRow(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT captures.id ${FROM_VISIBLE_CAPTURES_SQL} ${condition}
       ORDER BY taken_at_ms DESC, captures.id DESC
     )`,
    [teamId, ...params],
  );
  const heldIds = new Set(JSON.parse(row.ids));
  return captureIds ? captureIds.filter((id) => heldIds.has(id)) : [...heldIds];
};

export const listCapturesOfSize = (database, { teamId, projectId, sizeBytes }) =>
  selectCaptures(database, {
    teamId,
    clauses: `AND project_id = ? AND body ->> 'sizeBytes' = ?`,
    params: [projectId, sizeBytes],
  });

export const listCapturesChangedAfter = (database, { teamId, version }) =>
  selectCaptures(database, { teamId, clauses: `AND body ->> 'version' > ?`, params: [version] });

export const getCapture = async (database, { teamId, captureId }) => {
  const captures = await listCapturesByIds(database, { teamId, captureIds: [captureId] });
  return captures[0] ?? null;
};

/** Returns the number of matching captures for each YYYY-MM-DD site date. */
export const countCapturesByDate = async (database, { teamId, ...filters }) => {
  const { condition, params } = buildFilter(filters);
  const rows = await database.selectRows(
    `SELECT site_date, count(*) AS count ${FROM_VISIBLE_CAPTURES_SQL} ${condition}
     GROUP BY site_date`,
    [teamId, ...params],
  );
  return Object.fromEntries(rows.map((row) => [row.site_date, row.count]));
};

const listDistinctValues = async (database, column, { teamId, projectId }) => {
  const rows = await database.selectRows(
    `SELECT ${column} AS value ${FROM_VISIBLE_CAPTURES_SQL} AND project_id = ? AND ${column} != ''
     GROUP BY ${column} ORDER BY min(taken_at_ms)`,
    [teamId, projectId],
  );
  return rows.map((row) => row.value);
};

/** Lists a project's areas in the order of their first capture. */
export const listProjectAreas = (database, params) => listDistinctValues(database, 'area', params);

export const listProjectStages = (database, params) =>
  listDistinctValues(database, 'stage', params);

/** Returns a project's latest camera capture that has an accurate location, or null. */
export const findLocatedCapture = async (database, { teamId, projectId }) => {
  const captures = await selectCaptures(database, {
    teamId,
    clauses: `AND project_id = ? AND body ->> 'source' = 'camera' AND body ->> 'accuracyM' < ?
      ORDER BY taken_at_ms DESC LIMIT 1`,
    params: [projectId, MAX_USABLE_ACCURACY_M],
  });
  return captures[0] ?? null;
};
