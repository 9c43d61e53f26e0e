import { DAY_MS } from '../../constants/durations';
import { countUnsentItems } from '../../tools/database/uploadQueue';

const TICK_MS = 5_000;
const MAX_WAIT_MS = DAY_MS;

/** Advances the manual clock until the queue is empty, and returns the time that passed on it. */
export const sendUntilEmpty = async ({ session, controls }, { onTick } = {}) => {
  for (let waitMs = 0; waitMs < MAX_WAIT_MS; waitMs += TICK_MS) {
    if (!session.stores.network.getState().isServerReachable) await session.sync.probeServer();
    await session.sync.flushQueues();
    if ((await countUnsentItems(session.database)) === 0) return waitMs;
    onTick?.();
    controls.advanceClock(TICK_MS);
  }
  throw new Error(`The upload queue is not empty after ${MAX_WAIT_MS} ms on the manual clock`);
};
