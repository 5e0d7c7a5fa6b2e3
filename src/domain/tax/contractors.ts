import { groupBy } from '../collections/groupBy';
import { compareText } from '../text/compareText';
import { normalizeText } from '../text/normalization';
import { getTaxLimits } from './limits';
import type { LineId } from './scheduleC';

/** The lines that hold payments for the services of people who are not employees. */
export const CONTRACTOR_LINE_IDS: LineId[] = ['contractLabor', 'legalAndProfessional'];

export type ContractorPayment = {
  merchant: string;
  /** Null unless exactly one contact is linked. */
  contactName: string | null;
  /** Negative for a refund. */
  amountCents: number;
  isPaidByCard: boolean;
};

export type ContractorTotal = { payee: string; directCents: number; cardCents: number; needsForm: boolean };

/** A payment without a contact goes to the one contact that its merchant's other payments name, if there is only one. */
function mapPayeesByMerchant(payments: ContractorPayment[]): Map<string, string> {
  const payees = new Map<string, string>();
  for (const [merchant, merchantPayments] of groupBy(payments, (payment) => normalizeText(payment.merchant))) {
    const [contactName, ...otherNames] = new Set(merchantPayments.flatMap((payment) => payment.contactName ?? []));
    if (merchant !== '' && contactName && otherNames.length === 0) payees.set(merchant, contactName);
  }
  return payees;
}

/** Totals the payments of one calendar year by payee. Card payments are reported by the processor, on Form 1099-K. */
export function listContractorTotals(payments: ContractorPayment[], year: number): ContractorTotal[] {
  const payeesByMerchant = mapPayeesByMerchant(payments);
  const totals = new Map<string, Omit<ContractorTotal, 'needsForm'>>();
  for (const { merchant, contactName, amountCents, isPaidByCard } of payments) {
    const payee = contactName ?? payeesByMerchant.get(normalizeText(merchant)) ?? (merchant || 'No name entered');
    const total = totals.get(normalizeText(payee)) ?? { payee, directCents: 0, cardCents: 0 };
    total[isPaidByCard ? 'cardCents' : 'directCents'] += amountCents;
    totals.set(normalizeText(payee), total);
  }
  const { form1099NecThresholdCents } = getTaxLimits(year);
  return [...totals.values()]
    .map((total) => ({ ...total, needsForm: total.directCents >= form1099NecThresholdCents }))
    .sort((first, second) => second.directCents - first.directCents || compareText(first.payee, second.payee));
}
