import { createStatementCache } from './statementCache';

function createRecordingCache() {
  const preparedSql = [];
  const finalizedSql = [];
  const cache = createStatementCache(async (sql) => {
    preparedSql.push(sql);
    return {
      executeStatement: (error) => (error ? Promise.reject(error) : Promise.resolve([])),
      finalizeStatement: async () => void finalizedSql.push(sql),
    };
  });
  return { cache, preparedSql, finalizedSql };
}

test('prepares a repeated query once', async () => {
  const { cache, preparedSql } = createRecordingCache();

  for (const sql of ['a', 'b', 'a']) await cache.executeQuery(sql);

  expect(preparedSql).toEqual(['a', 'b']);
});

test('evicts the least recently used statement first', async () => {
  const { cache, finalizedSql } = createRecordingCache();

  for (const sql of ['a', 'b', 'a', ...Array(200).keys()]) await cache.executeQuery(sql);

  expect(finalizedSql.slice(0, 2)).toEqual(['b', 'a']);
});

test('does not reuse a statement that failed', async () => {
  const { cache, preparedSql } = createRecordingCache();

  await expect(cache.executeQuery('a', new Error('disk is full'))).rejects.toThrow('disk is full');
  await cache.executeQuery('a');

  expect(preparedSql).toEqual(['a', 'a']);
});
