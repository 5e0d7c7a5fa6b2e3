import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';

export function extractZip(zipPath: string, outputDirectory: string) {
  for (const [entryPath, bytes] of Object.entries(unzipSync(readFileSync(zipPath)))) {
    if (entryPath.endsWith('/')) continue;
    mkdirSync(dirname(join(outputDirectory, entryPath)), { recursive: true });
    writeFileSync(join(outputDirectory, entryPath), bytes);
  }
}
