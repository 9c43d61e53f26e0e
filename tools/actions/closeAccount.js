import { SIGNED_OUT_STATE } from '../stores/accountStore';
import { DEFAULT_WORK_SETTINGS } from '../stores/settingsStore';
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

/** Signs out and deletes all that the phone holds for the account, unsent files included. */
export const eraseAccountData = async (runtime, { databaseName, directory }) => {
  await closeAccount(runtime);
  await runtime.services.files.deleteDirectory(directory);
  await runtime.services.database.deleteDatabase(databaseName);
};
