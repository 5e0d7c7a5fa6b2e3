// Runs seeded histories of three syncing devices. Usage: npm run simulate:sync -- [HISTORY_COUNT] [FIRST_SEED]
import { runScript } from './runScript';
import { INVARIANT_NAMES } from './syncSimulation/checkHistory';
import { runHistory } from './syncSimulation/runHistory';

runScript(async (scratchDirectory) => {
  const [historyCount = 100, firstSeed = 1] = process.argv.slice(2).map(Number);
  if (!Number.isInteger(historyCount + firstSeed)) throw new Error('HISTORY_COUNT and FIRST_SEED must be integers');
  // The app logs each injected failure.
  console.warn = () => {};

  const totals: Record<string, number> = {};
  const failingSeeds = new Map(INVARIANT_NAMES.map((name) => [name, new Set<number>()]));
  for (let seed = firstSeed; seed < firstSeed + historyCount; seed++) {
    const { counts, violations } = await runHistory(seed, scratchDirectory);
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    for (const { invariant } of violations) failingSeeds.get(invariant)?.add(seed);
  }

  console.log(`${historyCount} histories from seed ${firstSeed}`, totals);
  for (const [name, seeds] of failingSeeds) {
    console.log(`${name}: ${seeds.size} failing histories`, ...[...seeds].slice(0, 10));
    if (seeds.size > 0) process.exitCode = 1;
  }
});
