import { findLiveRecord, markRecordDeleted, writeRecord } from '../../database/recordStore';
import { runWriteTransaction, type WriteServices, type WriteTransaction } from '../../database/writeTransaction';
import { type CalendarDate, formatDate } from '../../domain/dates/calendarDate';
import { getRateId } from '../../domain/mileage/rateForm';
import { formatRate, type MileageRate } from '../../domain/mileage/rates';
import type { UndoableResult } from '../records/undoChanges';

async function deleteOwnerRate(transaction: WriteTransaction, effectiveFrom: CalendarDate): Promise<void> {
  const record = await findLiveRecord(transaction.database, 'mileage_rate', getRateId(effectiveFrom));
  if (record) await markRecordDeleted(transaction, 'mileage_rate', record);
}

/** `previousDate` is the start date that the edited rate had. */
export function saveMileageRate(
  services: WriteServices,
  rate: MileageRate,
  previousDate?: CalendarDate,
): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    if (previousDate && previousDate !== rate.effectiveFrom) await deleteOwnerRate(transaction, previousDate);
    await writeRecord(transaction, 'mileage_rate', { id: getRateId(rate.effectiveFrom), ...rate });
    return {
      message: `${formatRate(rate.millsPerMile)} a mile from ${formatDate(rate.effectiveFrom)}`,
      changes: transaction.changes,
    };
  });
}

/** Removes the owner's rate, so that the bundled rate of that date, if any, applies again. */
export function resetMileageRate(services: WriteServices, effectiveFrom: CalendarDate): Promise<UndoableResult> {
  return runWriteTransaction(services, async (transaction) => {
    await deleteOwnerRate(transaction, effectiveFrom);
    return { message: 'Your rate was removed', changes: transaction.changes };
  });
}
