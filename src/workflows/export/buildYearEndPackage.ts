import { renderHtml } from '../../domain/export/html/renderHtml';
import {
  type FileProblems,
  listProblemFiles,
  type PackageContent,
  type ProblemFile,
} from '../../domain/export/packageContent';
import { renderCsv } from '../../domain/export/renderCsv';
import { renderWorkbook } from '../../domain/export/renderWorkbook';
import { buildLedgerTable, buildMileageTable } from '../../domain/export/spreadsheetTables';
import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';
import type { ChecklistServices } from '../checklist/loadChecklist';
import { runInTemporaryDirectory } from '../files/storedFiles';
import type { YearRequest } from '../reports/loadJournals';
import { copyReceipts } from './copyReceipts';
import { beginStep, type ExportOptions } from './exportProgress';
import { loadPackageContent } from './loadPackageContent';

export type PackageServices = ChecklistServices &
  Pick<Services, 'fileStorage' | 'idGenerator' | 'pdfPrinter' | 'zipArchiver'>;

export type BuiltExport = { content: PackageContent; problemFiles: ProblemFile[] };

async function writeDocuments(
  { fileStorage, pdfPrinter }: PackageServices,
  { content, problems }: { content: PackageContent; problems: FileProblems },
  stagingUri: string,
  options: ExportOptions,
): Promise<void> {
  await beginStep(options, 'Writing the spreadsheet', 0.5);
  await fileStorage.writeFile(`${stagingUri}/ledger.xlsx`, await renderWorkbook(content, problems));
  await fileStorage.writeFile(`${stagingUri}/ledger.csv`, renderCsv(buildLedgerTable(content.businesses, problems)));
  await fileStorage.writeFile(`${stagingUri}/mileage-log.csv`, renderCsv(buildMileageTable(content.businesses)));

  await beginStep(options, 'Writing the summary', 0.6);
  const summaryHtml = renderHtml('summary', content, problems);
  await fileStorage.writeFile(`${stagingUri}/index.html`, renderHtml('index', content, problems));
  await fileStorage.writeFile(`${stagingUri}/summary.html`, summaryHtml);
  await fileStorage.moveFile(await pdfPrinter.printToFile(summaryHtml), `${stagingUri}/summary.pdf`);
}

/** Writes the format of `sha256sum`: the hash, two spaces and the path. */
async function writeChecksums(
  fileStorage: FileStorage,
  stagingUri: string,
  receiptHashes: Map<string, string>,
): Promise<void> {
  const hashes = new Map(receiptHashes);
  for (const { name, uri, isDirectory } of await fileStorage.listDirectory(stagingUri)) {
    if (!isDirectory) hashes.set(name, await fileStorage.computeSha256(uri));
  }
  const lines = [...hashes.keys()].sort().map((path) => `${hashes.get(path)}  ${path}\n`);
  await fileStorage.writeFile(`${stagingUri}/SHA256SUMS`, lines.join(''));
}

async function writeArchive(
  { fileStorage, zipArchiver }: PackageServices,
  stagingUri: string,
  zipUri: string,
  options: ExportOptions,
): Promise<void> {
  const label = 'Making the zip file';
  await beginStep(options, label, 0.7);
  try {
    await zipArchiver.zipDirectory(stagingUri, zipUri, {
      signal: options.signal,
      onProgress: (fraction) => void options.onProgress?.({ label, fraction: 0.7 + 0.3 * fraction }),
    });
  } catch (error) {
    await fileStorage.deletePath(zipUri);
    throw error;
  }
}

/** Writes the package for the accountant to `zipUri`. After a failure or a cancellation, no file of it remains. */
export async function buildYearEndPackage(
  services: PackageServices,
  request: YearRequest,
  zipUri: string,
  options: ExportOptions = {},
): Promise<BuiltExport> {
  await beginStep(options, 'Reading your records', 0);
  const content = await loadPackageContent(services, request);
  return runInTemporaryDirectory(services, async (stagingUri) => {
    const { hashes, problems } = await copyReceipts(services, content, stagingUri, options);
    await writeDocuments(services, { content, problems }, stagingUri, options);
    await writeChecksums(services.fileStorage, stagingUri, hashes);
    await writeArchive(services, stagingUri, zipUri, options);
    return { content, problemFiles: listProblemFiles(content, problems) };
  });
}

/** Writes only the workbook, without links to receipts, to `fileUri`. */
export async function buildSpreadsheet(
  services: PackageServices,
  request: YearRequest,
  fileUri: string,
  options: ExportOptions,
): Promise<BuiltExport> {
  await beginStep(options, 'Reading your records', 0);
  const content = await loadPackageContent(services, request);
  await beginStep(options, 'Writing the spreadsheet', 0.4);
  await services.fileStorage.writeFile(fileUri, await renderWorkbook(content, null));
  return { content, problemFiles: [] };
}
