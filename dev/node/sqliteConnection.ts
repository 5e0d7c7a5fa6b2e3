import { Database } from 'node-sqlite3-wasm';
import { createStatementCache } from '../../src/domain/sqlite/statementCache';
import type { SqliteConnection, SqliteValue } from '../../src/services/sqliteConnection';

/** `path` is a file path, or ':memory:'. */
export function openNodeConnection(path: string): SqliteConnection {
  const database = new Database(path);
  const { executeQuery, finalizeAll } = createStatementCache(async (sql) => {
    const statement = database.prepare(sql);
    return {
      executeStatement: async (parameters: SqliteValue[]) => statement.all(parameters),
      finalizeStatement: async () => statement.finalize(),
    };
  });
  return {
    executeScript: async (sql) => database.exec(sql),
    executeQuery,
    close: () => finalizeAll().then(() => database.close()),
  };
}
