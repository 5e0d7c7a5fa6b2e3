import { distance } from 'fastest-levenshtein';
import type { ReceiptProposal } from '../src/domain/receipts/receiptProposal';

const MIN_MERCHANT_SIMILARITY = 0.8;
const FIELDS = ['merchant', 'date', 'totalCents'] as const;

type Field = (typeof FIELDS)[number];
export type ReceiptFields = Pick<ReceiptProposal, Field>;

/** A null field of `expected` is not scored. */
export type ReceiptResult = { expected: ReceiptFields; predicted: ReceiptFields };

/** Each score is a percentage of the receipts that have the label, or null when none has. */
export type ReceiptScores = Record<'allFields' | 'total' | 'wrongTotal' | 'date' | 'merchant', number | null>;

function normalizeMerchant(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

/** True when the names are at least 80% similar, or `predicted` is a prefix that covers half of `expected`. */
export function isMerchantMatch(predicted: string, expected: string): boolean {
  const predictedKey = normalizeMerchant(predicted);
  const expectedKey = normalizeMerchant(expected);
  if (predictedKey === '') return false;
  const maxLength = Math.max(predictedKey.length, expectedKey.length);
  const similarity = (maxLength - distance(predictedKey, expectedKey)) / maxLength;
  const isLongPrefix = expectedKey.startsWith(predictedKey) && predictedKey.length * 2 >= expectedKey.length;
  return similarity >= MIN_MERCHANT_SIMILARITY || isLongPrefix;
}

function isFieldCorrect({ expected, predicted }: ReceiptResult, field: Field): boolean {
  if (field === 'merchant') return isMerchantMatch(predicted.merchant ?? '', expected.merchant ?? '');
  return predicted[field] === expected[field];
}

function listLabelledFields({ expected }: ReceiptResult): Field[] {
  return FIELDS.filter((field) => expected[field] !== null);
}

function computePercent(results: ReceiptResult[], predicate: (result: ReceiptResult) => boolean): number | null {
  return results.length === 0 ? null : (100 * results.filter(predicate).length) / results.length;
}

export function scoreReceipts(results: ReceiptResult[]): ReceiptScores {
  const filterLabelled = (field: Field): ReceiptResult[] => results.filter(({ expected }) => expected[field] !== null);
  const scoreField = (field: Field): number | null =>
    computePercent(filterLabelled(field), (result) => isFieldCorrect(result, field));
  return {
    allFields: computePercent(
      results.filter((result) => listLabelledFields(result).length > 0),
      (result) => listLabelledFields(result).every((field) => isFieldCorrect(result, field)),
    ),
    total: scoreField('totalCents'),
    wrongTotal: computePercent(
      filterLabelled('totalCents'),
      (result) => result.predicted.totalCents !== null && !isFieldCorrect(result, 'totalCents'),
    ),
    date: scoreField('date'),
    merchant: scoreField('merchant'),
  };
}
