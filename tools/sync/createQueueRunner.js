import { coalesceCalls } from '../domain/coalesceCalls';

/** Sends the items that findItem(excludedIds) returns, at most `concurrency` at a time. */
export const createQueueRunner = ({ concurrency, findItem, sendItem, onError }) => {
  const activeSends = new Map();

  const runSend = async (item) => {
    try {
      await sendItem(item);
    } catch (error) {
      // The item is still due, so starting the next one now would repeat this error in a loop.
      onError(error);
      return;
    } finally {
      activeSends.delete(item.id);
    }
    await startDueItems();
  };

  const fillFreeSlots = async () => {
    while (activeSends.size < concurrency) {
      const item = await findItem([...activeSends.keys()]);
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
