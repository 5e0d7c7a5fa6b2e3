import { writeRecord } from '../../database/recordStore';
import { runWriteTransaction } from '../../database/writeTransaction';
import { createExportName } from '../../domain/export/fileNames';
import type { PackageContent, ProblemFile } from '../../domain/export/packageContent';
import { getFileName } from '../../domain/files/uris';
import { getBusinessYearId } from '../../domain/reports/reportRecords';
import { formatFileSize } from '../../domain/text/formatting';
import type { Services } from '../../services/services';
import { assertBusinessesUnlocked, listVisibleBusinesses } from '../businesses/businessAccess';
import { saveToDirectory } from '../files/saveToDirectory';
import { runInTemporaryDirectory } from '../files/storedFiles';
import type { YearRequest } from '../reports/loadJournals';
import { buildSpreadsheet, buildYearEndPackage, type PackageServices } from './buildYearEndPackage';
import { beginStep, type ExportOptions } from './exportProgress';

type ExportServices = PackageServices & Pick<Services, 'filePicker' | 'shareSheet'>;

const FORMATS = {
  package: { extension: 'zip', buildFile: buildYearEndPackage },
  spreadsheet: { extension: 'xlsx', buildFile: buildSpreadsheet },
};

export type ExportRequest = YearRequest & { format: keyof typeof FORMATS; destination: 'shareSheet' | 'directory' };

export type ExportResult = {
  fileName: string;
  sizeBytes: number;
  problemFiles: ProblemFile[];
  /** False when the owner held the export back because of `problemFiles`. */
  isDelivered: boolean;
};

type DeliveryOptions = ExportOptions & {
  /** Asked before a package with missing or altered files leaves the app. Returns whether to deliver it. */
  confirmProblems(problemFiles: ProblemFile[]): Promise<boolean>;
};

/** It does not check the lock, because a business relocks when the share sheet opens another app. */
function recordExport(services: ExportServices, { businesses, year, preparedAt }: PackageContent): Promise<void> {
  return runWriteTransaction(services, async (transaction) => {
    for (const { business, report } of businesses) {
      await writeRecord(transaction, 'export_record', {
        id: getBusinessYearId(business.id, year),
        businessId: business.id,
        year,
        exportedAt: preparedAt,
        incomeCents: report.incomeCents,
        estimatedDeductionCents: report.estimatedDeductionCents,
      });
    }
  });
}

/** A null `directoryUri` delivers through the share sheet. */
async function buildAndDeliver(
  services: ExportServices,
  request: ExportRequest,
  { fileUri, directoryUri }: { fileUri: string; directoryUri: string | null },
  options: DeliveryOptions,
): Promise<ExportResult> {
  const { content, problemFiles } = await FORMATS[request.format].buildFile(services, request, fileUri, options);
  const sizeBytes = (await services.fileStorage.getSizeBytes(fileUri)) ?? 0;
  await beginStep(options, `Ready: ${formatFileSize(sizeBytes)}`, 1);
  const result = { fileName: getFileName(fileUri), sizeBytes, problemFiles, isDelivered: false };
  if (problemFiles.length > 0 && !(await options.confirmProblems(problemFiles))) return result;

  // The businesses relock if the owner leaves the app during a long export.
  await assertBusinessesUnlocked(services.database, services.unlockedBusinessIds, request.businessIds);
  if (directoryUri === null) await services.shareSheet.shareFile(fileUri);
  else result.fileName = getFileName(await saveToDirectory(services, fileUri, directoryUri));
  await recordExport(services, content);
  return { ...result, isDelivered: true };
}

/** Builds the export, hands it to its destination and records its date. Returns null when the owner cancels. */
export async function exportYear(
  services: ExportServices,
  request: ExportRequest,
  options: DeliveryOptions,
): Promise<ExportResult | null> {
  const directoryUri = request.destination === 'directory' ? await services.filePicker.pickDirectory(null) : null;
  if (request.destination === 'directory' && directoryUri === null) return null;

  const businesses = (await listVisibleBusinesses(services)).filter(({ id }) => request.businessIds.includes(id));
  const fileName = `${createExportName(businesses, request.year)}.${FORMATS[request.format].extension}`;
  try {
    return await runInTemporaryDirectory(services, (temporaryUri) =>
      buildAndDeliver(services, request, { fileUri: `${temporaryUri}/${fileName}`, directoryUri }, options),
    );
  } catch (error) {
    if (options.signal?.aborted) return null;
    throw error;
  }
}
