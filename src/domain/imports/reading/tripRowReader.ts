import type { CalendarDate } from '../../dates/calendarDate';
import { formatMiles, MAX_TRIP_DISTANCE_TENTHS } from '../../mileage/miles';
import { sumBy } from '../../money/arithmetic';
import type { ColumnIndexes } from './columns';
import { describeInvalidCell, omitReadableRow, type OmittedRow, omitUnreadableRow, type TripRow } from './importRows';
import { detectDecimalSeparator, isBlankNumberCell, parseCentsCell, parseNumberCell } from './numberCells';
import { getCell, type TableRow } from './table';

/** Returns a function that reads one of `rows`, whose date is already known. */
export function createTripRowReader(
  rows: TableRow[],
  columns: ColumnIndexes,
): (row: TableRow, date: CalendarDate) => TripRow | OmittedRow {
  const decimalSeparator = detectDecimalSeparator(
    rows.flatMap((row) => [columns.miles, columns.parking, columns.tolls].map((index) => getCell(row, index))),
  );

  return (row, date) => {
    const milesCell = getCell(row, columns.miles);
    const miles = parseNumberCell(milesCell, decimalSeparator);
    if (miles === null || miles < 0) return omitUnreadableRow(row, describeInvalidCell('distance', milesCell));
    const distanceTenths = Math.round(miles * 10);
    if (distanceTenths === 0) return omitReadableRow(row, 'The distance is zero.');
    if (distanceTenths > MAX_TRIP_DISTANCE_TENTHS) {
      return omitUnreadableRow(row, `The distance is over ${formatMiles(MAX_TRIP_DISTANCE_TENTHS)} miles.`);
    }

    const costs = [getCell(row, columns.parking), getCell(row, columns.tolls)]
      .filter((cell) => !isBlankNumberCell(cell))
      .map((cell) => ({ cell, cents: parseCentsCell(cell, decimalSeparator) }));
    const invalidCost = costs.find(({ cents }) => cents === null || cents < 0);
    if (invalidCost) return omitUnreadableRow(row, describeInvalidCell('parking or toll', invalidCost.cell));

    // MileIQ repeats the category as the purpose when the owner gave none, and files a commute as personal.
    const category = getCell(row, columns.category);
    const purpose = getCell(row, columns.purpose ?? columns.description);
    return {
      lineNumber: row.lineNumber,
      date,
      distanceTenths,
      startLabel: getCell(row, columns.startLabel),
      endLabel: getCell(row, columns.endLabel),
      purpose: [purpose === category ? '' : purpose, getCell(row, columns.note)].filter(Boolean).join(': '),
      category: /^commute$/i.test(purpose) ? purpose : category,
      vehicle: getCell(row, columns.vehicle),
      parkingAndTollsCents: sumBy(costs, ({ cents }) => cents ?? 0),
    };
  };
}
