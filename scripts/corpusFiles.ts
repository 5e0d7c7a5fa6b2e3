import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

/** Parses the arguments that both evaluation commands take. */
export function parseCorpusArguments(): { corpusPath: string; predictionsPath: string | undefined } {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { predictions: { type: 'string' } } });
  const [corpusPath] = positionals;
  if (!corpusPath) throw new Error('Expected the arguments CORPUS.jsonl [--predictions OUTPUT.jsonl]');
  return { corpusPath, predictionsPath: values.predictions };
}

export function readJsonLines<Row>(path: string): Row[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as Row);
}

export function writeJsonLines(path: string, rows: unknown[]): void {
  writeFileSync(path, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
}
