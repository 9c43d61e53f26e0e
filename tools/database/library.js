import { matchesTerm, parseSearchTerms } from '../domain/searchText';
import { findTagByName } from '../domain/tags';
import { selectCaptures } from './captures';
import { parseEntityRow } from './entities';
import { listTags } from './tags';

// A search can read every capture, and the shutter's write waits for the statement in progress.
const SLICE_CAPTURE_COUNT = 4000;

const FILTER_CONDITIONS = {
  projectId: 'project_id = ?',
  authorId: 'author_id = ?',
  takenFrom: 'site_date >= ?',
  takenTo: 'site_date <= ?',
};

const joinConditions = (conditions, operator) => ({
  sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
  params: conditions.flatMap(({ params }) => params),
});

// The unary plus keeps SQLite on the time index, where LIMIT ends the scan early.
const buildProjectCondition = (teamId, { sql, params } = { sql: 'true', params: [] }) => ({
  sql: `+project_id IN (SELECT id FROM projects WHERE team_id = ? AND ${sql})`,
  params: [teamId, ...params],
});

const listTagIdConditions = ({ ids }) =>
  ids.map((id) => ({ sql: 'instr(tag_ids, ?)', params: [id] }));

const buildTagCondition = (tag) => {
  const hasUnsentName = {
    sql: `? IN (SELECT value FROM json_each(unsent_tag_names))`,
    params: [tag.name],
  };
  return joinConditions([...listTagIdConditions(tag), hasUnsentName], 'OR');
};

/** A term matches the capture's own text, the name of one of its tags, or its project. */
const buildTermCondition = (teamId, term, tags) => {
  const patterns = [
    ...term.prefixes.map((prefix) => ` ${prefix}`),
    ...term.inflections.map((word) => ` ${word} `),
  ];
  const matchesText = joinConditions(
    patterns.map((pattern) => ({ sql: 'instr(search_text, ?)', params: [pattern] })),
    'OR',
  );
  const tagConditions = tags
    .filter(({ name }) => matchesTerm(name, term))
    .flatMap(listTagIdConditions);
  return joinConditions(
    [matchesText, buildProjectCondition(teamId, matchesText), ...tagConditions],
    'OR',
  );
};

const findSliceStartMs = async (database, { teamId, endMs }) => {
  const row = await database.selectRow(
    `SELECT taken_at_ms FROM captures WHERE team_id = ? AND taken_at_ms < ?
     ORDER BY taken_at_ms DESC LIMIT 1 OFFSET ${SLICE_CAPTURE_COUNT}`,
    [teamId, endMs],
  );
  return row?.taken_at_ms ?? Number.MIN_SAFE_INTEGER;
};

/** Selects the matching captures newest first, with one statement for each slice of time. */
const selectInSlices = async (database, { teamId, condition, limit }) => {
  const captures = [];
  let endMs = Number.MAX_SAFE_INTEGER;
  while (endMs > Number.MIN_SAFE_INTEGER && captures.length < limit) {
    const startMs = await findSliceStartMs(database, { teamId, endMs });
    const slice = await selectCaptures(database, {
      teamId,
      clauses: `AND taken_at_ms >= ? AND taken_at_ms < ? AND ${condition.sql}
        ORDER BY taken_at_ms DESC, captures.id DESC LIMIT ?`,
      params: [startMs, endMs, ...condition.params, limit - captures.length],
    });
    captures.push(...slice);
    endMs = startMs;
  }
  return captures;
};

/** Lists the captures on the phone that GET /library's rules match, newest first. */
export const searchHeldCaptures = async (
  database,
  { teamId, search = '', tagName, limit = Number.MAX_SAFE_INTEGER, ...filters },
) => {
  const tags = await listTags(database, { teamId });
  const conditions = [
    ...Object.entries(FILTER_CONDITIONS)
      .filter(([name]) => filters[name])
      .map(([name, sql]) => ({ sql, params: [filters[name]] })),
    ...parseSearchTerms(search).map((term) => buildTermCondition(teamId, term, tags)),
    buildProjectCondition(teamId),
  ];
  if (tagName)
    conditions.push(buildTagCondition(findTagByName(tags, tagName) ?? { ids: [], name: tagName }));

  return selectInSlices(database, { teamId, condition: joinConditions(conditions, 'AND'), limit });
};

export const getProjectsById = async (database, { teamId, projectIds }) => {
  const rows = await database.selectRows(
    'SELECT id, body FROM projects WHERE team_id = ? AND id IN (SELECT value FROM json_each(?))',
    [teamId, JSON.stringify(projectIds)],
  );
  return Object.fromEntries(rows.map((row) => [row.id, parseEntityRow(row)]));
};
