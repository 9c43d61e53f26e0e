import { deleteProjectEntities, deleteTeamEntities } from '../database/entities';
import { listTeamEntries } from '../database/outbox';
import { deleteProjectServerCopies, deleteTeamServerCopies } from '../database/serverCopies';
import { deleteProjectSyncScope, deleteTeamSyncScopes } from '../database/syncScopes';
import { refreshEntities } from './refreshEntities';

// Dropping removes pulled rows with their cursor. It never touches the outbox or the uploads.

const restorePendingEntities = async (transaction, teamId) =>
  refreshEntities(transaction, teamId, await listTeamEntries(transaction, { teamId }));

export const dropProjectScope = async (transaction, { teamId, projectId }) => {
  await deleteProjectServerCopies(transaction, { projectId });
  await deleteProjectEntities(transaction, { teamId, projectId });
  await deleteProjectSyncScope(transaction, { projectId });
  await restorePendingEntities(transaction, teamId);
};

export const dropTeamScopes = async (transaction, { teamId }) => {
  await deleteTeamServerCopies(transaction, { teamId });
  await deleteTeamEntities(transaction, { teamId });
  await deleteTeamSyncScopes(transaction, { teamId });
  await restorePendingEntities(transaction, teamId);
};
