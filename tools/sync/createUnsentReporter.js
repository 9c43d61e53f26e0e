import { ApiError } from '../api/errors';
import { putUnsentCaptures } from '../api/me';
import { countUnsentCapturesByProject } from '../database/uploadQueue';
import { coalesceCalls } from '../domain/coalesceCalls';
import { canReachServer } from './connectivity';

/** Returns reportUnsentCaptures, which tells each team how many captures are still on this phone. */
export const createUnsentReporter = (account) => {
  const { createClient, database, stores } = account;
  const reportedJsonByTeamId = new Map();

  const reportTeam = async ({ teamId }) => {
    const projects = await countUnsentCapturesByProject(database, { teamId });
    const json = JSON.stringify(projects);
    if (json === reportedJsonByTeamId.get(teamId)) return;
    const { deviceId } = stores.settings.getState();
    await putUnsentCaptures(createClient(teamId), { deviceId, projects });
    reportedJsonByTeamId.set(teamId, json);
  };

  return coalesceCalls(async () => {
    if (!canReachServer(account)) return;
    try {
      await Promise.all(stores.account.getState().user.memberships.map(reportTeam));
    } catch (error) {
      // A failed request leaves the counts unreported, so the next call sends them again.
      if (!(error instanceof ApiError)) account.reportError(error);
    }
  });
};
