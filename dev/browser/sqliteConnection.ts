import type { SqliteConnection, SqliteValue } from '../../src/services/sqliteConnection';

type Rows = Record<string, unknown>[];
type WorkerReply = { rows: Rows } | { errorMessage: string };

export function openBrowserConnection(storageName: string): SqliteConnection {
  const worker = new window.Worker('/sqlite-worker.js', { type: 'module', name: storageName });

  function executeQuery(sql: string, parameters: SqliteValue[]): Promise<Rows> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
        port1.close();
        if ('rows' in data) resolve(data.rows);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage({ sql, parameters }, [port2]);
    });
  }

  return {
    executeQuery,
    executeScript: async (sql) => void (await executeQuery(sql, [])),
    close: async () => worker.terminate(),
  };
}
