import { getRuntime } from './startRuntime';

/** Sends what the Wi-Fi rule allows, and resolves when nothing more can be sent. */
export const runBackgroundSync = async (services) => {
  const { stores, openSavedAccount } = await getRuntime(services);
  await openSavedAccount();
  // A suspended app receives no network events, so the stored connection may be out of date.
  const connectionType = await services.network.getConnectionType();
  stores.network.setState({ connectionType, isServerReachable: true });
  const { session } = stores.account.getState();
  await session?.sync.flushQueues();
  await session?.sync.reportUnsentCaptures();
};
