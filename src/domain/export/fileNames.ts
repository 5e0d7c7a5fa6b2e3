import { removeDiacritics } from '../text/normalization';

const MAX_SEGMENT_LENGTH = 32;
const WINDOWS_RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Reduces `text` to a short ASCII name that is valid on Windows and needs no escaping in a link. */
export function createSafeName(text: string, fallbackName: string): string {
  const words = removeDiacritics(text)
    .replace(/['’]/g, '')
    .match(/[A-Za-z0-9]+/g) ?? [fallbackName];
  const name = words.join('-').slice(0, MAX_SEGMENT_LENGTH).replace(/-$/, '');
  return WINDOWS_RESERVED_NAME_PATTERN.test(name) ? `${name}-${fallbackName}` : name;
}

/** Adds `name` to `usedNames`, with a numeric suffix if a case-insensitive file system would see a collision. */
export function reserveUniqueName(usedNames: Set<string>, name: string): string {
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName.toLowerCase()); suffix++) uniqueName = `${name}-${suffix}`;
  usedNames.add(uniqueName.toLowerCase());
  return uniqueName;
}
