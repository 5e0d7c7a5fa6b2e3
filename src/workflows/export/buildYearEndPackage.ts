import { QUARTERS } from '../../domain/dates/periods';
import type { FileStorage } from '../../services/fileStorage';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { getStoredFileUri, runInTemporaryDirectory } from '../files/storedFiles';
import { type BusinessContent, loadPackageContent } from './loadPackageContent';
import { renderHtml } from './renderHtml';
import { renderMileageLog, renderWorkbook } from './renderSpreadsheets';

type PackageServices = AccessServices & Pick<Services, 'fileStorage' | 'idGenerator' | 'pdfPrinter' | 'zipArchiver'>;
type PackageRequest = { businessIds: string[]; year: number };

async function copyReceipts(fileStorage: FileStorage, content: BusinessContent, stagingUri: string): Promise<void> {
  for (const quarter of QUARTERS)
    await fileStorage.createDirectory(`${stagingUri}/${content.receiptDirectory}/Q${quarter}`);
  for (const { filePath, packagePath } of content.entries.flatMap((entry) => entry.receipts)) {
    await fileStorage.copyFile(getStoredFileUri(fileStorage, filePath), `${stagingUri}/${packagePath}`);
  }
}

/** Writes the package for the accountant to `zipUri`. */
export async function buildYearEndPackage(
  services: PackageServices,
  { businessIds, year }: PackageRequest,
  zipUri: string,
): Promise<void> {
  const { fileStorage, pdfPrinter, zipArchiver } = services;
  const contents = await loadPackageContent(services, businessIds, year);
  await runInTemporaryDirectory(services, async (stagingUri) => {
    const summaryHtml = renderHtml('summary', year, contents);
    await fileStorage.writeFile(`${stagingUri}/index.html`, renderHtml('index', year, contents));
    await fileStorage.writeFile(`${stagingUri}/summary.html`, summaryHtml);
    await fileStorage.moveFile(await pdfPrinter.printToFile(summaryHtml), `${stagingUri}/summary.pdf`);
    await fileStorage.writeFile(`${stagingUri}/ledger.xlsx`, await renderWorkbook(contents));
    await fileStorage.writeFile(`${stagingUri}/mileage-log.csv`, renderMileageLog(contents));
    for (const content of contents) await copyReceipts(fileStorage, content, stagingUri);
    await zipArchiver.zipDirectory(stagingUri, zipUri);
  });
}

export function shareYearEndPackage(
  services: PackageServices & Pick<Services, 'shareSheet'>,
  request: PackageRequest,
): Promise<void> {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const zipUri = `${directoryUri}/Tax-records-${request.year}.zip`;
    await buildYearEndPackage(services, request, zipUri);
    await services.shareSheet.shareFile(zipUri);
  });
}
