import fc from 'fast-check';
import { mergeVersions } from './mergeVersions';

const versionVectorArbitrary = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 1, max: 3 }), {
  minKeys: 1,
  noNullPrototype: true,
});
const versionArbitrary = fc.oneof(
  fc.record({
    versionVector: versionVectorArbitrary,
    updatedAt: fc.nat(2),
    deletedAt: fc.constantFrom(null, 1),
    note: fc.constantFrom('x', 'y'),
  }),
  fc.record({ versionVector: versionVectorArbitrary, purgedAt: fc.nat(2) }),
);
const versionsArbitrary = fc.array(versionArbitrary, { minLength: 1, maxLength: 4 });

test('the result is independent of the order, grouping and repetition of the versions', () => {
  const property = fc.property(versionsArbitrary, versionsArbitrary, (first, second) => {
    expect(mergeVersions([...mergeVersions(second), ...first, ...first])).toEqual(mergeVersions([...first, ...second]));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('keeps two different versions that have equal vectors', () => {
  const version = { versionVector: { a: 2 }, updatedAt: 1, deletedAt: null };

  expect(
    mergeVersions([
      { ...version, note: 'x' },
      { ...version, note: 'y' },
    ]),
  ).toHaveLength(2);
});
