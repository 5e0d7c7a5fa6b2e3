import { createTestDirectory } from '../test/createTestServices';
import { runHistory } from './syncSimulation/runHistory';

const SEEDS = [1, 2, 3];

const results = [];

beforeAll(async () => {
  // The app logs each injected failure.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  for (const seed of SEEDS) results.push(await runHistory(seed, createTestDirectory()));
});

function listViolations(invariant) {
  return results.flatMap((result) => result.violations).filter((violation) => violation.invariant === invariant);
}

test.each(['concurrentRecord', 'restoredReceipt', 'reinstall', 'liveAttachment'])(
  'the sample includes a %s',
  (name) => {
    expect(results.some((result) => result.counts[name] > 0)).toBe(true);
  },
);

test('the devices converge', () => {
  expect(listViolations('convergence')).toEqual([]);
});

test('a version disappears only through an edit or purge on a device that had seen it', () => {
  expect(listViolations('noLostVersion')).toEqual([]);
});

test('nothing purged returns unless it was edited or restored elsewhere', () => {
  expect(listViolations('noRevival')).toEqual([]);
});

test('sync never unlocks a business that nobody unlocked', () => {
  expect(listViolations('noUnlock')).toEqual([]);
});

test('parts sum to their item', () => {
  expect(listViolations('balancedParts')).toEqual([]);
});

test('every live attachment is present', () => {
  expect(listViolations('presentFiles')).toEqual([]);
});
