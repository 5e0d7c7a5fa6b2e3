import { amountRangeFormSchema } from './amountRangeForm';

test.each(['', '0', '$0.00'])('reads %j as no lower bound', (minAmountCents) => {
  expect(amountRangeFormSchema.parse({ minAmountCents, maxAmountCents: '$1,000' })).toEqual({
    minAmountCents: null,
    maxAmountCents: 100_000,
  });
});

test('rejects an upper bound below the lower bound', () => {
  const { error } = amountRangeFormSchema.safeParse({ minAmountCents: '50', maxAmountCents: '20' });

  expect(error.issues).toMatchObject([{ path: ['maxAmountCents'] }]);
});
