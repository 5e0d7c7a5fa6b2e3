import { getStoredFileUri } from '../../src/workflows/files/storedFiles';
import { insertRecord } from '../records';
import { findViolations } from './findViolations';
import { SCENARIOS } from './scenarios';

// The app logs each failed cleanup.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
  test('keeps every invariant after an error at any operation', async () => {
    expect(await findViolations(scenario, 'error')).toEqual([]);
  });

  test('keeps every invariant after a crash at any operation', async () => {
    expect(await findViolations(scenario, 'crash')).toEqual([]);
  });
});

describe('the harness', () => {
  async function listViolatedInvariants({ preparePhone }, runAction) {
    const violations = await findViolations({ preparePhone, runAction }, 'crash');
    return [...new Set(violations.map(({ invariant }) => invariant))];
  }

  test('detects a file that is deleted before its row', async () => {
    async function purgeFileFirst(services, context) {
      await services.fileStorage.deletePath(getStoredFileUri(services.fileStorage, context.receipt.filePath));
      await SCENARIOS.purge.runAction(services, context);
    }

    expect(await listViolatedInvariants(SCENARIOS.purge, purgeFileFirst)).toEqual(['missingFile']);
  });

  test('detects a file that is created without a journal entry', async () => {
    async function writeAndDeleteFile({ fileStorage }) {
      const uri = getStoredFileUri(fileStorage, 'attachments/unjournaled.jpg');
      await fileStorage.writeFile(uri, 'content');
      await fileStorage.deletePath(uri);
    }

    expect(await listViolatedInvariants(SCENARIOS.rotation, writeAndDeleteFile)).toEqual(['leftoverFile']);
  });

  test('detects an action that is split across transactions', async () => {
    async function importOneByOne(services, items) {
      for (const item of items) await insertRecord(services, 'item', item);
    }

    expect(await listViolatedInvariants(SCENARIOS.import, importOneByOne)).toEqual(['partialAction']);
  });

  test('detects a failed write that is acknowledged', async () => {
    function ignoreFailure(services, [item]) {
      return Promise.allSettled([insertRecord(services, 'item', item)]);
    }

    expect(await listViolatedInvariants(SCENARIOS.import, ignoreFailure)).toContain('lostRecord');
  });
});
