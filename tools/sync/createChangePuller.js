import { listStaleProjects, listUnfollowedProjectIds } from '../database/syncScopes';
import { coalesceCalls } from '../domain/coalesceCalls';
import { selectRole } from '../stores/accountStore';
import { canReachServer, classifyFailure } from './connectivity';
import { dropProjectScope } from './dropScopes';
import { pullProjectPage, pullTeamPage } from './pullPage';

// The user's own membership also changes with each report of unsent captures.
const isAccountChange = ({ entityType, entityId, entity }, accountState) => {
  if (entityType !== 'membership') return entityType === 'team';
  const { id, displayName } = accountState.user;
  return (
    entityId === id &&
    (entity?.role !== selectRole(accountState) || entity?.displayName !== displayName)
  );
};

/**
 * Returns pullChanges, which brings the active team up to date. It works a page at a time, so that
 * a new signal or a project that was just opened doesn't wait behind a long first pull.
 */
export const createChangePuller = (account, { refreshAccount }) => {
  const { database, services, stores } = account;
  let isTeamScopeStale = true;
  // Stays true until a refresh succeeds, because the change that set it is not pulled twice.
  let isAccountStale = true;

  const refreshStaleAccount = async () => {
    if (!isAccountStale || !canReachServer(account)) return;
    await refreshAccount();
    isAccountStale = false;
  };

  const pullTeamScope = async (teamId) => {
    isTeamScopeStale = false;
    const { changes, hasMore } = await pullTeamPage(account, teamId);
    if (hasMore) isTeamScopeStale = true;
    if (changes.some((change) => isAccountChange(change, stores.account.getState())))
      isAccountStale = true;
    await refreshStaleAccount();
  };

  const dropUnfollowedProjects = async (teamId) => {
    const nowMs = services.clock.getNowMs();
    for (const projectId of await listUnfollowedProjectIds(database, { teamId, nowMs })) {
      await database.runTransaction((transaction) =>
        dropProjectScope(transaction, { teamId, projectId }),
      );
    }
  };

  const pullStaleScopes = async (teamId) => {
    let staleProjects = [];
    while (canReachServer(account) && stores.account.getState().teamId === teamId) {
      if (isTeamScopeStale) {
        await pullTeamScope(teamId);
        staleProjects = [];
        continue;
      }
      if (staleProjects.length === 0) {
        const nowMs = services.clock.getNowMs();
        staleProjects = await listStaleProjects(database, { teamId, nowMs });
      }
      if (staleProjects.length === 0) {
        await dropUnfollowedProjects(teamId);
        return;
      }
      const page = await pullProjectPage(account, { teamId, ...staleProjects[0] });
      if (!page) isTeamScopeStale = true;
      else if (!page.hasMore) staleProjects.shift();
    }
  };

  const pullActiveTeam = async () => {
    try {
      await refreshStaleAccount();
      const { teamId } = stores.account.getState();
      if (teamId) await pullStaleScopes(teamId);
      stores.sync.setState({ pullError: null });
    } catch (error) {
      if (account.signal.aborted) return;
      isTeamScopeStale = true;
      stores.sync.setState({ pullError: error });
      await classifyFailure(account, error);
      if (error.code === 'not_a_member') {
        isAccountStale = true;
        // If this refresh fails, the next pull begins with it.
        await Promise.allSettled([refreshStaleAccount()]);
      }
    }
  };

  const runPull = coalesceCalls(() => pullActiveTeam().catch(account.reportError));

  return () => {
    isTeamScopeStale = true;
    isAccountStale ||= !stores.account.getState().teamId;
    return runPull();
  };
};
