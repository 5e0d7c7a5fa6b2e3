import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE_NAME } from '../domain/files/databaseLocation';
import { createStatementCache } from '../domain/sqlite/statementCache';
import type { SqliteConnection, SqliteValue } from '../services/sqliteConnection';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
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
