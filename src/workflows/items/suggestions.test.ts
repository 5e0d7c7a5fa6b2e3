import { createTestContext, insertBusiness, insertExpense, insertRecord } from '../../../test/records';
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

test('does not suggest a vehicle that has been archived since', async () => {
  const { services, business } = await createTestContext();
  const van = await insertRecord(services, 'vehicle', { name: 'Van', inServiceDate: null, isArchived: true });
  await insertExpense(services, { business, categoryId: 'fuel', vehicleId: van.id });

  expect((await suggestFiling(services, REQUEST)).vehicleId).toBeUndefined();
});

test('the history of a locked business gives no suggestion', async () => {
  const { services } = await createTestContext();
  await insertExpense(services, { business: await insertBusiness(services, { isLocked: true }) });

  expect(await suggestFiling(services, REQUEST)).toEqual({});
});
