import { fetchLibraryPage } from '../api/library';
import { markProjectsSearched } from '../database/projectPreferences';
import { buildServerCopy, listServerEntities, upsertServerCopies } from '../database/serverCopies';
import { getTeamCursor } from '../database/syncScopes';
import { refreshEntities } from '../sync/refreshEntities';

const storeResults = async (transaction, { services, teamId }, captures) => {
  const key = { teamId, entityType: 'capture' };
  const entityIds = captures.map(({ id }) => id);
  const heldCaptures = await listServerEntities(transaction, { ...key, entityIds });
  const heldVersions = new Map(heldCaptures.map(({ id, version }) => [id, version]));
  const copies = captures
    .filter(({ id, version }) => version !== heldVersions.get(id))
    .map((capture) => buildServerCopy(teamId, 'capture', capture));

  await upsertServerCopies(transaction, { ...key, copies });
  await refreshEntities(transaction, teamId, copies);
  await markProjectsSearched(transaction, {
    projectIds: [...new Set(captures.map(({ projectId }) => projectId))],
    nowMs: services.clock.getNowMs(),
  });
};

/**
 * Fetches a page of the team's library and stores its captures, so that every screen can show and
 * edit them. The page is out of date once the team's sync cursor differs from its `syncCursor`.
 */
export const searchLibrary = async (session, params) => {
  const { client, database, teamId } = session;
  const syncCursor = await getTeamCursor(database, { teamId });
  const { results, nextCursor } = await fetchLibraryPage(client, params);
  await database.runTransaction((transaction) => storeResults(transaction, session, results));
  return { captureIds: results.map(({ id }) => id), nextCursor, syncCursor };
};
