import type { Services } from '../../services/services';
import { getStoredFileUri, runInTemporaryDirectory } from '../files/storedFiles';

type ShareServices = Pick<
  Services,
  'authenticator' | 'clock' | 'databaseFile' | 'fileStorage' | 'idGenerator' | 'shareSheet' | 'zipArchiver'
>;

/** Shares a zip of `databaseDirectory` or, with `includesReceipts`, of the whole documents directory. */
export async function shareDatabaseFiles(
  services: ShareServices,
  { databaseDirectory, includesReceipts }: { databaseDirectory: string; includesReceipts: boolean },
): Promise<void> {
  const { authenticator, clock, databaseFile, fileStorage, shareSheet, zipArchiver } = services;
  // The locks cannot be read, so one is assumed. A phone without a passcode is not refused, because anyone can set one.
  if ((await authenticator.authenticate('Share the records of every business')) === 'cancelled') return;

  const sourceUri = includesReceipts
    ? fileStorage.documentsDirectoryUri
    : getStoredFileUri(fileStorage, databaseDirectory);
  await runInTemporaryDirectory(services, async (directoryUri) => {
    const zipUri = `${directoryUri}/Receipts-and-Miles-Recovery-${clock.getToday()}.zip`;
    await databaseFile.runWhileClosed(() => zipArchiver.zipDirectory(sourceUri, zipUri));
    await shareSheet.shareFile(zipUri);
  });
}
