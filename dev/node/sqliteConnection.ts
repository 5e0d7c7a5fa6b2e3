import { Database } from 'node-sqlite3-wasm';
import type { SqliteConnection } from '../../src/services/sqliteConnection';

/** `path` is a file path, or ':memory:'. */
export function openNodeConnection(path: string): SqliteConnection {
  const database = new Database(path);
  return {
    executeScript: async (sql) => database.exec(sql),
    executeQuery: async (sql, parameters) => database.all(sql, parameters),
    close: async () => database.close(),
  };
}
