import { writeDraft } from '../../src/database/draftRepository';
import { findRunningTrip, updateRunningTrip } from '../../src/database/runningTripRepository';
import { getAnswerId } from '../../src/domain/checklist/checklist';
import { addFixes, createDistanceState } from '../../src/domain/distance/distanceEstimator';
import { getMerchantAliasId } from '../../src/domain/items/merchantAlias';
import { getBusinessYearId } from '../../src/domain/reports/reportRecords';
import { mergeEntries } from '../../src/workflows/sync/mergeEntries';
import { startTrip } from '../../src/workflows/trips/trackTrip';
import { DRIVE_START_MS, generateFixes } from '../driveFixtures';
import {
  buildSplit,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertReceipt,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../records';
import { insertTemplate, recordDueDate } from '../recurringRecords';
import { insertBusinessYear, insertVehicleYear } from '../reportRecords';

const MARKER = 'Zanzibar';
const MARKER_CENTS = 77_777_700;
const MARKER_DISTANCE_TENTHS = 7_777;
const DATE = '2026-10-01';

/**
 * Every other business has under $1,000 and under 100 miles, so a larger figure is a marker too. That also detects a
 * total which includes the locked business.
 */
const MARKER_FIGURE_PATTERN = /\d{3},\d{3}|\d{6}\.\d\d|\$[\d.]+M|\b\d{3}\.\d\b/;

async function seedItems(services, { studio: business, bakery, contact, card }) {
  const event = await insertRecord(services, 'event', { businessId: business.id, name: `${MARKER} fair`, year: 2026 });
  const shared = { date: DATE, contactIds: [contact.id], paymentLabelId: card.id };
  const fields = { ...shared, business, eventId: event.id, amountCents: MARKER_CENTS, note: `${MARKER} note` };
  const firstVersion = await insertExpense(services, { ...fields, merchant: `${MARKER} first version` });
  const item = await insertRecord(services, 'item', { ...firstVersion, merchant: `${MARKER} Camera` });
  const refund = await insertRefund(services, { purchase: item, amountCents: 11_111_100 });
  const income = await insertIncome(services, { ...fields, merchant: `${MARKER} client` });
  const lockedPart = { business, amountCents: MARKER_CENTS, eventId: event.id };
  const split = await insertExpense(services, {
    ...shared,
    ...buildSplit(lockedPart, { business: bakery, amountCents: 600 }),
  });
  const splitRefund = await insertRefund(services, { purchase: split, amountCents: 38_888_800 });
  await insertRecord(services, 'item', { ...split, id: 'deleted-split', deletedAt: services.clock.getNowMs() });
  await insertExpense(services, { ...fields, merchant: `${MARKER} deleted`, deletedAt: services.clock.getNowMs() });

  const concurrentVersion = { ...income, merchant: `${MARKER} conflict`, versionVector: { otherPhone: 1 } };
  await mergeEntries(services, [{ recordType: 'item', id: income.id, versions: [concurrentVersion] }]);
  await insertRecord(services, 'statement_link', { itemId: item.id, paymentLabelId: card.id, formatId: 'chase' });

  const template = await insertTemplate(services, { ...fields, merchant: `${MARKER} rent`, reminderDaysBefore: 3 });
  await recordDueDate(services, template, '2026-08-01');
  const splitTemplate = await insertTemplate(services, buildSplit(lockedPart, { business: bakery, amountCents: 700 }));
  return { event, item, refund, split, splitRefund, template, splitTemplate };
}

async function seedAttachments(services, { studio, item }) {
  const fields = { rows: [`${MARKER} Store`], fileName: `${MARKER}.jpg` };
  const receipt = await insertReceipt(services, { ...fields, item });
  const deletedReceipt = await insertReceipt(services, { ...fields, item, deletedAt: services.clock.getNowMs() });
  const memo = await insertReceipt(services, { ...fields, item, type: 'audio', durationMs: 5_000 });
  const draftReceipt = await insertReceipt(services, fields);
  await writeDraft(services.database, {
    id: 'draft',
    href: `/item?captureId=${draftReceipt.captureId}`,
    title: `${MARKER} draft`,
    businessIds: [studio.id],
    formValues: { businessId: studio.id, merchant: `${MARKER} draft`, captureIds: [draftReceipt.captureId] },
  });

  const inboxReceipt = await insertReceipt(services, { rows: ['Corner Shop'] });
  const alias = {
    id: getMerchantAliasId(studio.id, 'Corner Shop'),
    businessId: studio.id,
    merchant: `${MARKER} alias`,
  };
  await insertRecord(services, 'merchant_alias', alias);
  return { receipt, draftReceipt, inboxReceipt, lockedAttachments: [receipt, deletedReceipt, memo, draftReceipt] };
}

async function seedTrips(services, { studio: business }) {
  const fields = { business, date: DATE, distanceTenths: MARKER_DISTANCE_TENTHS, endLabel: MARKER, purpose: MARKER };
  const trip = await insertTrip(services, fields);
  await insertTrip(services, { ...fields, status: 'review' });
  await insertTrip(services, { ...fields, deletedAt: services.clock.getNowMs() });
  await insertVehicleYear(services, { totalMiles: 50 });

  await startTrip(services);
  const distanceState = addFixes(
    createDistanceState(DRIVE_START_MS),
    generateFixes({ seconds: 2, metersPerSecond: 20 }),
  );
  distanceState.track.completedMeters = 777_777;
  await updateRunningTrip(services.database, { businessId: business.id, distanceState });
  return { trip, runningTrip: await findRunningTrip(services.database) };
}

async function seedYearRecords(services, { studio, trip }) {
  const businessYear = { businessId: studio.id, year: 2026 };
  await insertBusinessYear(services, { business: studio, openingInventoryCents: MARKER_CENTS });
  await insertRecord(services, 'trip', { ...trip, purpose: '' });
  await insertRecord(services, 'checklist_answer', {
    ...businessYear,
    id: getAnswerId(studio.id, 2026, `incompleteTrip:${trip.id}:`),
    rowType: 'incompleteTrip',
    subjectId: trip.id,
    reason: `${MARKER} reason`,
  });
  await insertRecord(services, 'export_record', {
    ...businessYear,
    id: getBusinessYearId(studio.id, 2026),
    exportedAt: services.clock.getNowMs() - 1,
    incomeCents: MARKER_CENTS,
    estimatedDeductionCents: MARKER_CENTS,
  });
}

/**
 * Seeds Bakery, and the locked business Studio with a marker in every record type that a business can own. Returns the
 * records, and a `markerPattern` that matches Studio's text, figures and file names.
 */
export async function seedLockedBusiness(services) {
  const bakery = await insertBusiness(services);
  const studio = await insertBusiness(services, {
    name: 'Studio',
    isLocked: true,
    ownerName: MARKER,
    lineOfBusiness: MARKER,
  });
  const contact = await insertRecord(services, 'contact', { name: 'Pat', company: '', phone: '', email: '', note: '' });
  const card = await insertRecord(services, 'payment_label', { name: 'Visa', accountType: 'card', lastFour: '4242' });
  await insertExpense(services, { business: bakery, date: DATE });
  await insertTrip(services, { business: bakery, date: DATE });

  services.unlockedBusinessIds.add(studio.id);
  const records = { bakery, studio, contact, card };
  for (const seedRecords of [seedItems, seedAttachments, seedTrips, seedYearRecords]) {
    Object.assign(records, await seedRecords(services, records));
  }
  services.unlockedBusinessIds.clear();

  const markers = [MARKER, MARKER_FIGURE_PATTERN.source, ...records.lockedAttachments.map(({ id }) => id)];
  return { ...records, markerPattern: new RegExp(markers.join('|'), 'i') };
}
