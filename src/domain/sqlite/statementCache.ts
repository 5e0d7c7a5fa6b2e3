type PreparedStatement<Parameters, Rows> = {
  executeStatement(parameters: Parameters): Promise<Rows>;
  finalizeStatement(): Promise<void>;
};

type StatementCache<Parameters, Rows> = {
  executeQuery(sql: string, parameters: Parameters): Promise<Rows>;
  finalizeAll(): Promise<void>;
};

const MAX_STATEMENT_COUNT = 128;

/**
 * Keeps the most recently used prepared statements, because compiling a write with its triggers takes longer than
 * running it. The caller runs one query at a time.
 */
export function createStatementCache<Parameters, Rows>(
  prepareStatement: (sql: string) => Promise<PreparedStatement<Parameters, Rows>>,
): StatementCache<Parameters, Rows> {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const statementsBySql = new Map<string, PreparedStatement<Parameters, Rows>>();

  async function shrinkCache(maxCount: number): Promise<void> {
    for (const [sql, statement] of statementsBySql) {
      if (statementsBySql.size <= maxCount) return;
      statementsBySql.delete(sql);
      await statement.finalizeStatement();
    }
  }

  return {
    async executeQuery(sql, parameters) {
      if (statementsBySql.size > MAX_STATEMENT_COUNT) await shrinkCache(MAX_STATEMENT_COUNT);
      const statement = statementsBySql.get(sql) ?? (await prepareStatement(sql));
      statementsBySql.delete(sql);
      try {
        const rows = await statement.executeStatement(parameters);
        statementsBySql.set(sql, statement);
        return rows;
      } catch (error) {
        // sqlite3_finalize repeats the error of the last execution.
        await statement.finalizeStatement().catch(() => {});
        throw error;
      }
    },
    finalizeAll: () => shrinkCache(0),
  };
}
