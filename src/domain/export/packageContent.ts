import type { Attachment } from '../attachments/attachment';
import type { Business } from '../businesses/business';
import type { ChecklistRow } from '../checklist/checklist';
import type { CalendarDate, DateRange } from '../dates/calendarDate';
import type { MileageLog, ValuedTrip } from '../reports/journalMileage';
import type { Report } from '../reports/report';
import type { ReportRow } from '../reports/reportRows';
import type { ContractorTotal } from '../tax/contractors';
import type { NamedVehicleUse } from '../tax/vehicleUse';

/** The description of each way in which a stored file can fail its check. */
export const FILE_PROBLEMS = {
  missing: 'Missing from the phone',
  downloading: 'Still downloading from iCloud',
  altered: 'Changed since it was saved',
};
export type FileProblem = keyof typeof FILE_PROBLEMS;

export type PackageFile = Pick<Attachment, 'type' | 'filePath' | 'sizeBytes' | 'sha256'> & {
  /** Relative to the package root. It needs no escaping in a link. */
  packagePath: string;
  /** "Receipt 2" or "Voice memo" */
  label: string;
  hasPreview: boolean;
};

/** What the owner recorded about an item beyond its figures. */
export type ItemEvidence = {
  /** Identifies the item in every row and file name. */
  reference: string;
  /** "Harbor Hardware, Mar 3, 2026, $42.00" */
  summary: string;
  paidWith: string;
  contacts: string;
  attendees: string;
  businessPurpose: string;
  note: string;
  /** Says that the item is split. Empty otherwise. */
  splitNote: string;
  /** By allocation index. */
  eventNames: string[];
  files: PackageFile[];
};

export type LedgerRow = ReportRow & { evidence: ItemEvidence | null };

export type LoggedTrip = ValuedTrip & { vehicleName: string; entryDate: CalendarDate };

export type VehicleSummary = NamedVehicleUse & {
  /** The part of the vehicle's calendar year that lies in the tax year. The fields below cover only it. */
  range: DateRange;
  claimedDistanceTenths: number;
  commutingDistanceTenths: number;
  /** `claimedDistanceTenths` at the standard rate, whatever the method. Null while a rate is missing. */
  standardValueCents: number | null;
  /** The vehicle's running costs, net of refunds. Null when a locked business paid any. */
  runningCostCents: number | null;
};

export type Payment = { date: CalendarDate; payee: string; amountCents: number };

export type BusinessContent = {
  business: Business;
  /** Unique in the package, and safe as a directory name and as an HTML id. */
  safeName: string;
  report: Report;
  ledger: LedgerRow[];
  /** One entry per item, oldest first. */
  evidence: ItemEvidence[];
  mileageLog: Omit<MileageLog, 'trips'> & { trips: LoggedTrip[] };
  vehicles: VehicleSummary[];
  contractorYears: { year: number; totals: ContractorTotal[] }[];
  estimatedTaxPayments: Payment[];
  checklist: ChecklistRow[];
};

export type PackageContent = {
  year: number;
  preparedAt: number;
  preparedOn: CalendarDate;
  businesses: BusinessContent[];
};

/** The files that failed their check, by `packagePath`. An altered file is in the package, and the others are not. */
export type FileProblems = ReadonlyMap<string, FileProblem>;

export function isFileIncluded(problem: FileProblem | undefined): boolean {
  return problem === undefined || problem === 'altered';
}

export type ProblemFile = { businessName: string; itemSummary: string; packagePath: string; problem: FileProblem };

export function listProblemFiles({ businesses }: PackageContent, problems: FileProblems): ProblemFile[] {
  return businesses.flatMap(({ business, evidence }) =>
    evidence.flatMap(({ summary, files }) =>
      files.flatMap(({ packagePath }) => {
        const problem = problems.get(packagePath);
        return problem ? [{ businessName: business.name, itemSummary: summary, packagePath, problem }] : [];
      }),
    ),
  );
}

export function getEventName({ evidence, item }: LedgerRow): string {
  return (item && evidence?.eventNames[item.allocationIndex]) ?? '';
}
