import { database } from '../../../tools/device/database';

/** The real expo-sqlite, which keeps its file lock because each file call is slow in a browser. */
export const browserDatabase = {
  ...database,
  openDatabase: async (name) => {
    const connection = await database.openDatabase(name);
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
    return connection;
  },
};
