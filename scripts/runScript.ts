import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `main` with a scratch directory that is deleted afterwards. A failure prints its message and exits with 1. */
export function runScript(main: (scratchDirectory: string) => Promise<void>): void {
  const scratchDirectory = mkdtempSync(join(tmpdir(), 'receipt-mileage-tracker-'));
  main(scratchDirectory)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    })
    .finally(() => rmSync(scratchDirectory, { recursive: true, force: true }));
}
