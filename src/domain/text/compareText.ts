/** Compares by code unit, which orders dates and ids. `localeCompare` is far slower on the phone. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
