import { deriveId } from '../records/deriveId';

/** Reduces each number that is long enough to be an account number to its last four digits. */
export function maskLongNumbers(text: string): string {
  return text.replace(/\d{3,}(\d{4})/g, '•••• $1');
}

/** Reduces each number that `text` calls an account to its last four digits. Order and invoice numbers stay. */
export function maskAccountNumbers(text: string): string {
  return text.replace(
    /\b((?:acct|account|a\/c|routing|checking|savings)\W{0,3}(?:no|number)?\W{0,3})(\d[\d-]{3,}\d)/gi,
    (_, prefix: string, digits: string) => `${prefix}•••• ${digits.replaceAll('-', '').slice(-4)}`,
  );
}

/**
 * Returns a function that derives the id of each row of one file from its content. Identical rows get different ids
 * through their occurrence index, so two real charges stay two, and a second import yields the same two ids.
 */
export function createRowIdGenerator(recordType: string, source: string): (...content: (string | number)[]) => string {
  const occurrenceCounts = new Map<string, number>();
  return (...content) => {
    const contentKey = content.join('\n').toLowerCase();
    const occurrenceIndex = occurrenceCounts.get(contentKey) ?? 0;
    occurrenceCounts.set(contentKey, occurrenceIndex + 1);
    return deriveId(recordType, source, contentKey, occurrenceIndex);
  };
}
