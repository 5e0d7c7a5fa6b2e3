export type SqliteValue = string | number | null;

export type SqliteConnection = {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  executeQuery(sql: string, parameters: SqliteValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
};
