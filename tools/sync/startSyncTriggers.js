import { canReachServer } from './connectivity';
import { openChangeSocket } from './openChangeSocket';

// Each tick starts the items whose back-off has ended, and retries a failed pull or probe.
const TICK_INTERVAL_MS = 5_000;
// Without a socket signal, the phone still pulls once in this many ticks.
const TICKS_PER_PULL = 60;
// A change in one of these tables makes the next tick look for offline images to download or delete.
const RENDITION_INPUT_TABLES = ['captures', 'projects', 'uploads'];

/** Runs the sync tasks of an account whenever they may have work, until its signal aborts. */
export const startSyncTriggers = (account) => {
  const { database, services, signal, stores, sync } = account;
  let closeSocket = null;
  let cancelTick = null;
  let areRenditionsStale = true;

  const resumeSync = () => {
    const { teamId } = stores.account.getState();
    const isActive = canReachServer(account) && services.appState.isForeground();
    closeSocket?.();
    closeSocket = isActive && teamId ? openChangeSocket(account, teamId, sync.pullChanges) : null;
    // Without a team the pull refreshes the account, which may have joined one on another phone.
    if (isActive) sync.pullChanges();
    areRenditionsStale = true;
    sync.startDueItems();
    sync.reportUnsentCaptures();
  };

  const scheduleTick = (tickIndex) => {
    cancelTick = services.clock.scheduleCallback(() => {
      const { connectionType, isServerReachable } = stores.network.getState();
      if (connectionType !== 'none' && !isServerReachable) sync.probeServer();
      if (stores.sync.getState().pullError || tickIndex % TICKS_PER_PULL === 0) sync.pullChanges();
      sync.startDueItems();
      sync.reportUnsentCaptures();
      if (areRenditionsStale || tickIndex % TICKS_PER_PULL === 0) sync.downloadRenditions();
      areRenditionsStale = false;
      scheduleTick(tickIndex + 1);
    }, TICK_INTERVAL_MS);
  };

  const subscriptions = [
    database.subscribe((changedTables) => {
      if (changedTables.has('outbox') || changedTables.has('uploads')) sync.startDueItems();
      areRenditionsStale ||= RENDITION_INPUT_TABLES.some((table) => changedTables.has(table));
    }),
    stores.settings.subscribe(() => {
      areRenditionsStale = true;
      sync.startDueItems();
    }),
    stores.network.subscribe((network, previous) => {
      const hasChanged =
        network.connectionType !== previous.connectionType ||
        network.isServerReachable !== previous.isServerReachable;
      if (hasChanged) resumeSync();
    }),
    stores.account.subscribe((state, previous) => {
      if (state.teamId !== previous.teamId) resumeSync();
    }),
    services.appState.subscribe(resumeSync),
  ];
  signal.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
    cancelTick();
  });

  scheduleTick(1);
  resumeSync();
};
