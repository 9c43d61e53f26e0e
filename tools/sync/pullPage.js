import { fetchChanges } from '../api/sync';
import { ENTITY_TYPES } from '../database/entities';
import { upsertServerCopies } from '../database/serverCopies';
import { getSyncScope, upsertSyncScope } from '../database/syncScopes';
import { adoptEpoch } from './adoptEpoch';
import { redirectMergedEntries } from './redirectMergedEntries';
import { refreshEntities } from './refreshEntities';
import { requeueVoidedUploads } from './requeueUpload';

const TEAM_CONTENT_VERSION = 0;

const storePage = async (transaction, { teamId, scopeId, contentVersion }, page) => {
  for (const entityType of ENTITY_TYPES) {
    const copies = page.changes
      .filter((change) => change.entityType === entityType)
      .map((change) => ({ ...change, scopeId, entity: change.isDeleted ? null : change.entity }));
    if (copies.length > 0) await upsertServerCopies(transaction, { teamId, entityType, copies });
  }
  await refreshEntities(transaction, teamId, page.changes);
  await upsertSyncScope(transaction, {
    teamId,
    scopeId,
    epoch: page.epoch,
    cursor: page.cursor,
    contentVersion: page.hasMore ? null : contentVersion,
  });
};

/** Pulls one page of the team scope, commits it with its cursor, and returns it. */
export const pullTeamPage = async ({ createClient, database, services, userId }, teamId) => {
  const scope = await getSyncScope(database, { scopeId: teamId });
  const page = await fetchChanges(createClient(teamId), { cursor: scope?.cursor });
  await database.runTransaction(async (transaction) => {
    if (scope && page.epoch !== scope.epoch) {
      await adoptEpoch(transaction, { services, teamId, userId }, page);
    }
    // A file can leave the trash, or get a late acknowledgement, after the epoch was adopted.
    await requeueVoidedUploads(transaction, services, { teamId, epoch: page.epoch });
    const contentVersion = TEAM_CONTENT_VERSION;
    await storePage(transaction, { teamId, scopeId: teamId, contentVersion }, page);
    await redirectMergedEntries(transaction, { teamId, changes: page.changes });
  });
  return page;
};

/** Pulls and returns a page of a project scope, or null, storing nothing, if the epoch changed. */
export const pullProjectPage = async (
  { createClient, database },
  { teamId, projectId, contentVersion },
) => {
  const scope = await getSyncScope(database, { scopeId: projectId });
  const page = await fetchChanges(createClient(teamId), { cursor: scope?.cursor, projectId });
  return database.runTransaction(async (transaction) => {
    const teamScope = await getSyncScope(transaction, { scopeId: teamId });
    if (page.epoch !== teamScope?.epoch) return null;
    await storePage(transaction, { teamId, scopeId: projectId, contentVersion }, page);
    return page;
  });
};
