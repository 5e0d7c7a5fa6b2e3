import fc from 'fast-check';
import { sumBy } from '../money/arithmetic';
import { apportionRefund } from './refunds';

test('refunds that add up to a split purchase cancel each part exactly', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 9_999 }), { minLength: 2 }),
      fc.nat(),
      (refundAmounts, splitSeed) => {
        const amountCents = sumBy(refundAmounts, Number);
        const firstCents = 1 + (splitSeed % (amountCents - 1));
        const purchase = {
          amountCents,
          allocations: [{ amountCents: firstCents }, { amountCents: amountCents - firstCents }],
        };

        const refunds = refundAmounts.map((cents, index) =>
          apportionRefund(purchase, sumBy(refundAmounts.slice(0, index), Number), cents),
        );

        const refundedByPart = [0, 1].map((partIndex) => sumBy(refunds, (parts) => parts[partIndex].amountCents));
        expect(refundedByPart).toEqual([firstCents, amountCents - firstCents]);
      },
    ),
    { seed: 1 },
  );
});
