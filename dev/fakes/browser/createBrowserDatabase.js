import { database } from '../../../tools/device/database';
import { waitForStateChange } from '../deviceState';

/** The real expo-sqlite, with reads that stall or fail as deviceState's `readFault` says. */
export const createBrowserDatabase = (deviceState) => {
  const getFaultType = (sql) => {
    const { readFault } = deviceState.getState();
    return readFault && sql.includes(readFault.sqlSubstring) ? readFault.type : null;
  };

  const injectReadFault = async (sql) => {
    while (getFaultType(sql) === 'stall') await waitForStateChange(deviceState);
    if (getFaultType(sql) === 'error') throw new Error('Injected by failDatabaseReads');
  };

  const openDatabase = async (name) => {
    const connection = await database.openDatabase(name);
    // The connection keeps its file lock because each file call is slow in a browser.
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY');
    return {
      execAsync: (sql) => connection.execAsync(sql),
      runAsync: (sql, params) => connection.runAsync(sql, params),
      getAllAsync: async (sql, params) => {
        await injectReadFault(sql);
        return connection.getAllAsync(sql, params);
      },
      getFirstAsync: async (sql, params) => {
        await injectReadFault(sql);
        return connection.getFirstAsync(sql, params);
      },
      closeAsync: () => connection.closeAsync(),
    };
  };

  return { ...database, openDatabase };
};
