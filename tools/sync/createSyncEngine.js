import { findSendableEntry } from '../database/outbox';
import { findSendableUpload } from '../database/uploads';
import { coalesceCalls } from '../domain/coalesceCalls';
import { canReachServer, isMediaAllowed, probeServer } from './connectivity';
import { createChangePuller } from './createChangePuller';
import { createQueueRunner } from './createQueueRunner';
import { createRenditionDownloader } from './createRenditionDownloader';
import { createUnsentReporter } from './createUnsentReporter';
import { pushOutboxEntry } from './pushOutboxEntry';
import { transferUpload } from './transferUpload';

const OUTBOX_CONCURRENCY = 4;
// While one file waits for its acknowledgement, the others keep the link busy.
const UPLOAD_CONCURRENCY = 3;

/** Builds an account's sync tasks. None of them rejects, and startSyncTriggers decides when they run. */
export const createSyncEngine = (account, { refreshAccount }) => {
  const { database, services } = account;

  const createRunner = (concurrency, findSendableItem, sendItem) =>
    createQueueRunner({
      clock: services.clock,
      concurrency,
      findItem: (excludedIds) =>
        canReachServer(account) &&
        findSendableItem(database, {
          nowMs: services.clock.getNowMs(),
          isMediaAllowed: isMediaAllowed(account),
          excludedIds,
        }),
      sendItem: (item) => sendItem(account, item),
      onError: account.reportError,
    });

  const outboxRunner = createRunner(OUTBOX_CONCURRENCY, findSendableEntry, pushOutboxEntry);
  const uploadRunner = createRunner(UPLOAD_CONCURRENCY, findSendableUpload, transferUpload);

  return {
    pullChanges: createChangePuller(account, { refreshAccount }),
    downloadRenditions: createRenditionDownloader(account),
    reportUnsentCaptures: createUnsentReporter(account),
    probeServer: coalesceCalls(() => probeServer(account)),
    startDueItems: () => Promise.all([outboxRunner.startDueItems(), uploadRunner.startDueItems()]),
    /** Resolves when every edit that can be sent now has been tried. */
    flushOutbox: outboxRunner.drainQueue,
    /** Resolves when every edit and file that can be sent now has been tried. */
    flushQueues: async () => {
      await outboxRunner.drainQueue();
      await uploadRunner.drainQueue();
    },
  };
};
