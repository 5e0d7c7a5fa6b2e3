import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { UserFacingError } from '../../src/domain/errors/userFacingError';
import { buildReport } from '../../src/workflows/reports/buildReport';
import { createTestServices } from '../createTestServices';
import { insertRefund, insertTrip } from '../records';
import { insertTemplate } from '../recurringRecords';
import { createBackupBytes, createPhoneWithReceipt, restoreBackupBytes } from '../sync/backups';
import { readAllRecords } from '../sync/phones';
import { getFuzzOptions } from './arbitraries';

/** A scalar value of a JSON property. */
const VALUE_PATTERN = /(?<=":)("[^"]*"|[\w.-]+)/g;
const REPLACEMENT_VALUES = [
  null,
  true,
  0,
  -1,
  1,
  0.5,
  2 ** 53 - 1,
  '',
  'x',
  '../x',
  'constructor',
  '9999-12-31',
  [],
  {},
];

let business;
let backupBytes;
let originalRecords;

beforeEach(async () => {
  const phone = await createPhoneWithReceipt();
  business = phone.business;
  await insertRefund(phone.services, { purchase: phone.item, amountCents: 100 });
  await insertTrip(phone.services, { business });
  await insertTemplate(phone.services, { business });
  backupBytes = await createBackupBytes(phone.services);
  originalRecords = await readAllRecords(phone.services);
});

/** Restores `bytes` on an empty phone and returns its services, or null after a refusal that changed nothing. */
async function restoreUnlessRefused(bytes) {
  const services = createTestServices();
  try {
    await restoreBackupBytes(services, bytes);
    return services;
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    expect(Object.values(await readAllRecords(services)).flat()).toEqual([]);
    return null;
  }
}

/** Replaces one value in one records file, and corrects the manifest, so that the checksum does not catch it. */
function replaceRecordValue({ fileIndex, valueIndex, value }) {
  const files = unzipSync(backupBytes);
  const manifest = JSON.parse(strFromU8(files['manifest.json']));
  const recordFiles = manifest.files.filter(({ path }) => path.startsWith('records/'));
  const file = recordFiles[fileIndex % recordFiles.length];
  const text = strFromU8(files[file.path]);
  const matches = [...text.matchAll(VALUE_PATTERN)];
  const match = matches[valueIndex % matches.length];

  files[file.path] = strToU8(
    text.slice(0, match.index) + JSON.stringify(value) + text.slice(match.index + match[0].length),
  );
  file.sha256 = createHash('sha256').update(files[file.path]).digest('hex');
  return zipSync({ ...files, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

test('a backup with one changed byte is refused or restores the original records', async () => {
  const property = fc.asyncProperty(fc.noBias(fc.nat()), fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
    const bytes = backupBytes.slice();
    bytes[offset % bytes.length] ^= mask;

    const services = await restoreUnlessRefused(bytes);

    if (services) expect(await readAllRecords(services)).toEqual(originalRecords);
  });
  await fc.assert(property, getFuzzOptions(25));
});

test('a backup with one changed field and valid checksums is refused or restores to a usable report', async () => {
  const index = fc.noBias(fc.nat());
  const mutation = fc.record({ fileIndex: index, valueIndex: index, value: fc.constantFrom(...REPLACEMENT_VALUES) });
  const property = fc.asyncProperty(mutation, async (change) => {
    const services = await restoreUnlessRefused(replaceRecordValue(change));
    if (!services) return;

    const report = await buildReport(services, { businessIds: [business.id], year: 2026 });

    expect(Number.isSafeInteger(report.estimatedDeductionCents)).toBe(true);
  });
  await fc.assert(property, getFuzzOptions(40));
});
