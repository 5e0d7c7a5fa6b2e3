import { ITEM_DEFAULTS } from './item';
import { buildItemFields, getItemFormValues, itemFormSchema } from './itemForm';

function openSplit(firstCents, secondCents) {
  const allocations = [firstCents, secondCents].map((amountCents) => ({
    businessId: 'bakery',
    categoryId: 'supplies',
    eventId: null,
    amountCents,
  }));
  return getItemFormValues({
    ...ITEM_DEFAULTS,
    kind: 'expense',
    merchant: '',
    date: '2026-03-03',
    amountCents: firstCents + secondCents,
    allocations,
  });
}

function listPartCents(values) {
  return buildItemFields('id', itemFormSchema.parse(values)).allocations.map((part) => part.amountCents);
}

test('a split by a whole percent keeps that percent when its amount changes', () => {
  expect(listPartCents({ ...openSplit(4_500, 4_499), amountCents: '120' })).toEqual([6_000, 6_000]);
});

test('any other split keeps its second amount when its amount changes', () => {
  expect(listPartCents({ ...openSplit(7_700, 1_299), amountCents: '120' })).toEqual([10_701, 1_299]);
});

test('a split without an amount reports only the amount', () => {
  const { error } = itemFormSchema.safeParse({ ...openSplit(50, 50), amountCents: '' });

  expect(error.issues.map(({ message }) => message)).toEqual(['Enter an amount.']);
});

test.each(['0226-03-03', '2206-03-03'])('rejects the date %s', (date) => {
  expect(itemFormSchema.safeParse({ ...openSplit(50, 50), date }).error.issues).toMatchObject([{ path: ['date'] }]);
});
