import { coalesceCalls } from '../domain/coalesceCalls';

const READ_TABLE_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/g;

/**
 * Runs runQuery now, and again after each commit to a table that its SQL names after FROM or JOIN.
 * Returns the function that stops observing.
 */
export const observeQuery = (database, runQuery, { onData, onError }) => {
  const readTables = new Set();
  let isStopped = false;

  const trackTables = (select) => (sql, params) => {
    for (const [, table] of sql.matchAll(READ_TABLE_PATTERN)) readTables.add(table);
    return select(sql, params);
  };
  const reader = {
    selectRows: trackTables(database.selectRows),
    selectRow: trackTables(database.selectRow),
  };

  const refreshResult = coalesceCalls(async () => {
    try {
      const data = await runQuery(reader);
      if (!isStopped) onData(data);
    } catch (error) {
      if (!isStopped) onError(error);
    }
  });

  const unsubscribe = database.subscribe((changedTables) => {
    if ([...changedTables].some((table) => readTables.has(table))) refreshResult();
  });
  refreshResult();

  return () => {
    isStopped = true;
    unsubscribe();
  };
};
