import { getShardIndex } from './shardFormat';

// The published FNV-1a test vectors are 0xe40c292c and 0xbf9cf968.
test.each([
  ['a', 0xe4],
  ['foobar', 0xbf],
])('the shard of id %s is the top byte of its FNV-1a hash', (id, expectedIndex) => {
  expect(getShardIndex(id)).toBe(expectedIndex);
});
