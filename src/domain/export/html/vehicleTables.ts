import { formatDate, formatDateRange, getMonth } from '../../dates/calendarDate';
import { formatMiles } from '../../mileage/miles';
import { formatRate } from '../../mileage/rates';
import { formatCents } from '../../money/amounts';
import { multiplyByRatio } from '../../money/arithmetic';
import { groupThousands } from '../../text/formatting';
import type { BusinessContent, VehicleSummary } from '../packageContent';
import { getSectionId } from './recordTables';
import { buildTableViews, createMoneyCell, type TableView } from './tableView';

const NOT_ENTERED = 'Not entered';
const NEEDS_ODOMETER = 'Needs odometer';

function formatAnswer(answer: boolean | null): string {
  if (answer === null) return NOT_ENTERED;
  return answer ? 'Yes' : 'No';
}

function formatReading(miles: number | null): string {
  return miles === null ? NOT_ENTERED : groupThousands(miles);
}

function formatActualCosts({ share, runningCostCents }: VehicleSummary): string {
  if (share === null) return NEEDS_ODOMETER;
  if (runningCostCents === null) return 'Not available';
  return formatCents(multiplyByRatio(runningCostCents, share.numerator, share.denominator));
}

function coversCalendarYear({ range }: VehicleSummary): boolean {
  return getMonth(range.startDate) === 1 && getMonth(range.endDate) === 12;
}

function formatOtherMiles(summary: VehicleSummary): string {
  const { odometerDistanceTenths, claimedDistanceTenths, commutingDistanceTenths } = summary;
  if (!coversCalendarYear(summary)) return 'No readings for these dates';
  if (odometerDistanceTenths === null) return NEEDS_ODOMETER;
  return formatMiles(Math.max(odometerDistanceTenths - claimedDistanceTenths - commutingDistanceTenths, 0));
}

function listVehicleFacts(summary: VehicleSummary): [lineNumber: string, label: string, value: string][] {
  const { vehicle, vehicleYear, share, claimedDistanceTenths, commutingDistanceTenths, standardValueCents } = summary;
  const { year } = vehicleYear;
  return [
    ['43', 'Placed in service', vehicle.inServiceDate ? formatDate(vehicle.inServiceDate) : NOT_ENTERED],
    ['44a', 'Business miles', formatMiles(claimedDistanceTenths)],
    ['44b', 'Commuting miles, as logged', formatMiles(commutingDistanceTenths)],
    ['44c', 'Other miles', formatOtherMiles(summary)],
    ['45', 'Available for personal use off duty', formatAnswer(vehicleYear.isAvailableOffDuty)],
    ['46', 'Another vehicle for personal use', formatAnswer(vehicleYear.hasOtherPersonalVehicle)],
    ['47a', 'Evidence supports the deduction', formatAnswer(vehicleYear.hasEvidence)],
    ['47b', 'The evidence is written', formatAnswer(vehicleYear.isEvidenceWritten)],
    ['', `Odometer at the start of ${year}`, formatReading(vehicleYear.startOdometerMiles)],
    ['', `Odometer at the end of ${year}`, formatReading(vehicleYear.endOdometerMiles)],
    [
      '',
      `Business use in all of ${year}`,
      share ? `${((100 * share.numerator) / share.denominator).toFixed(1)}%` : NEEDS_ODOMETER,
    ],
    [
      '',
      'Standard method: business miles at the rate',
      standardValueCents === null ? 'Rate needed' : formatCents(standardValueCents),
    ],
    ['', 'Actual method: share of running costs, before depreciation', formatActualCosts(summary)],
  ];
}

export function buildVehicleTables(content: BusinessContent): TableView[] {
  const { hasScheduleCLines } = content.report;
  return content.vehicles.flatMap((summary, index) => {
    const { method, year } = summary.vehicleYear;
    const period = coversCalendarYear(summary) ? year : formatDateRange(summary.range);
    return buildTableViews({
      id: getSectionId(content, `vehicle-${index + 1}`),
      title: `${hasScheduleCLines ? 'Part IV. ' : ''}${summary.vehicle.name}, ${period}`,
      note:
        method === 'standard'
          ? 'The worksheet uses the standard mileage rate for this vehicle and calendar year.'
          : 'The worksheet uses actual costs, without depreciation, for this vehicle and calendar year.',
      columns: [
        [hasScheduleCLines ? 'Line' : '', 'short'],
        ['Question', 'main'],
        ['Answer', 'number'],
      ],
      rows: listVehicleFacts(summary).map(([lineNumber, ...cells]) => ({
        cells: [hasScheduleCLines ? lineNumber : '', ...cells],
      })),
    });
  });
}

export function buildRatePeriodTables(content: BusinessContent): TableView[] {
  const { ratePeriods, unratedDistanceTenths, actualMethodDistanceTenths, distanceTenths, valueCents } =
    content.report.mileage;
  const href = `#${getSectionId(content, 'mileage')}`;
  const unvaluedDistances = [
    { label: 'Rate needed', tenths: unratedDistanceTenths },
    { label: 'In vehicles that deduct actual costs', tenths: actualMethodDistanceTenths },
  ].filter(({ tenths }) => tenths > 0);
  return buildTableViews({
    id: getSectionId(content, 'miles'),
    title: 'Business miles',
    columns: [
      ['Rate', 'main'],
      ['Miles', 'number'],
      ['Value', 'number'],
    ],
    rows: [
      ...ratePeriods.map((period) => ({
        cells: [
          `${formatRate(period.rate.millsPerMile)} a mile from ${formatDate(period.rate.effectiveFrom)}`,
          formatMiles(period.distanceTenths),
          createMoneyCell(period.valueCents, href),
        ],
      })),
      ...unvaluedDistances.map(({ label, tenths }) => ({ cells: [label, formatMiles(tenths)] })),
    ],
    totalCells: ['Total', formatMiles(distanceTenths), createMoneyCell(valueCents, href)],
  });
}
