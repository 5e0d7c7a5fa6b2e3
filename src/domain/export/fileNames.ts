import type { BusinessName } from '../businesses/business';
import type { Quarter } from '../dates/periods';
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

/** "R1A2B3C4D". The letter keeps a spreadsheet from reading the hex digits as a number. */
export function createReference(itemId: string): string {
  return `R${itemId
    .replace(/[^A-Za-z0-9]/g, '')
    .slice(0, 8)
    .toUpperCase()}`;
}

export function getReceiptDirectory(safeBusinessName: string, quarter: Quarter): string {
  return `receipts/${safeBusinessName}/Q${quarter}`;
}

/** "Alder-Bakery-2026-tax-records", without an extension. It names the business only when there is one. */
export function createExportName(businesses: BusinessName[], year: number): string {
  const [business, ...otherBusinesses] = businesses;
  const prefix = business && otherBusinesses.length === 0 ? `${createSafeName(business.name, 'Business')}-` : '';
  return `${prefix}${year}-tax-records`;
}
