import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../services/sqliteConnection';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('records.sqlite');
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
