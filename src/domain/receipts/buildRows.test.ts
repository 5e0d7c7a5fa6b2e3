import { layOutTextLines } from '../../../test/layOutTextLines';
import { buildRows } from './buildRows';

const LINES = layOutTextLines([
  'Harbor Hardware and Garden Supply',
  '214 Alder Street, Olympia',
  ['Shelf brackets', '10.00'],
  ['Subtotal', '10.00'],
  ['Sales tax', '0.80'],
  ['Total', '10.80'],
]);
const EXPECTED_ROWS = [
  'Harbor Hardware and Garden Supply',
  '214 Alder Street, Olympia',
  'Shelf brackets 10.00',
  'Subtotal 10.00',
  'Sales tax 0.80',
  'Total 10.80',
];

test('joins labels and amounts in any input order', () => {
  expect(buildRows([...LINES].reverse())).toEqual(EXPECTED_ROWS);
});

test.each([-0.06, -0.025, 0.025, 0.06])('removes a skew with slope %d', (slope) => {
  const skewedLines = LINES.map((line) => {
    const extraHeight = Math.abs(slope) * line.width;
    return {
      ...line,
      y: line.y + slope * (line.x + line.width / 2) - extraHeight / 2,
      height: line.height + extraHeight,
    };
  });
  expect(buildRows(skewedLines)).toEqual(EXPECTED_ROWS);
});

test.each([
  ['clockwise', ({ x, y, height }) => ({ x: 1 - y - height, y: x })],
  ['counterclockwise', ({ x, y, width }) => ({ x: y, y: 1 - x - width })],
])('reads a page that is rotated 90 degrees %s', (_, rotateOrigin) => {
  const rotatedLines = LINES.map((line) => ({
    ...line,
    ...rotateOrigin(line),
    width: line.height,
    height: line.width,
  }));
  expect(buildRows(rotatedLines)).toEqual(EXPECTED_ROWS);
});

test('returns no rows for a blank page', () => {
  expect(buildRows(layOutTextLines([' ']))).toEqual([]);
});
