import { createHash } from 'node:crypto';
import { readAllRecords, readFileTree } from '../sync/phones';

/** The database, the keychain's marker, and the directories that stand for iCloud and the Files app. */
const EXTERNAL_PATH_PATTERN = /^(records\.sqlite|installation-marker|iCloud\/|Files\/)/;

/** A capture that launch recovers has new ids and has been read, so an attachment is identified by its content. */
function describeRecord(recordType, record) {
  const { sha256, pageIndex, itemId, deletedAt } = record;
  const fields = recordType === 'attachment' ? { sha256, pageIndex, itemId, deletedAt } : record;
  return `${recordType} ${JSON.stringify({ ...fields, versionVector: undefined })}`;
}

function hasIntactFiles({ filePath, thumbnailPath, sha256 }, files) {
  const fileHash = createHash('sha256').update(files[`documents/${filePath}`] ?? '', 'base64');
  return fileHash.digest('hex') === sha256 && (thumbnailPath === null || `documents/${thumbnailPath}` in files);
}

export async function readPhoneState(services) {
  const recordsByType = await readAllRecords(services);
  const attachments = recordsByType.attachment;
  const files = readFileTree(services.storage.rootDirectory);
  const referencedPaths = attachments.flatMap((row) => [`documents/${row.filePath}`, `documents/${row.thumbnailPath}`]);
  return {
    records: Object.entries(recordsByType)
      .flatMap(([recordType, records]) => records.map((record) => describeRecord(recordType, record)))
      .sort(),
    missingPaths: attachments.filter((row) => !hasIntactFiles(row, files)).map((row) => row.filePath),
    leftoverPaths: Object.keys(files).filter(
      (path) => !referencedPaths.includes(path) && !EXTERNAL_PATH_PATTERN.test(path),
    ),
  };
}

/** `initial` and `completed` are the states before and after the action without a fault. */
export function listViolatedInvariants(state, { initial, completed, isAcknowledged }) {
  const hasRecordsOf = (expected) => state.records.join() === expected.records.join();
  const requiredRecords = completed.records.filter((record) => isAcknowledged || initial.records.includes(record));
  const isViolatedByName = {
    lostRecord: requiredRecords.some((record) => !state.records.includes(record)),
    partialAction: !hasRecordsOf(completed) && (isAcknowledged || !hasRecordsOf(initial)),
    missingFile: state.missingPaths.length > 0,
    leftoverFile: state.leftoverPaths.length > 0,
  };
  return Object.keys(isViolatedByName).filter((name) => isViolatedByName[name]);
}
