import type { Business } from '../businesses/business';
import type { CalendarDate } from '../dates/calendarDate';
import type { MileageRate } from '../mileage/rates';
import type { DatedDistance } from '../mileage/valuation';
import type { AllocationDetail } from '../tax/allocations';
import type { Allowance } from '../tax/allowance';
import type { YearAdjustments } from '../tax/yearAdjustments';
import type { VehicleYearKey, VehicleYearFields } from '../vehicles/vehicleYear';
import type { ReportCategory } from './reportCategories';

export type PostedItem = Pick<AllocationDetail, 'itemId' | 'allocationIndex' | 'kind' | 'merchant' | 'date'>;

/** An amount with the tax rules applied, before rounding. */
export type Posting = {
  date: CalendarDate;
  category: ReportCategory;
  /** Null for a share of a vehicle cost that another business paid, of which only `allowance` may be displayed. */
  amountCents: number | null;
  /** True when the amount reduces its category. */
  isRefund: boolean;
  allowance: Allowance;
  /** Null for a sum of items, and for another business's item. */
  item: PostedItem | null;
  /** Set for a vehicle cost that was read by itself. */
  vehicleYearKey: VehicleYearKey | null;
};

/** The business miles of one vehicle within one month and one rate period. `date` is that of the earliest trip. */
export type DistanceSum = DatedDistance & { businessId: string; vehicleId: string };

/** Everything from which the figures of one business are computed. */
export type Journal = {
  business: Business;
  year: number;
  postings: Posting[];
  distances: DistanceSum[];
  rateTable: MileageRate[];
  vehicleYears: VehicleYearFields[];
  adjustments: YearAdjustments;
};
