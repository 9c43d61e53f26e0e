import { isMediaAllowed } from './connectivity';

/**
 * Returns a signal that aborts when the account closes or the Wi-Fi rule holds `upload`, which is
 * null for a request that the rule doesn't cover.
 */
export const watchTransferRules = (account, upload) => {
  const controller = new AbortController();
  const checkRules = () => {
    const isAllowed =
      upload?.state !== 'pending' || upload.isCellularAllowed || isMediaAllowed(account);
    if (account.signal.aborted || !isAllowed) controller.abort();
  };
  const { network, settings, account: accountStore } = account.stores;
  const subscriptions = [network, settings, accountStore].map((store) =>
    store.subscribe(checkRules),
  );
  checkRules();
  return {
    signal: controller.signal,
    stopWatching: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
};
