import { createHttpClient } from '../api/client';
import { coalesceCalls } from '../domain/coalesceCalls';
import { createAccountStore } from '../stores/accountStore';
import { createNetworkStore } from '../stores/networkStore';
import { loadSettingsStore } from '../stores/settingsStore';
import { createSyncStore } from '../stores/syncStore';
import { createUploadsStore } from '../stores/uploadsStore';
import { openAccount } from './openAccount';
import { loadSavedAccount } from './savedAccount';

const runtimesByServices = new WeakMap();

const openSavedAccount = async (runtime) => {
  const { services, stores } = runtime;
  if (stores.account.getState().status === 'signedIn') return;
  let savedAccount;
  try {
    savedAccount = await loadSavedAccount(services);
  } catch {
    // Secure storage is unreadable until the phone's first unlock, which is not a sign-out.
    stores.account.setState({ status: 'locked' });
    return;
  }
  if (savedAccount) await openAccount(runtime, savedAccount);
  else stores.account.setState({ status: 'signedOut' });
};

/** Starts everything that runs outside React: the stores, the saved account and its sync. */
export const startRuntime = async (services) => {
  const stores = {
    account: createAccountStore(),
    settings: await loadSettingsStore(services),
    network: createNetworkStore(await services.network.getConnectionType()),
    sync: createSyncStore(),
    uploads: createUploadsStore(),
  };
  const runtime = {
    services,
    stores,
    publicClient: createHttpClient(services),
    openSavedAccount: coalesceCalls(() => openSavedAccount(runtime)),
  };

  services.network.subscribe((connectionType) =>
    stores.network.setState({ connectionType, isServerReachable: true }),
  );
  services.appState.subscribe(() => {
    if (stores.account.getState().status === 'locked') runtime.openSavedAccount();
  });
  await runtime.openSavedAccount();
  return runtime;
};

/** Returns the one runtime that the screens and the background task share. */
export const getRuntime = (services) => {
  if (!runtimesByServices.has(services)) {
    const startup = startRuntime(services);
    runtimesByServices.set(services, startup);
    startup.catch(() => runtimesByServices.delete(services));
  }
  return runtimesByServices.get(services);
};
