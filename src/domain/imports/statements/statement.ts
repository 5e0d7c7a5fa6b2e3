import { mapInBatches, type ProgressListener } from '../../collections/batchProgress';
import type { CalendarDate, DateRange } from '../../dates/calendarDate';
import { findKnownMerchant } from '../../merchants/knownMerchants';
import { createNameKey } from '../../merchants/merchantIndex';
import type { PaymentLabel } from '../../paymentLabels/paymentLabel';
import { deriveId } from '../../records/deriveId';
import { getDateRange } from '../dateRanges';
import type { ImportFile } from '../reading/importFile';
import type { MoneyRow } from '../reading/importRows';
import { createRowIdGenerator, maskLongNumbers } from '../rowIds';
import { classifyRow, isBankAccountRow, type RowKind } from './classifyRow';
import { cleanMerchantName } from './cleanMerchantName';

export type StatementRow = {
  /** Also the id of the row's link, and of an item that is recorded from it. */
  id: string;
  kind: RowKind;
  date: CalendarDate;
  /** The bank's text. It is displayed, and never stored. */
  description: string;
  merchant: string;
  /** The id of the `personal_merchant` record that dismisses this row. */
  personalMerchantId: string;
  /** Negative for money out. */
  amountCents: number;
  /** The bank's category, or "Restaurants" when only the description shows one. */
  bankCategory: string;
  isRestaurant: boolean;
};

export type Statement = {
  paymentLabelId: string;
  formatId: string;
  range: DateRange;
  /** Newest first. */
  rows: StatementRow[];
};

const RESTAURANT_CATEGORY_PATTERN = /restaurant|dining|food & drink/i;
// "TST*" marks a charge through Toast, which only restaurants use.
const RESTAURANT_NAME_PATTERN = /^tst ?\*|\b(restaurant|cafe|coffee|grill|diner|bistro|pizza|sushi|taqueria|tavern)\b/i;

/** `moneyRows` must not be empty. */
export async function buildStatement(
  moneyRows: MoneyRow[],
  { paymentLabel, file }: { paymentLabel: PaymentLabel; file: Pick<ImportFile, 'formatId' | 'accountType'> },
  onProgress?: ProgressListener,
): Promise<Statement> {
  const generateRowId = createRowIdGenerator('statement_link', paymentLabel.id);
  const personalMerchantIds = new Map<string, string>();
  // The label comes last, because a debit card's label is a card while its statement is a bank account's.
  const accountType = file.accountType ?? (moneyRows.some(isBankAccountRow) ? 'bank' : paymentLabel.accountType);

  function buildRow(row: MoneyRow): StatementRow {
    const { date, postDate, description, amountCents } = row;
    const merchant = cleanMerchantName(description);
    const bankCategory = row.category || (RESTAURANT_NAME_PATTERN.test(description) ? 'Restaurants' : '');
    const personalMerchantId =
      personalMerchantIds.get(merchant) ?? deriveId('personal_merchant', createNameKey(merchant) || merchant);
    personalMerchantIds.set(merchant, personalMerchantId);
    return {
      // An account number could be recovered from its hash by trying every number.
      id: generateRowId(date, postDate ?? '', amountCents, maskLongNumbers(description)),
      kind: classifyRow(row, accountType),
      date,
      description,
      merchant,
      personalMerchantId,
      amountCents,
      bankCategory,
      isRestaurant:
        RESTAURANT_CATEGORY_PATTERN.test(bankCategory) || findKnownMerchant(merchant)?.categoryId === 'meals',
    };
  }

  const rows = await mapInBatches(moneyRows, buildRow, onProgress);
  rows.sort((first, second) => Number(first.date < second.date) - Number(first.date > second.date));
  return { paymentLabelId: paymentLabel.id, formatId: file.formatId, range: getDateRange(rows), rows };
}
