import { MAX_RUNNER_UP_COUNT, type ReceiptProposal } from '../receipts/receiptProposal';

function listRunnerUps<Value>(proposedValue: Value | null, values: (Value | null)[]): Value[] {
  return [...new Set(values)]
    .filter((value): value is Value => value !== null && value !== proposedValue)
    .slice(0, MAX_RUNNER_UP_COUNT);
}

/** Combines the proposals of two attachments of one item. `second` fills what `first` lacks, and adds runner-ups. */
export function mergeProposals(first: ReceiptProposal, second: ReceiptProposal): ReceiptProposal {
  const merchant = first.merchant ?? second.merchant;
  const date = first.date ?? second.date;
  // The card slip of a foreign receipt may print no currency, so its total is only a runner-up.
  const { totalCents, foreignCurrency } = first.totalCents !== null || first.foreignCurrency !== null ? first : second;
  return {
    merchant,
    date,
    totalCents,
    foreignCurrency,
    isReturn: first.isReturn || (first.totalCents === null && second.isReturn),
    otherMerchants: listRunnerUps(merchant, [second.merchant, ...first.otherMerchants, ...second.otherMerchants]),
    otherDates: listRunnerUps(date, [second.date, ...first.otherDates, ...second.otherDates]),
    otherTotalsCents: listRunnerUps(totalCents, [
      second.totalCents,
      ...first.otherTotalsCents,
      ...second.otherTotalsCents,
    ]),
    cardLastFour: first.cardLastFour ?? second.cardLastFour,
    showsCardNumber: first.showsCardNumber || second.showsCardNumber,
  };
}
