import { cpSync } from 'node:fs';
import { createTestDirectory } from '../createTestServices';

/** SQLite nests transactions only as savepoints. */
const NESTED_STATEMENTS = {
  'BEGIN IMMEDIATE': 'SAVEPOINT app',
  COMMIT: 'RELEASE app',
  ROLLBACK: 'ROLLBACK TO app; RELEASE app',
};

/** These configure a database file, and SQLite refuses them within a transaction. */
const FILE_PRAGMA_PATTERN = /PRAGMA (journal_mode|wal_checkpoint)/;

function nestStatement(sql) {
  return FILE_PRAGMA_PATTERN.test(sql) ? 'SELECT 1' : (NESTED_STATEMENTS[sql] ?? sql);
}

/**
 * Runs `operation` on a copy of the files of `storage`, and within a transaction that is rolled back afterwards. Opening
 * a copy of the database for each of a thousand trials would take most of their time.
 */
export async function runAndRevert({ connection, rootDirectory }, operation) {
  const copyDirectory = createTestDirectory();
  cpSync(rootDirectory, copyDirectory, { recursive: true });
  const nestedConnection = {
    executeScript: (sql) => connection.executeScript(nestStatement(sql)),
    executeQuery: (sql, parameters) => connection.executeQuery(nestStatement(sql), parameters),
  };
  await connection.executeScript('BEGIN');
  try {
    return await operation({ connection: nestedConnection, rootDirectory: copyDirectory });
  } finally {
    await connection.executeScript('ROLLBACK');
  }
}
