import { groupPagesByScan } from './scannedPages';

function groupPageIndexes(...pages) {
  const scans = groupPagesByScan(
    pages.map(([pageIndex, time]) => ({ uri: '', pageIndex, timestamp: `20270108_${time}` })),
  );
  return scans.map((scan) => scan.map((page) => page.pageIndex));
}

test('keeps the pages of a scan together when they were written in different seconds', () => {
  expect(groupPageIndexes([10, '080001'], [8, '080000'], [9, '080001'])).toEqual([[8, 9, 10]]);
});

test('starts a new scan where the page index does not increase', () => {
  expect(groupPageIndexes([0, '080000'], [0, '090000'], [0, '100000'], [1, '090001'])).toEqual([[0], [0, 1], [0]]);
});
