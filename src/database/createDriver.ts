import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type OperationNode,
  type RootOperationNode,
  TableNode,
} from 'kysely';
import type { DatabaseChangeListener } from '../services/databaseChanges';
import type { SqliteConnection, SqliteValue } from '../services/sqliteConnection';

function getWriteTarget(query: RootOperationNode): OperationNode | undefined {
  if (query.kind === 'InsertQueryNode') return query.into;
  if (query.kind === 'UpdateQueryNode') return query.table;
  if (query.kind === 'DeleteQueryNode') return query.from.froms[0];
  return undefined;
}

/**
 * A Kysely driver over one connection, to which Kysely serializes access. `onChange` receives the written tables after
 * each committed transaction or standalone statement. The first statement, also after `destroy`, opens the connection.
 */
export function createDriver(
  openConnection: () => Promise<SqliteConnection>,
  onChange: DatabaseChangeListener,
): Driver {
  let sqlite: SqliteConnection | null = null;
  const changedTableNames = new Set<string>();

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters, query }: CompiledQuery) {
      sqlite ??= await openConnection();
      const rows = await sqlite.executeQuery(sql, parameters as SqliteValue[]);
      const target = getWriteTarget(query);
      if (target && TableNode.is(target)) changedTableNames.add(target.table.identifier.name);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported; page the query with a cursor');
    },
  };

  return {
    async init() {},
    acquireConnection: async () => connection,
    async beginTransaction() {
      sqlite ??= await openConnection();
      await sqlite.executeScript('BEGIN IMMEDIATE');
    },
    commitTransaction: async () => sqlite?.executeScript('COMMIT'),
    async rollbackTransaction() {
      changedTableNames.clear();
      try {
        await sqlite?.executeScript('ROLLBACK');
      } catch (error) {
        // SQLite rolls back by itself after SQLITE_FULL or SQLITE_IOERR. Rethrowing would hide that error.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
    async releaseConnection() {
      const tableNames = [...changedTableNames];
      changedTableNames.clear();
      if (tableNames.length > 0) onChange(tableNames);
    },
    async destroy() {
      await sqlite?.close();
      sqlite = null;
    },
  };
}
