import { listHeldTeamIds } from '../database/syncScopes';
import { SIGNED_OUT_STATE } from '../stores/accountStore';
import { DEFAULT_WORK_SETTINGS } from '../stores/settingsStore';
import { removeTeamData } from '../sync/removeTeamData';
import { clearSavedAccount } from './savedAccount';

/** Ends the session on this phone. The account's database, files and queues stay for its return. */
export const closeAccount = async ({ services, stores }, { expiredEmail = null } = {}) => {
  const { session } = stores.account.getState();
  if (!session) return;
  session.abortWork();
  stores.account.setState({ ...SIGNED_OUT_STATE, expiredEmail });
  stores.network.setState({ isServerReachable: true });
  stores.settings.setState(DEFAULT_WORK_SETTINGS);
  stores.sync.setState(stores.sync.getInitialState());
  await clearSavedAccount(services);
  await session.database.closeConnection();
  await services.files.deleteDirectory(session.downloadsDirectory);
  await services.images.clearCache();
};

const removeAllTeamData = async (session, { epoch }) => {
  for (const teamId of await listHeldTeamIds(session.database)) {
    await removeTeamData(session, { teamId, epoch });
  }
};

/**
 * Signs out after the server rejected the refresh token with `error`. If the account no longer
 * exists, its teams leave the phone first, except the files that the server doesn't hold.
 */
export const closeRejectedAccount = async (runtime, error) => {
  const { session, user } = runtime.stores.account.getState();
  const isStillOpen = () => runtime.stores.account.getState().session?.signal === session.signal;
  session.abortWork();
  try {
    if (error.code === 'account_deleted') await removeAllTeamData(session, error.details);
  } catch (removalError) {
    // deleteAccount on this phone closes the database meanwhile, and erases everything itself.
    if (isStillOpen()) runtime.services.crashReporter.recordError(removalError);
  }
  if (isStillOpen()) await closeAccount(runtime, { expiredEmail: user.email });
};

/** Signs out and deletes all that the phone holds for the account, unsent files included. */
export const eraseAccountData = async (runtime, { databaseName, directory }) => {
  await closeAccount(runtime);
  await runtime.services.files.deleteDirectory(directory);
  await runtime.services.database.deleteDatabase(databaseName);
};
