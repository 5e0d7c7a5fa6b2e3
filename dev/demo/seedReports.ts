import { getYear } from '../../src/domain/dates/calendarDate';
import { ITEM_DEFAULTS, type ItemFields } from '../../src/domain/items/item';
import { getBusinessYearId } from '../../src/domain/reports/reportRecords';
import type { Services } from '../../src/services/services';
import { saveRecord } from '../../src/workflows/records/saveRecord';

type DemoItem = Partial<ItemFields> & {
  id: string;
  businessId: string;
  monthDay: string;
  merchant: string;
  categoryId: string;
  amountCents: number;
};

// prettier-ignore
const DEMO_ITEMS: DemoItem[] = [
  { id: '6f1c20d4', businessId: 'demo-bakery', monthDay: '05-12', merchant: 'Puget Restaurant Supply', categoryId: 'equipment', amountCents: 384_000, note: '60-quart spiral mixer' },
  { id: '83be5a17', businessId: 'demo-bakery', monthDay: '08-20', merchant: 'Canlis Diner', categoryId: 'meals', amountCents: 6_435, attendees: 'Lena Park, Juniper Cafe', businessPurpose: 'Fall wholesale order' },
  { id: 'c9047e62', businessId: 'demo-bakery', monthDay: '09-14', merchant: 'Juniper Cafe', categoryId: 'customerRefunds', amountCents: 7_200, note: 'Underbaked batch' },
  { id: '2d78b3f9', businessId: 'demo-bakery', monthDay: '10-02', merchant: 'Paper Mart', categoryId: 'supplies', amountCents: 6_890 },
  { id: 'e45a91c3', businessId: 'demo-bakery', monthDay: '10-09', merchant: 'Paper Mart', categoryId: 'supplies', amountCents: 2_400, kind: 'refund', linkedPurchaseId: '2d78b3f9' },
  { id: '57f3d8a0', businessId: 'demo-bakery', monthDay: '12-15', merchant: 'Pike Flowers', categoryId: 'gifts', amountCents: 5_800, businessPurpose: 'Thanks to the market manager' },
  { id: 'b1629c4e', businessId: 'demo-studio', monthDay: '07-01', merchant: 'Cascade Health', categoryId: 'ownHealthPremiums', amountCents: 246_000 },
];

/** Gives last year an example of each rule that changes a deduction. */
export async function seedReports(services: Omit<Services, 'controls'>): Promise<void> {
  const year = getYear(services.clock.getToday()) - 1;
  for (const { businessId, monthDay, categoryId, ...item } of DEMO_ITEMS) {
    await saveRecord(services, 'item', {
      ...ITEM_DEFAULTS,
      kind: 'expense',
      date: `${year}-${monthDay}`,
      allocations: [{ businessId, categoryId, eventId: null, amountCents: item.amountCents }],
      ...item,
    });
  }
  await saveRecord(services, 'business_year', {
    id: getBusinessYearId('demo-bakery', year),
    businessId: 'demo-bakery',
    year,
    openingInventoryCents: 124_000,
    closingInventoryCents: 98_500,
    homeOfficeSquareFeet: 90,
    homeOfficeMonthCount: 12,
  });
}
