import { openDatabaseAsync } from 'expo-sqlite';
import { createStatementCache } from '../domain/sqlite/statementCache';
import type { SqliteConnection, SqliteValue } from '../services/sqliteConnection';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  // By default, closing also finalizes the statements that FTS5 owns, which FTS5 then finalizes a second time.
  const database = await openDatabaseAsync('records.sqlite', { finalizeUnusedStatementsBeforeClosing: false });
  const { executeQuery, finalizeAll } = createStatementCache(async (sql) => {
    const statement = await database.prepareAsync(sql);
    return {
      executeStatement: async (parameters: SqliteValue[]) =>
        (await statement.executeAsync<Record<string, unknown>>(parameters)).getAllAsync(),
      finalizeStatement: () => statement.finalizeAsync(),
    };
  });
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery,
    close: () => finalizeAll().then(() => database.closeAsync()),
  };
}
