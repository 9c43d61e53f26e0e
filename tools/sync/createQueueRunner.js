import { coalesceCalls } from '../domain/coalesceCalls';

const ERROR_PAUSE_MS = 120_000;

/** Sends the items that findItem(excludedIds) returns, at most `concurrency` at a time. */
export const createQueueRunner = ({ clock, concurrency, findItem, sendItem, onError }) => {
  const activeSends = new Map();
  const pausedIds = new Set();

  const runSend = async (item) => {
    try {
      await sendItem(item);
    } catch (error) {
      // The item is still due, as after a full disk, where no back-off can be stored.
      pausedIds.add(item.id);
      clock.scheduleCallback(() => pausedIds.delete(item.id), ERROR_PAUSE_MS);
      onError(error);
      return;
    } finally {
      activeSends.delete(item.id);
    }
    await startDueItems();
  };

  const fillFreeSlots = async () => {
    while (activeSends.size < concurrency) {
      const item = await findItem([...activeSends.keys(), ...pausedIds]);
      if (!item) return;
      activeSends.set(item.id, runSend(item));
    }
  };

  const startDueItems = coalesceCalls(() => fillFreeSlots().catch(onError));

  /** Resolves when nothing is being sent and nothing more can be sent now. */
  const drainQueue = async () => {
    await startDueItems();
    while (activeSends.size > 0) await Promise.all(activeSends.values());
  };

  return { startDueItems, drainQueue };
};
