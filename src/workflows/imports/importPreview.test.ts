import { writeTemporaryFile } from '../../../dev/fakes/host';
import { createTestServices } from '../../../test/createTestServices';
import { encodeLines, STATEMENT_FILES } from '../../../test/importFixtures';
import { previewSharedFile, rememberMapping } from './importPreview';

const writeLines = (services, lines) =>
  writeTemporaryFile(services, { name: 'My activity.csv', bytes: encodeLines(lines) });

test('deletes a file once it is read', async () => {
  const services = createTestServices();
  const uri = await writeLines(services, STATEMENT_FILES.Citi);
  await previewSharedFile(services, uri);

  expect(await services.fileStorage.getSizeBytes(uri)).toBeNull();
});

test('deletes a file that it refuses', async () => {
  const services = createTestServices();
  const uri = await writeLines(services, ['not a table']);

  await expect(previewSharedFile(services, uri)).rejects.toThrow('No table');
  expect(await services.fileStorage.getSizeBytes(uri)).toBeNull();
});

test.each([
  'documents/kept.csv',
  'temporary/../documents/kept.csv',
  'temporary/%2E%2e/documents/kept.csv',
  'temporary/..%2Fdocuments/kept.csv',
])('neither reads nor deletes %s, which is outside the temporary directory', async (path) => {
  const services = createTestServices();
  const { fileStorage } = services;
  const storedUri = `${fileStorage.documentsDirectoryUri}/kept.csv`;
  await fileStorage.createDirectory(fileStorage.documentsDirectoryUri);
  await fileStorage.writeFile(storedUri, encodeLines(STATEMENT_FILES.Citi));

  await expect(previewSharedFile(services, storedUri.replace('documents/kept.csv', path))).rejects.toThrow(
    'no longer here',
  );
  expect(await fileStorage.getSizeBytes(storedUri)).not.toBeNull();
});

test('reads the next file of an unknown layout with the remembered mapping', async () => {
  const services = createTestServices();
  const preview = await previewSharedFile(
    services,
    await writeLines(services, ['When,Who,Sum', '04/03/2026,CAFE,5.00']),
  );
  const mapping = {
    contentType: 'items',
    columnIndexes: { date: 0, description: 1, amount: 2 },
    dateOrder: 'dayFirst',
    outflowMarker: 'positive',
  };
  await rememberMapping(services, { ...preview, mapping });

  const { rows } = await previewSharedFile(
    services,
    await writeLines(services, ['WHEN;WHO;SUM', '05/04/2026;MILL;7.00']),
  );

  expect(rows.moneyRows).toMatchObject([{ date: '2026-04-05', description: 'MILL', amountCents: -700 }]);
});
