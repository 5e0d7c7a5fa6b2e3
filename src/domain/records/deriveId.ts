import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/**
 * Returns the id of a record that two phones could both create. It is a hash because a tombstone keeps the id for good,
 * and must not keep the owner's text.
 */
export function deriveId(recordType: string, ...parts: (string | number)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify([recordType, ...parts])))).slice(0, 32);
}
