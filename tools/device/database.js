import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const database = {
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
