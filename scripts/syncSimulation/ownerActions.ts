import { listLiveRecords } from '../../src/database/recordStore';
import { UserFacingError } from '../../src/domain/errors/userFacingError';
import type { RecordOf, RecordType } from '../../src/domain/records/recordTypes';
import { saveBusiness } from '../../src/workflows/businesses/saveBusiness';
import { attachCaptures, saveItem } from '../../src/workflows/items/saveItem';
import { purgeDeletedRecord, purgeExpiredRecords } from '../../src/workflows/recentlyDeleted/purgeDeletedRecords';
import { restoreDeletedRecord } from '../../src/workflows/recentlyDeleted/restoreDeletedRecord';
import { deleteRecord } from '../../src/workflows/records/deleteRecord';
import { saveRecord } from '../../src/workflows/records/saveRecord';
import { listConflicts } from '../../src/workflows/sync/listConflicts';
import { resolveConflict } from '../../src/workflows/sync/resolveConflict';
import type { Device } from './device';
import type { Random } from './random';
import { BUSINESS_IDS, drawAmounts, drawExpense, storeReceiptFile } from './sampleRecords';

async function drawLiveRecord<Type extends RecordType>(
  device: Device,
  random: Random,
  recordType: Type,
): Promise<RecordOf<Type> | undefined> {
  return random.drawElement(await listLiveRecords(device.database, recordType));
}

async function drawDeletedRecord({ database }: Device, random: Random): Promise<[RecordType, string] | undefined> {
  const keys: [RecordType, string][] = [];
  for (const recordType of ['item', 'attachment'] as const) {
    const rows = await database.selectFrom(recordType).select('id').where('deletedAt', 'is not', null).execute();
    for (const { id } of rows) keys.push([recordType, id]);
  }
  return random.drawElement(keys);
}

async function captureReceipt(device: Device, random: Random): Promise<string[]> {
  const fields = await storeReceiptFile(device.fileStorage, random.drawId(), Buffer.from(random.drawId()));
  await saveRecord(device, 'attachment', fields);
  return [fields.captureId];
}

const OWNER_ACTIONS = {
  async addExpense(device, random) {
    const captureIds = await captureReceipt(device, random);
    await saveItem(device, drawExpense(random), { captureIds, allowsDuplicate: true });
  },
  async editNote(device, random) {
    const item = await drawLiveRecord(device, random, 'item');
    if (item) await saveItem(device, { ...item, note: `Note ${random.drawInteger(1_000)}` }, { allowsDuplicate: true });
  },
  async changeSplit(device, random) {
    const item = await drawLiveRecord(device, random, 'item');
    if (item?.kind === 'expense')
      await saveItem(device, { ...item, ...drawAmounts(random) }, { allowsDuplicate: true });
  },
  async addRefund(device, random) {
    const purchase = await drawLiveRecord(device, random, 'item');
    if (purchase?.kind !== 'expense') return;
    const amountCents = 1 + random.drawInteger(purchase.amountCents);
    const fields = { id: random.drawId(), kind: 'refund', linkedPurchaseId: purchase.id, amountCents } as const;
    await saveItem(device, { ...purchase, ...fields }, { allowsDuplicate: true });
  },
  async addReceipt(device, random) {
    const item = await drawLiveRecord(device, random, 'item');
    if (item) await attachCaptures(device, await captureReceipt(device, random), item.id);
  },
  async deleteItemOrReceipt(device, random) {
    const recordType = random.drawBoolean(0.75) ? 'item' : 'attachment';
    const record = await drawLiveRecord(device, random, recordType);
    if (record) await deleteRecord(device, recordType, record.id);
  },
  async restoreDeleted(device, random) {
    const key = await drawDeletedRecord(device, random);
    if (key) await restoreDeletedRecord(device, ...key);
  },
  async purgeDeleted(device, random) {
    const key = await drawDeletedRecord(device, random);
    if (key) await purgeDeletedRecord(device, ...key);
  },
  async deleteAndPurgeItem(device, random) {
    const item = await drawLiveRecord(device, random, 'item');
    if (!item) return;
    await deleteRecord(device, 'item', item.id);
    await purgeDeletedRecord(device, 'item', item.id);
  },
  purgeExpired: (device) => purgeExpiredRecords(device),
  async renameBusiness(device, random) {
    const business = await drawLiveRecord(device, random, 'business');
    if (business) await saveBusiness(device, { ...business, name: `Business ${random.drawInteger(1_000)}` });
  },
  async toggleLock(device, random) {
    const business = await drawLiveRecord(device, random, 'business');
    if (business) await saveBusiness(device, { ...business, isLocked: !business.isLocked });
  },
  async chooseVersion(device, random) {
    const conflict = random.drawElement(await listConflicts(device));
    const option = random.drawElement(conflict?.options ?? []);
    if (conflict && option) await resolveConflict(device, conflict, option.version);
  },
} satisfies Record<string, (device: Device, random: Random) => Promise<void>>;

export type OwnerActionName = keyof typeof OWNER_ACTIONS;
export const OWNER_ACTION_NAMES = Object.keys(OWNER_ACTIONS) as OwnerActionName[];

/** Runs an action through the app's own workflows, which may refuse it as they would on screen. */
export async function runOwnerAction(name: OwnerActionName, device: Device, random: Random): Promise<void> {
  for (const id of BUSINESS_IDS) device.unlockedBusinessIds.add(id);
  try {
    await OWNER_ACTIONS[name](device, random);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
  }
}
