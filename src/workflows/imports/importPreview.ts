import { findLiveRecord, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../database/writeTransaction';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import { UserFacingError } from '../../domain/errors/userFacingError';
import type { ColumnMapping } from '../../domain/imports/reading/columns';
import { type ImportFile, openImportFile } from '../../domain/imports/reading/importFile';
import type { ImportRows } from '../../domain/imports/reading/importRows';
import { proposeMapping } from '../../domain/imports/reading/proposeMapping';
import { readImportRows } from '../../domain/imports/reading/readImportRows';
import { assertFileSize } from '../../domain/imports/reading/table';
import type { Services } from '../../services/services';

type PreviewServices = Pick<Services, 'database' | 'fileStorage'>;

/** `rows` is null while `mapping` leaves a question open. */
export type ImportPreview = { file: ImportFile; mapping: ColumnMapping; rows: ImportRows | null };

const MISSING_FILE_MESSAGE = 'That file is no longer here. Choose or share it again.';

export async function buildImportPreview(
  file: ImportFile,
  mapping: ColumnMapping,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  return { file, mapping, rows: await readImportRows(file, mapping, onProgress) };
}

/** Reads and deletes a temporary copy. A statement can hold account numbers, so it is deleted even when refused. */
async function consumeFile({ fileStorage }: PreviewServices, uri: string): Promise<Uint8Array> {
  // A link can hold a URI that is not a valid path.
  const sizeBytes = await fileStorage.getSizeBytes(uri).catch(() => null);
  if (sizeBytes === null) throw new UserFacingError(MISSING_FILE_MESSAGE);
  try {
    assertFileSize(sizeBytes);
    return await fileStorage.readFile(uri);
  } finally {
    await fileStorage.deletePath(uri);
  }
}

async function previewFile(
  services: PreviewServices,
  uri: string,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const file = await openImportFile(await consumeFile(services, uri), onProgress);
  const rememberedMapping = await findLiveRecord(services.database, 'import_mapping', file.formatId);
  return buildImportPreview(file, proposeMapping(file, rememberedMapping), onProgress);
}

/** Returns null when the owner cancels. The picker filters no types, because iOS has none for OFX and QFX. */
export async function previewPickedFile(
  services: PreviewServices & Pick<Services, 'filePicker'>,
  onProgress?: ProgressListener,
): Promise<ImportPreview | null> {
  const [uri] = await services.filePicker.pickFiles({ allowsMultiple: false });
  return uri ? previewFile(services, uri, onProgress) : null;
}

/** `uri` comes from a link, which any app can open, so only a file inside the temporary directory is accepted. */
export async function previewSharedFile(
  services: PreviewServices,
  uri: string,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const prefix = `${services.fileStorage.temporaryDirectoryUri}/`;
  const segments = uri.slice(prefix.length).split('/');
  const hasUnsafeSegment = segments.some((segment) => /^(\.|%2e| )*$|%2f|%00|[\\?#\t\n\r]/i.test(segment));
  if (!uri.startsWith(prefix) || hasUnsafeSegment) throw new UserFacingError(MISSING_FILE_MESSAGE);
  return previewFile(services, uri, onProgress);
}

/** Remembers the mapping for the next file with this header. A known layout needs none. */
export async function rememberMapping(services: WriteServices, { file, mapping }: ImportPreview): Promise<void> {
  if (file.layout) return;
  const stored = await findLiveRecord(services.database, 'import_mapping', file.formatId);
  if (JSON.stringify(stored) === JSON.stringify({ ...stored, ...mapping })) return;
  await runWriteTransaction(services, (transaction) =>
    writeRecord(transaction, 'import_mapping', { ...mapping, id: file.formatId }),
  );
}
