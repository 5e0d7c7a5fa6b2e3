import { readdirSync, readFileSync } from 'node:fs';
import { buildAndReadPackage } from '../readPackage';
import { createTestContext, insertExpense, insertReceipt } from '../records';

const SOURCE_PATHS = ['src', 'modules']
  .flatMap((directory) => readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`))
  .filter((path) => /(?<!\.test)\.(tsx?|swift)$/.test(path))
  .concat('index.tsx');

/** The APIs through which JavaScript, Swift or a dependency sends a request, by provider. */
const NETWORK_API_PATTERNS = {
  JavaScript: /\b(fetch|XMLHttpRequest|WebSocket|EventSource)\(/,
  Swift: /URLSession|NWConnection|CLGeocoder/,
  'expo-file-system': /downloadFileAsync|(Download|Upload)Task|\.upload\(/,
  'expo-image': /Image\.prefetch/,
  'expo-location': /geocodeAsync/i,
  'expo-notifications': /PushToken|AutoServerRegistration/,
  'expo-sharing': /ResolvedSharedPayloads|useIncomingShare/,
  papaparse: /download: true/,
  'react-native-compressor': /backgroundUpload|\bdownload\(/,
  'react-native-svg': /Svg(Css)?Uri|SvgFromUri/,
};

test.each(Object.entries(NETWORK_API_PATTERNS))('the source calls no network API of %s', (_provider, pattern) => {
  expect(SOURCE_PATHS.filter((path) => pattern.test(readFileSync(path, 'utf8')))).toEqual([]);
});

test('every web address in the source is a page of the IRS', () => {
  const origins = SOURCE_PATHS.flatMap((path) => readFileSync(path, 'utf8').match(/https?:\/\/[\w.-]+/g) ?? []);

  expect([...new Set(origins)]).toEqual(['https://www.irs.gov']);
});

test('the pages of the package refer only to files in the package', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business, note: '<img src="https://example.invalid/a.png">' });
  await insertReceipt(services, { item });

  const { files, readText } = await buildAndReadPackage(services, [business]);

  const html = (readText('index.html') + readText('summary.html')).replaceAll('&#x2F;', '/');
  const targets = [...html.matchAll(/(?:\b(?:src|href)="|url\(|@import )([^#")][^")]*)/g)].map(([, target]) =>
    decodeURIComponent(target),
  );
  expect(targets).toContainEqual(expect.stringMatching(/^receipts\//));
  expect(targets.filter((target) => !(target in files))).toEqual([]);
});
