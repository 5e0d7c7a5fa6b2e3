import initializeSqlite from './sqlite/index.mjs';

async function openDatabase() {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: self.name });
  return new pool.OpfsSAHPoolDb('/records.sqlite');
}

const databasePromise = openDatabase();

self.onmessage = async ({ data: { sql, parameters }, ports: [replyPort] }) => {
  try {
    const database = await databasePromise;
    const bind = parameters.length > 0 ? parameters : undefined;
    replyPort.postMessage({ rows: database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: String(error) });
  }
};
