import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { createEmitter } from '../domain/listeners/emitter';
import type { DatabaseChanges } from '../services/databaseChanges';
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
  return {
    database: new Kysely<Schema>({
      dialect: {
        createAdapter: () => new SqliteAdapter(),
        createDriver: () => createDriver(openMigratedConnection, emit),
        createIntrospector: (database) => new SqliteIntrospector(database),
        createQueryCompiler: () => new SqliteQueryCompiler(),
      },
    }),
    databaseChanges: { addListener },
  };
}
