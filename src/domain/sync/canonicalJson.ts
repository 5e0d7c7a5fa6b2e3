function sortKeysDeep(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(sortKeysDeep);
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = sortKeysDeep((value as Record<string, unknown>)[key]);
  return sorted;
}

/** Serializes with sorted keys, so that equal values give the same text, and the same hash, on every phone. */
export function stringifyCanonically(value: unknown): string {
  return JSON.stringify(sortKeysDeep(value));
}
