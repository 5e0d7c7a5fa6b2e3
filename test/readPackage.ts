import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { buildYearEndPackage } from '../src/workflows/export/buildYearEndPackage';

/** Returns the rows of each sheet, by sheet name, as objects keyed by the headers in its first row. */
export async function readWorkbook(bytes) {
  const sheets = await readXlsxFile(Buffer.from(bytes));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    ]),
  );
}

/** Builds the package of `businesses` and returns its files, by path, with readers for each format. */
export async function buildAndReadPackage(services, businesses, year = 2026) {
  const { fileStorage } = services;
  const zipUri = `${fileStorage.documentsDirectoryUri}/package.zip`;
  await fileStorage.createDirectory(fileStorage.documentsDirectoryUri);
  const { problemFiles } = await buildYearEndPackage(
    services,
    { businessIds: businesses.map(({ id }) => id), year },
    zipUri,
  );
  const files = unzipSync(await fileStorage.readFile(zipUri));
  const readText = (path) => strFromU8(files[path]);
  return {
    files,
    problemFiles,
    receiptPaths: Object.keys(files).filter((path) => path.startsWith('receipts/') && !path.endsWith('/')),
    readText,
    readCsv: (path) => parse(readText(path), { header: true, skipEmptyLines: true }).data,
    readSheets: () => readWorkbook(files['ledger.xlsx']),
    /** Returns the text of every document, the XML of the workbook included. */
    readAllText: () =>
      [
        ...['index.html', 'summary.html', 'ledger.csv', 'mileage-log.csv', 'SHA256SUMS'].map(readText),
        ...Object.values(unzipSync(files['ledger.xlsx'])).map((bytes) => strFromU8(bytes)),
      ].join('\n'),
  };
}
