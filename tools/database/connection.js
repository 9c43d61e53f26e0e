import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrateDatabase';

// The default of 2 MB is smaller than one index of 100,000 captures.
const CACHE_SIZE_KIB = 16_000;
const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE|DELETE FROM)\s+(\w+)/;

const createTransaction = (connection, changedTables) => ({
  selectRows: (sql, params = []) => connection.getAllAsync(sql, params),
  selectRow: (sql, params = []) => connection.getFirstAsync(sql, params),
  runScript: (sql) => connection.execAsync(sql),
  runStatement: async (sql, params = []) => {
    const { changes } = await connection.runAsync(sql, params);
    if (changes > 0) changedTables.add(sql.match(WRITTEN_TABLE_PATTERN)[1]);
  },
});

/**
 * Opens and migrates a database. The result and a transaction both have selectRows, selectRow and
 * runStatement, so the table modules accept either. A transaction's callback must use its
 * transaction: a call on the database would wait for that transaction forever.
 */
export const openDatabase = async (databaseService, name) => {
  const connection = await databaseService.openDatabase(name);
  await connection.execAsync('PRAGMA synchronous = FULL; PRAGMA journal_mode = WAL');
  await connection.execAsync(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
  // There is one connection, so reads take the mutex too, or they would see uncommitted rows.
  const mutex = new Mutex();
  const listeners = new Set();

  const runTransaction = async (runStatements) => {
    const changedTables = new Set();
    const result = await mutex.runExclusive(async () => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const value = await runStatements(createTransaction(connection, changedTables));
        await connection.execAsync('COMMIT');
        return value;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
        await Promise.allSettled([connection.execAsync('ROLLBACK')]);
        throw error;
      }
    });
    if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
    return result;
  };

  const database = {
    selectRows: (sql, params = []) => mutex.runExclusive(() => connection.getAllAsync(sql, params)),
    selectRow: (sql, params = []) =>
      mutex.runExclusive(() => connection.getFirstAsync(sql, params)),
    runStatement: (sql, params) =>
      runTransaction((transaction) => transaction.runStatement(sql, params)),
    runTransaction,
    /** Calls listener with the set of changed table names after each commit. */
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    closeConnection: () => mutex.runExclusive(() => connection.closeAsync()),
  };
  await migrateDatabase(database);
  return database;
};
