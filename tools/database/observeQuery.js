import { coalesceCalls } from '../domain/coalesceCalls';

const READ_TABLE_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/g;

// During a burst of commits, live queries would take most of the connection's time from the shutter
// and the sync. A query therefore pauses between runs, in proportion to how long the last one took.
const PAUSE_TO_RUN_RATIO = 4;
const MAX_PAUSE_MS = 1_000;

/**
 * Runs runQuery now, and again after each commit to a table that its SQL names after FROM or JOIN.
 * Returns the function that stops observing.
 */
export const observeQuery = (database, runQuery, { onData, onError }) => {
  const readTables = new Set();
  let isStopped = false;
  let pauseEndMs = 0;
  let pauseTimer;

  const trackTables = (select) => (sql, params) => {
    for (const [, table] of sql.matchAll(READ_TABLE_PATTERN)) readTables.add(table);
    return select(sql, params);
  };
  const reader = {
    selectRows: trackTables(database.selectRows),
    selectRow: trackTables(database.selectRow),
  };

  const waitForPauseEnd = () =>
    new Promise((resolve) => {
      pauseTimer = setTimeout(resolve, pauseEndMs - performance.now());
    });

  const refreshResult = coalesceCalls(async () => {
    if (!isStopped && performance.now() < pauseEndMs) await waitForPauseEnd();
    if (isStopped) return;
    const startMs = performance.now();
    try {
      const data = await runQuery(reader);
      if (!isStopped) onData(data);
    } catch (error) {
      if (!isStopped) onError(error);
    }
    const endMs = performance.now();
    pauseEndMs = endMs + Math.min((endMs - startMs) * PAUSE_TO_RUN_RATIO, MAX_PAUSE_MS);
  });

  const unsubscribe = database.subscribe((changedTables) => {
    if ([...changedTables].some((table) => readTables.has(table))) refreshResult();
  });
  refreshResult();

  return () => {
    isStopped = true;
    clearTimeout(pauseTimer);
    unsubscribe();
  };
};
