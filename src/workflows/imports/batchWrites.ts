import { type WritableFields, writeRecords } from '../../database/recordStore';
import type { WriteTransaction } from '../../database/writeTransaction';
import type { ProgressListener } from '../../domain/collections/batchProgress';
import { splitIntoBatches } from '../../domain/collections/splitIntoBatches';
import type { RecordType } from '../../domain/records/recordTypes';

type BatchWrite = () => Promise<unknown>;

const WRITE_BATCH_SIZE = 50;

/** An imported item is not live yet and links to no purchase, so it needs none of the refund rules of `writeItem`. */
export function createBatchWrites<Type extends RecordType>(
  transaction: WriteTransaction,
  recordType: Type,
  records: WritableFields<Type>[],
): BatchWrite[] {
  return splitIntoBatches(records, WRITE_BATCH_SIZE).map((batch) => () => writeRecords(transaction, recordType, batch));
}

export async function runBatchWrites(writes: BatchWrite[], onProgress?: ProgressListener): Promise<void> {
  for (const [index, runWrite] of writes.entries()) {
    await runWrite();
    await onProgress?.((index + 1) / writes.length);
  }
}
