import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { createEmitter } from '../domain/listeners/emitter';
import type { DatabaseChanges } from '../services/databaseChanges';
import type { DatabaseFile } from '../services/databaseFile';
import type { SqliteConnection } from '../services/sqliteConnection';
import { createDriver } from './createDriver';
import { applyMigrations } from './migrations/migrations';
import type { Database, Schema } from './schema';

// The defaults differ between SQLite builds. `synchronous = FULL` makes an acknowledged save survive a power loss, and
// `secure_delete` overwrites purged content.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

/** The first query opens and migrates the database, and rejects if either fails. */
export function createDatabase(openConnection: () => Promise<SqliteConnection>): {
  database: Database;
  databaseChanges: DatabaseChanges;
  databaseFile: DatabaseFile;
} {
  async function openMigratedConnection(): Promise<SqliteConnection> {
    const connection = await openConnection();
    try {
      await connection.executeScript(PRAGMAS);
      await applyMigrations(connection);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  const { addListener, emit } = createEmitter<string[]>();
  const driver = createDriver(openMigratedConnection, emit);
  const database = new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driver,
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });

  function runWhileClosed(operation: () => Promise<void>): Promise<void> {
    // Holding Kysely's only connection makes every other query wait.
    return database.connection().execute(async () => {
      await driver.destroy();
      await operation();
    });
  }

  return { database, databaseChanges: { addListener }, databaseFile: { runWhileClosed } };
}
