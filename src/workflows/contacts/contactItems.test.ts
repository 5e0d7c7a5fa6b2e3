import { createTestContext, insertBusiness, insertExpense, insertRecord } from '../../../test/records';
import { listItems } from '../items/listItems';

async function listLinkedMerchants(services, contactId) {
  return (await listItems(services, { contactId })).entries.map((entry) => entry.merchant);
}

test('lists only the items that link the contact', async () => {
  const { services, business } = await createTestContext();
  await insertExpense(services, { business, merchant: 'Linked', contactIds: ['dana', 'priya'] });
  await insertExpense(services, { business, merchant: 'Other', contactIds: ['priya'] });

  expect(await listLinkedMerchants(services, 'dana')).toEqual(['Linked']);
});

test('an edit of contactIds moves the item to the new contact', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business, merchant: 'Moved', contactIds: ['dana'] });

  await insertRecord(services, 'item', { ...item, contactIds: ['priya'] });

  expect(await listLinkedMerchants(services, 'dana')).toEqual([]);
  expect(await listLinkedMerchants(services, 'priya')).toEqual(['Moved']);
});

test('omits the items of a locked business', async () => {
  const { services } = await createTestContext();
  const business = await insertBusiness(services, { name: 'Studio', isLocked: true });
  await insertExpense(services, { business, contactIds: ['dana'] });

  expect(await listLinkedMerchants(services, 'dana')).toEqual([]);
});
