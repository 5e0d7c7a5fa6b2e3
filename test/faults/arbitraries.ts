import fc from 'fast-check';

/** Fragments that mean something to at least one reader. */
const SYNTAX_FRAGMENTS = [
  ...'"\',;\t\n\r<>&$-+()./:@%\\ \u0000\ufeff\u202e',
  ...['0', '-0', '1e999', 'NaN', '9'.repeat(30), '02/30/2026', '0000-00-00', '4111 1111 1111 1111'],
  ...['__proto__', 'constructor', '<OFX>', '<STMTTRN>', '</STMTTRN>', '<![CDATA[', '&#x110000;', 'Total'],
];

const fragmentArbitrary = fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({ unit: 'binary', maxLength: 4 }));

function spliceText(text, { offset, deleteCount, insertedText }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}

/** Generates random text or, more often, one of `samples` with up to four splices. */
export function createTextArbitrary(samples) {
  const splice = fc.record({ offset: fc.noBias(fc.nat()), deleteCount: fc.nat(12), insertedText: fragmentArbitrary });
  const mutatedText = fc
    .tuple(fc.constantFrom(...samples), fc.array(splice, { minLength: 1, maxLength: 4 }))
    .map(([sample, splices]) => splices.reduce(spliceText, sample));
  const randomText = fc.array(fragmentArbitrary, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
  return fc.oneof({ arbitrary: mutatedText, weight: 4 }, { arbitrary: randomText, weight: 1 });
}

/** `FUZZ_SEED` and `FUZZ_SCALE`, a factor for `runCount`, widen the search outside CI. */
export function getFuzzOptions(runCount) {
  return { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: runCount * Number(process.env.FUZZ_SCALE ?? 1) };
}
