import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export const LINK_PREFIX = 'receiptmileagetracker://';

export const HOSTILE_VALUES = [
  ...['', ' ', '0', '-1', '1.5', '1900', '2999', '1e99', String(2 ** 53 - 1), '2026-02-30', '0001-01-01', '9999-12-31'],
  ...['constructor', '__proto__', 'unknown', 'a,b,,', "' OR 1=1 --", '"', '%', '%E0%A4%A', '\u0000', '💥'],
  ...['../../SQLite/records.sqlite', 'x'.repeat(5_000)],
];

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => join(directory, path));
}

export function listRouteNames(directory) {
  return listSourcePaths(directory)
    .map((path) => basename(path, '.tsx').replace(/^index$/, ''))
    .filter((name) => !/^[_+]/.test(name));
}

/** Reads the keys of every `paramsSchema`, so that a new route parameter is covered without a change here. */
export function listParameterNames() {
  const source = listSourcePaths('src/features')
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const schemaBodies = source.match(/(?<=paramsSchema = z\.object\(\{)[^;]+/gi);
  return [...new Set(schemaBodies.join().match(/\w+(?=:)/g))].sort();
}
