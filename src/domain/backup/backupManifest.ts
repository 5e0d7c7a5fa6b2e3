import { z } from 'zod';
import { UserFacingError } from '../errors/userFacingError';
import { instantSchema } from '../records/recordMetadata';
import { FORMAT_VERSION } from '../sync/shardFormat';

export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_DIRECTORY = 'records';

const FORMAT_NAME = 'receipt-mileage-tracker-backup';

const REFUSAL_MESSAGES = {
  truncated: 'This file is incomplete or isn’t a zip file. Copy or download the backup again.',
  foreign: 'This zip file isn’t a backup from this app. Look for one named “Receipts-and-Miles-Backup”.',
  altered: 'This backup was changed or damaged after it was saved. Try another backup.',
  newerFormat: 'This backup is from a newer version of the app. Update the app, then try again.',
  unsafePath: 'This zip file would put files outside its own folder, so it isn’t safe to open.',
};

/** A file that cannot be restored. Thrown before anything is changed. */
export class InvalidBackupError extends UserFacingError {
  override name = 'InvalidBackupError';

  constructor(reason: keyof typeof REFUSAL_MESSAGES, cause?: unknown) {
    super(`${REFUSAL_MESSAGES[reason]} Nothing was changed.`, { cause });
  }
}

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() });

const manifestSchema = z.object({
  createdAt: instantSchema,
  /** The number of records and tombstones. */
  entryCount: z.int().nonnegative(),
  /** Every file of the archive except the manifest. */
  files: z.array(z.object({ path: z.string().regex(/^(records|attachments)\/[\w-]+\.\w+$/), sha256: z.string() })),
  /** The files that a record references, but that were not on the phone. */
  missingPaths: z.array(z.string()),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export function serializeManifest(manifest: BackupManifest): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...manifest });
}

/** Throws an `InvalidBackupError` unless `text` is a manifest that this version of the app can read. */
export function parseManifest(text: string): BackupManifest {
  if (!text.includes(FORMAT_NAME)) throw new InvalidBackupError('foreign');
  try {
    const header = headerSchema.parse(JSON.parse(text));
    if (header.formatVersion <= FORMAT_VERSION) return manifestSchema.parse(header);
  } catch (error) {
    throw new InvalidBackupError('altered', error);
  }
  throw new InvalidBackupError('newerFormat');
}

export function isRecordsPath(path: string): boolean {
  return path.startsWith(`${RECORDS_DIRECTORY}/`);
}
