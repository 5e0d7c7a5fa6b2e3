import { formatCents } from '../money/amounts';
import type { TaxLimits } from './limits';

/** Why an amount is left out of the estimate. */
export type Exclusion = {
  /** Shown to the owner and the accountant. It also identifies the exclusion. */
  reason: string;
  /** True for a real cost of the business, which lowers profit although it is not deducted. */
  isInProfit: boolean;
};

export const EXCLUSIONS = {
  uncategorized: { reason: 'No category yet', isInProfit: true },
  notDeductible: { reason: 'Not deductible', isInProfit: true },
  disputed: { reason: 'Unsettled rule, for the accountant to decide', isInProfit: true },
  coveredByMileageRate: { reason: 'Covered by the mileage rate', isInProfit: false },
  otherVehicleUse: { reason: 'Driving that was not for this business', isInProfit: false },
  odometerNeeded: { reason: 'Odometer readings needed', isInProfit: false },
  nonBusiness: { reason: 'Not business income or expense', isInProfit: false },
  purchaseNotDeducted: { reason: 'Refund of a cost that was not deducted', isInProfit: false },
  excessRefund: { reason: 'No purchase left to refund', isInProfit: false },
  homeOfficeOverProfit: { reason: 'More than the year’s profit', isInProfit: false },
} satisfies Record<string, Exclusion>;

/** "$2,500" */
export function formatLimit(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

export function createPercentExclusion(percent: number): Exclusion {
  return { reason: `Only ${percent}% is deductible`, isInProfit: true };
}

export function createGiftExclusion({ giftCapCents }: TaxLimits): Exclusion {
  return { reason: `Over ${formatLimit(giftCapCents)} a year per person`, isInProfit: true };
}

export function createEquipmentExclusion({ deMinimisCents }: TaxLimits): Exclusion {
  return { reason: `Over ${formatLimit(deMinimisCents)}, for the accountant to depreciate`, isInProfit: true };
}
