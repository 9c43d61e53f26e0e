import { initialSchemaSql } from './migrations/001-initial';

/** A database at user_version N has had the first N migrations. A released one never changes. */
export const MIGRATIONS = [initialSchemaSql];

export const migrateDatabase = (database, migrations = MIGRATIONS) =>
  database.runTransaction(async (transaction) => {
    const { user_version: schemaVersion } = await transaction.selectRow('PRAGMA user_version');
    for (let index = schemaVersion; index < migrations.length; index += 1) {
      await transaction.runScript(`${migrations[index]}; PRAGMA user_version = ${index + 1}`);
    }
  });
