import type { Business } from '../../src/domain/businesses/business';

type ItemPattern = {
  merchant: string;
  categoryId: string;
  intervalDays: number;
  typicalCents: number;
  /** The line printed on its receipt. Without it, the item has no receipt. */
  product?: string;
};

type TripPattern = {
  startLabel: string;
  endLabel: string;
  purpose: string;
  distanceTenths: number;
  intervalDays: number;
};

export type DemoBusiness = Pick<Business, 'id' | 'name' | 'entityType' | 'ownerName' | 'lineOfBusiness'> & {
  itemPatterns: ItemPattern[];
  tripPatterns: TripPattern[];
};

// prettier-ignore
export const DEMO_BUSINESSES: DemoBusiness[] = [
  {
    id: 'demo-bakery',
    name: 'Alder Bakery',
    entityType: 'singleMemberLlc',
    ownerName: 'Maya Okafor',
    lineOfBusiness: 'Bread and pastry for markets and cafes',
    itemPatterns: [
      { merchant: 'Farmers market', categoryId: 'sales', intervalDays: 7, typicalCents: 118_000 },
      { merchant: 'Juniper Cafe', categoryId: 'sales', intervalDays: 29, typicalCents: 164_000 },
      { merchant: 'Cascade Flour Mill', categoryId: 'materials', intervalDays: 28, typicalCents: 84_000, product: 'Bread flour 50 lb' },
      { merchant: 'Valley Creamery', categoryId: 'materials', intervalDays: 43, typicalCents: 46_000, product: 'Butter and cream' },
      { merchant: 'Eastside Kitchens', categoryId: 'rent', intervalDays: 31, typicalCents: 85_000, product: 'Kitchen hours' },
      { merchant: 'Harbor Hardware', categoryId: 'supplies', intervalDays: 58, typicalCents: 6_100, product: 'Bins and brushes' },
      { merchant: 'Sound Energy', categoryId: 'utilities', intervalDays: 30, typicalCents: 5_400 },
      { merchant: 'Capitol Fuel', categoryId: 'fuel', intervalDays: 64, typicalCents: 4_800, product: 'Unleaded' },
      { merchant: 'Inkwell Printing', categoryId: 'advertising', intervalDays: 110, typicalCents: 14_000 },
      { merchant: 'IRS', categoryId: 'estimatedTax', intervalDays: 91, typicalCents: 190_000 },
    ],
    tripPatterns: [
      { startLabel: 'Kitchen', endLabel: 'Farmers market', purpose: 'Market day', distanceTenths: 186, intervalDays: 7 },
      { startLabel: 'Kitchen', endLabel: 'Flour mill', purpose: 'Pick up flour', distanceTenths: 412, intervalDays: 16 },
    ],
  },
  {
    id: 'demo-studio',
    name: 'Okafor Photo',
    entityType: 'soleProprietor',
    ownerName: 'Daniel Okafor',
    lineOfBusiness: 'Wedding and portrait photography',
    itemPatterns: [
      { merchant: 'Wedding client', categoryId: 'sales', intervalDays: 33, typicalCents: 260_000 },
      { merchant: 'Juniper Cafe', categoryId: 'meals', intervalDays: 62, typicalCents: 4_400, product: '2 lunch specials' },
      { merchant: 'Darkroom Cloud', categoryId: 'software', intervalDays: 30, typicalCents: 3_500 },
      { merchant: 'Rainier Camera', categoryId: 'equipment', intervalDays: 150, typicalCents: 94_000, product: 'Camera lens' },
      { merchant: 'Sam Whitfield', categoryId: 'contractors', intervalDays: 66, typicalCents: 45_000, product: 'Second camera' },
      { merchant: 'City Parking', categoryId: 'parkingAndTolls', intervalDays: 52, typicalCents: 1_400 },
    ],
    tripPatterns: [
      { startLabel: 'Studio', endLabel: 'Lakeside Lodge', purpose: 'Wedding shoot', distanceTenths: 738, intervalDays: 33 },
    ],
  },
];
