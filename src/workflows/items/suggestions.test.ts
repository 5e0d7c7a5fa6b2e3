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
