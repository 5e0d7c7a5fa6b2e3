import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import { insertVehicleYear } from '../../../test/reportRecords';
import { loadPackageContent } from './loadPackageContent';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

async function loadContent() {
  return (await loadPackageContent(services, { businessIds: [business.id], year: 2026 })).businesses[0];
}

function insertContractorPayment(fields) {
  return insertExpense(services, {
    business,
    categoryId: 'contractors',
    merchant: 'Sam Whitfield',
    amountCents: 1_000_00,
    ...fields,
  });
}

test('a January estimated-tax payment belongs to the year before', async () => {
  for (const date of ['2026-01-15', '2026-04-15', '2027-01-15'])
    await insertExpense(services, { business, categoryId: 'estimatedTax', date });

  expect((await loadContent()).estimatedTaxPayments).toMatchObject([{ date: '2026-04-15' }, { date: '2027-01-15' }]);
});

test('a vehicle has its business, commuting and odometer miles for Part IV', async () => {
  await insertVehicleYear(services, { totalMiles: 16_508 });
  await insertTrip(services, { business, distanceTenths: 6_480 });
  await insertTrip(services, { business, distanceTenths: 7_100, tripType: 'commuting' });

  expect((await loadContent()).vehicles).toMatchObject([
    { businessDistanceTenths: 6_480, commutingDistanceTenths: 7_100, odometerDistanceTenths: 165_080 },
  ]);
});

describe('contractor totals', () => {
  test('follow calendar years, whatever the fiscal year', async () => {
    business = await insertBusiness(services, { fiscalStartMonth: 7 });
    for (const date of ['2026-02-01', '2026-08-01', '2027-02-01']) await insertContractorPayment({ date });

    expect((await loadContent()).contractorYears).toMatchObject([
      { year: 2026, totals: [{ directCents: 2_000_00 }] },
      { year: 2027, totals: [{ directCents: 1_000_00 }] },
    ]);
  });

  test('join the spellings of one name', async () => {
    await insertContractorPayment({ merchant: 'Sam Whitfield' });
    await insertContractorPayment({ merchant: 'SAM  WHITFIELD' });

    expect((await loadContent()).contractorYears[0].totals).toMatchObject([{ directCents: 2_000_00 }]);
  });

  test('join a merchant’s payments with and without its contact', async () => {
    const contact = await insertRecord(services, 'contact', {
      name: 'Samuel W.',
      company: '',
      phone: '',
      email: '',
      note: '',
    });
    await insertContractorPayment({ contactIds: [contact.id] });
    await insertContractorPayment({ contactIds: [] });

    expect((await loadContent()).contractorYears[0].totals).toMatchObject([
      { payee: 'Samuel W.', directCents: 2_000_00 },
    ]);
  });

  test('are net of refunds', async () => {
    await insertRefund(services, {
      purchase: await insertContractorPayment({ amountCents: 2_000_00 }),
      amountCents: 1_00,
    });

    expect((await loadContent()).contractorYears[0].totals).toMatchObject([
      { directCents: 1_999_00, needsForm: false },
    ]);
  });

  test('keep the payments of a deleted card apart', async () => {
    const card = await insertRecord(services, 'payment_label', {
      name: 'Visa',
      accountType: 'card',
      lastFour: '4242',
      deletedAt: 1,
    });
    await insertContractorPayment({ paymentLabelId: card.id });

    expect((await loadContent()).contractorYears[0].totals).toMatchObject([{ directCents: 0, cardCents: 1_000_00 }]);
  });
});
