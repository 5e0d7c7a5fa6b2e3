import type { WritableFields } from '../../src/database/recordStore';
import { ATTACHMENTS_DIRECTORY } from '../../src/domain/attachments/attachment';
import { getBusinessFormValues } from '../../src/domain/businesses/businessForm';
import { type Allocation, ITEM_DEFAULTS, type ItemFields } from '../../src/domain/items/item';
import type { FileStorage } from '../../src/services/fileStorage';
import { getStoredFileUri } from '../../src/workflows/files/storedFiles';
import type { Random } from './random';

export const BUSINESS_IDS = ['bakery', 'studio'] as const;

export function buildBusiness(id: string): WritableFields<'business'> {
  return { ...getBusinessFormValues(null), id, name: id, taxIdLastFour: null };
}

/** One in three results is split between the two businesses. */
export function drawAmounts(random: Random): Pick<ItemFields, 'amountCents' | 'allocations'> {
  function drawPart(businessId: string): Allocation {
    return { businessId, categoryId: 'supplies', eventId: null, amountCents: 100 + random.drawInteger(10_000) };
  }
  const first = drawPart(BUSINESS_IDS[0]);
  if (!random.drawBoolean(1 / 3)) return { amountCents: first.amountCents, allocations: [first] };
  const second = drawPart(BUSINESS_IDS[1]);
  return { amountCents: first.amountCents + second.amountCents, allocations: [first, second] };
}

export function drawExpense(random: Random): ItemFields {
  const date = `2026-0${1 + random.drawInteger(9)}-1${random.drawInteger(10)}`;
  const merchant = `Merchant ${random.drawInteger(500)}`;
  return { ...ITEM_DEFAULTS, ...drawAmounts(random), id: random.drawId(), kind: 'expense', merchant, date };
}

/** Stores a file with `content`, and returns the fields of its attachment in the Inbox. */
export async function storeReceiptFile(
  fileStorage: FileStorage,
  id: string,
  content: Uint8Array,
): Promise<WritableFields<'attachment'>> {
  const filePath = `${ATTACHMENTS_DIRECTORY}/${id}.jpg`;
  await fileStorage.createDirectory(getStoredFileUri(fileStorage, ATTACHMENTS_DIRECTORY));
  await fileStorage.writeFile(getStoredFileUri(fileStorage, filePath), content);
  const sha256 = await fileStorage.computeSha256(getStoredFileUri(fileStorage, filePath));
  return {
    id,
    itemId: null,
    captureId: id,
    pageIndex: 0,
    type: 'image',
    fileName: null,
    problem: null,
    durationMs: null,
    filePath,
    thumbnailPath: null,
    sizeBytes: content.length,
    sha256,
    sourceSha256: sha256,
    recognizedText: null,
    proposal: null,
  };
}
