import { createTestContext, insertBusiness, insertExpense, insertRecord, insertTrip } from '../../../test/records';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { suggestFiling } from './suggestions';

const REQUEST = { kind: 'expense', merchant: 'harbor hardware', cardLastFour: null, businessId: null };

function insertCard(services, lastFour) {
  return insertRecord(services, 'payment_label', { name: 'Visa', accountType: 'card', lastFour });
}

test('suggests how the merchant was last filed', async () => {
  const { services, business } = await createTestContext();
  const studio = await insertBusiness(services, { name: 'Studio' });
  const { id: paymentLabelId } = await insertCard(services, '1111');
  await insertExpense(services, { business, categoryId: 'supplies', date: '2026-01-01' });
  await insertExpense(services, { business: studio, categoryId: 'repairs', date: '2026-02-01', paymentLabelId });

  expect(await suggestFiling(services, REQUEST)).toEqual({
    businessId: studio.id,
    categoryId: 'repairs',
    paymentLabelId,
  });
});

test('the digits on the receipt outrank the card of the last visit', async () => {
  const { services, business } = await createTestContext();
  await insertExpense(services, { business, paymentLabelId: (await insertCard(services, '1111')).id });
  const printedCard = await insertCard(services, '4242');

  expect((await suggestFiling(services, { ...REQUEST, cardLastFour: '4242' })).paymentLabelId).toBe(printedCard.id);
});

test.each([
  [{ bakery: 0, studio: 3 }, 'studio'],
  [{ bakery: 0, studio: 2 }, undefined],
  [{ bakery: 1, studio: 3 }, undefined],
])('at a new merchant, a card with the use counts %j suggests the business %s', async (useCounts, expectedId) => {
  const { services } = await createTestContext();
  const { id: paymentLabelId } = await insertCard(services, '4242');
  for (const [id, useCount] of Object.entries(useCounts)) {
    const business = await insertBusiness(services, { id });
    for (let index = 0; index < useCount; index++) await insertExpense(services, { business, paymentLabelId });
  }

  const { businessId } = await suggestFiling(services, {
    ...REQUEST,
    merchant: 'Corner Florist',
    cardLastFour: '4242',
  });

  expect(businessId).toBe(expectedId);
});

test('a receipt from a customer who was once refunded is not suggested as a refund', async () => {
  const { services, business } = await createTestContext();
  await insertExpense(services, { business, categoryId: 'repairs', date: '2026-01-01' });
  await insertExpense(services, { business, categoryId: 'customerRefunds', date: '2026-02-01' });

  expect((await suggestFiling(services, { ...REQUEST, hasReceipt: true })).categoryId).toBe('repairs');
});

test('an uncategorized item does not hide the category of an earlier one', async () => {
  const { services, business } = await createTestContext();
  await insertExpense(services, { business, categoryId: 'repairs', date: '2026-01-01' });
  await insertExpense(services, { business, categoryId: 'uncategorized', date: '2026-02-01' });

  expect((await suggestFiling(services, REQUEST)).categoryId).toBe('repairs');
});

test.each([
  ['Otto’s Garage', "Otto's Garage"],
  ["Otto's Garage", 'Otto’s Garage'],
  ['Tool Shed', 'The Tool Shed'],
])('%s gets the category of %s', async (typedName, storedName) => {
  const { services, business } = await createTestContext();
  await insertExpense(services, { business, merchant: storedName, categoryId: 'repairs' });

  expect((await suggestFiling(services, { ...REQUEST, merchant: typedName })).categoryId).toBe('repairs');
});

test('suggests a category for a well-known chain without history', async () => {
  const { services } = await createTestContext();

  expect((await suggestFiling(services, { ...REQUEST, merchant: 'Chevron' })).categoryId).toBe('fuel');
});

test.each([
  ['2026-02-01', 'old-van'],
  ['2026-05-15', DEFAULT_VEHICLE.id],
  ['2026-08-01', DEFAULT_VEHICLE.id],
])('after the van was replaced in May, fuel on %s goes to %s', async (date, expectedVehicleId) => {
  const { services, business } = await createTestContext();
  await insertRecord(services, 'vehicle', { id: 'old-van', name: 'Van', inServiceDate: null, isArchived: true });
  await insertExpense(services, { business, categoryId: 'fuel', vehicleId: 'old-van' });
  await insertTrip(services, { business, date: '2026-04-30', vehicleId: 'old-van' });
  await insertTrip(services, { business, date: '2026-06-01' });

  expect((await suggestFiling(services, { ...REQUEST, date })).vehicleId).toBe(expectedVehicleId);
});

test('the history of a locked business gives no suggestion', async () => {
  const { services } = await createTestContext();
  await insertExpense(services, { business: await insertBusiness(services, { isLocked: true }) });

  expect(await suggestFiling(services, REQUEST)).toEqual({});
});
