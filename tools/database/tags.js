import { combineTags, listCaptureTagNames } from '../domain/tags';
import { listEntities } from './entities';

const listTagEntities = (database, teamId) => listEntities(database, { teamId, entityType: 'tag' });

/** Lists the team's tags, including those that only unsent edits name, most recently used first. */
export const listTags = async (database, { teamId }) => {
  const rows = await database.selectRows(
    `SELECT payload ->> 'name' AS name FROM outbox
     WHERE team_id = ? AND operation = 'addCaptureTag' GROUP BY name ORDER BY max(id) DESC`,
    [teamId],
  );
  const unsentNames = rows.map(({ name }) => name);
  return combineTags(await listTagEntities(database, teamId), unsentNames);
};

/** Returns captures with `tags`, the current names of their tags. */
export const attachTagNames = async (database, { teamId, captures }) => {
  const hasTags = captures.some(({ tagIds, unsentTagNames }) => tagIds?.length || unsentTagNames);
  const tags = hasTags ? combineTags(await listTagEntities(database, teamId)) : [];
  return captures.map((capture) => ({ ...capture, tags: listCaptureTagNames(capture, tags) }));
};
