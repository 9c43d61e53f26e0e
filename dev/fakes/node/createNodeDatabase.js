import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import Database from 'better-sqlite3';

// expo-sqlite binds booleans as numbers and undefined as NULL. Like better-sqlite3, it binds every
// number as REAL on iOS. Android binds whole numbers as INTEGER, which no query may rely on.
const convertParameter = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null));

// expo-sqlite binds ?1, ?2 from an array. better-sqlite3 takes them as the names "1", "2".
const buildBindings = (sql, parameters) => {
  const values = parameters.map(convertParameter);
  if (!/\?\d/.test(sql)) return values;
  return Object.fromEntries(values.map((value, index) => [index + 1, value]));
};

const executeStatement = (connection, sql, parameters = []) => {
  const statement = connection.prepare(sql).bind(buildBindings(sql, parameters));
  if (!statement.reader) return { rows: [], ...statement.run() };
  // Rows come from outside Jest's sandbox; copying gives them the sandbox's Object prototype.
  const rows = Array.from(statement.all(), (row) => ({ ...row }));
  return { rows, changes: statement.readonly ? 0 : rows.length };
};

/**
 * better-sqlite3 behind the part of expo-sqlite's async API that the app uses. A terminated app
 * loses no write that the kernel holds, so tests set skipsFsync.
 */
export const createNodeDatabase = (databaseDirectory, { skipsFsync }) => {
  mkdirSync(databaseDirectory, { recursive: true });
  const connections = new Set();

  const openDatabase = async (name) => {
    const connection = new Database(join(databaseDirectory, name));
    // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
    connection.pragma('foreign_keys = OFF');
    connections.add(connection);

    // Code of a terminated app must not resume, so its calls never settle.
    const createMethod =
      (operation) =>
      async (...args) =>
        connections.has(connection) ? operation(...args) : new Promise(() => {});
    const runStatement = (sql, parameters) => executeStatement(connection, sql, parameters);

    return {
      execAsync: createMethod((sql) => {
        connection.exec(skipsFsync ? sql.replace('synchronous = FULL', 'synchronous = OFF') : sql);
      }),
      runAsync: createMethod(runStatement),
      getAllAsync: createMethod((sql, parameters) => runStatement(sql, parameters).rows),
      getFirstAsync: createMethod(
        (sql, parameters) => runStatement(sql, parameters).rows[0] ?? null,
      ),
      closeAsync: createMethod(() => {
        connection.close();
      }),
    };
  };

  const deleteDatabase = async (name) => {
    for (const suffix of ['', '-wal', '-shm']) {
      await rm(join(databaseDirectory, name + suffix), { force: true });
    }
  };

  const terminateConnections = () => {
    connections.forEach((connection) => connection.close());
    connections.clear();
  };

  return { database: { openDatabase, deleteDatabase }, terminateConnections };
};
