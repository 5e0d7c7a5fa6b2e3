import { buildExpense, createTestContext, insertBusiness, insertExpense, insertReceipt } from '../../../test/records';
import { parseReceipt } from '../../domain/receipts/parseReceipt';
import { applyOwnerSpelling, completeMerchant } from './merchantNames';
import { saveItem } from './saveItem';

let services, business;
beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

function buildProposal(merchant) {
  return { ...parseReceipt([], '2026-10-15'), merchant };
}

async function proposeMerchant(recognizedName) {
  return (await applyOwnerSpelling(services, buildProposal(recognizedName))).merchant;
}

async function saveScan(recognizedName, fields) {
  const { captureId } = await insertReceipt(services, { proposal: buildProposal(recognizedName) });
  await saveItem(services, buildExpense(services, fields), { captureIds: [captureId] });
}

test.each([
  ['The Home Depot', 'home depot'],
  ['Lowe’s', 'Lowes'],
  ['Costco Wholesale', 'Costco'],
  ['Joe’s Diner', 'Joes Diner'],
])('a scan of %s proposes the recorded spelling %s', async (recognizedName, merchant) => {
  await insertExpense(services, { business, merchant });

  expect(await proposeMerchant(recognizedName)).toBe(merchant);
});

test('the spelling of a locked business is not proposed', async () => {
  await insertExpense(services, { business: await insertBusiness(services, { isLocked: true }), merchant: 'Lowes' });

  expect(await proposeMerchant('Lowe’s')).toBe('Lowe’s');
});

test('the latest correction wins, in whichever business it was made', async () => {
  await saveScan('HRBR HDW', { business, merchant: 'Harbour' });
  services.setNow('2026-10-16T12:00:00Z');
  await saveScan('HRBR HDW', { business: await insertBusiness(services), merchant: 'Harbor Hardware' });

  expect(await proposeMerchant('HRBR HDW')).toBe('Harbor Hardware');
});

test('a correction applies to every trade name of a chain', async () => {
  await saveScan('Panera Bread', { business, merchant: 'Lunch on Main' });

  expect(await proposeMerchant('Panera')).toBe('Lunch on Main');
});

test('the customer of one invoice is not proposed for the next', async () => {
  await saveScan('Bakery', { business, kind: 'income', categoryId: 'sales', merchant: 'Acme' });

  expect(await proposeMerchant('Bakery')).toBe('Bakery');
});

test('completes each matching merchant once', async () => {
  for (const merchant of ['Harbor Hardware', 'Harbor Hardware', 'Harbor Foods', 'Juniper Cafe']) {
    await insertExpense(services, { business, merchant });
  }

  expect(await completeMerchant(services, 'har')).toEqual(['Harbor Foods', 'Harbor Hardware']);
});

test.each([
  ['Otto’', "Otto's Garage"],
  ['home', 'The Home Depot'],
])('completes %s to %s', async (prefix, merchant) => {
  await insertExpense(services, { business, merchant });

  expect(await completeMerchant(services, prefix)).toEqual([merchant]);
});

test('completes no merchant of a locked business', async () => {
  await insertExpense(services, { business: await insertBusiness(services, { isLocked: true }) });

  expect(await completeMerchant(services, 'har')).toEqual([]);
});
