import { QUARTERS } from '../../domain/dates/periods';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getReceiptDirectory } from '../../domain/export/fileNames';
import type { FileProblem, FileProblems, PackageContent, PackageFile } from '../../domain/export/packageContent';
import { sumBy } from '../../domain/money/arithmetic';
import { formatFileSize, groupThousands } from '../../domain/text/formatting';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../files/storedFiles';
import { getStoredFileStatus } from '../sync/getStoredFileStatus';
import { beginStep, type ExportOptions } from './exportProgress';

type CopyServices = Pick<Services, 'database' | 'fileStorage'>;

const FILES_PER_PROGRESS_UPDATE = 25;

/** A copy on the same APFS volume is a clone, so only the zip needs the space of the files. */
async function assertEnoughStorage({ fileStorage }: CopyServices, files: PackageFile[]): Promise<void> {
  const requiredBytes = sumBy(files, (file) => file.sizeBytes);
  if (requiredBytes <= (await fileStorage.getFreeBytes())) return;
  throw new UserFacingError(
    `The package needs about ${formatFileSize(requiredBytes)} of free storage. Free up some space, or send the spreadsheet only.`,
  );
}

/** Copies and checks the files of `content` natively. `hashes` holds the SHA-256 of each copy, by its path. */
export async function copyReceipts(
  services: CopyServices,
  content: PackageContent,
  stagingUri: string,
  options: ExportOptions,
): Promise<{ hashes: Map<string, string>; problems: FileProblems }> {
  const { fileStorage } = services;
  const files = content.businesses.flatMap(({ evidence }) => evidence.flatMap((item) => item.files));
  await assertEnoughStorage(services, files);
  for (const { safeName } of content.businesses) {
    for (const quarter of QUARTERS)
      await fileStorage.createDirectory(`${stagingUri}/${getReceiptDirectory(safeName, quarter)}`);
  }

  const hashes = new Map<string, string>();
  const problems = new Map<string, FileProblem>();
  for (const [index, { filePath, packagePath, sha256 }] of files.entries()) {
    if (index % FILES_PER_PROGRESS_UPDATE === 0) {
      const label = `Checking receipts: ${groupThousands(index)} of ${groupThousands(files.length)}`;
      await beginStep(options, label, 0.1 + (0.4 * index) / files.length);
    }
    const status = await getStoredFileStatus(services, filePath);
    if (status !== 'present') {
      problems.set(packagePath, status);
      continue;
    }
    const copyUri = `${stagingUri}/${packagePath}`;
    await fileStorage.copyFile(getStoredFileUri(fileStorage, filePath), copyUri);
    hashes.set(packagePath, await fileStorage.computeSha256(copyUri));
    if (hashes.get(packagePath) !== sha256) problems.set(packagePath, 'altered');
  }
  return { hashes, problems };
}
