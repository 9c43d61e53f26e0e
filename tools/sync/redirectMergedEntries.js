import { listEntriesForProjects } from '../database/outbox';
import { redirectEntry } from './redirectEntry';
import { refreshEntities } from './refreshEntities';

/**
 * Points the unsent records of merged-away projects at the project that took their contents. The
 * server does the same when they arrive; this shows them there while they wait for Wi-Fi.
 */
export const redirectMergedEntries = async (transaction, { teamId, changes }) => {
  const projects = changes
    .map(({ entity }) => entity)
    .filter((entity) => entity?.mergedProjectIds?.length > 0);

  for (const { id: projectId, mergedProjectIds: projectIds } of projects) {
    const entries = await listEntriesForProjects(transaction, { teamId, projectIds });
    for (const entry of entries) await redirectEntry(transaction, entry, { projectId });
    await refreshEntities(transaction, teamId, entries);
  }
};
