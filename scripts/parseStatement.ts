// Prints what the import preview shows by default, as one JSON object a line. Usage: parseStatement.ts FILE
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { openImportFile } from '../src/domain/imports/reading/importFile';
import { findMappingQuestion, proposeMapping } from '../src/domain/imports/reading/proposeMapping';
import { readImportRows } from '../src/domain/imports/reading/readImportRows';
import { assertFileSize } from '../src/domain/imports/reading/table';
import { getTripTitle } from '../src/domain/trips/trip';
import { runScript } from './runScript';

runScript(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0) throw new Error('Usage: npm run --silent parse:statement -- FILE');

  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  assertFileSize(statSync(filePath).size);
  const file = await openImportFile(readFileSync(filePath));
  const mapping = proposeMapping(file);
  const rows = await readImportRows(file, mapping);
  if (!rows) throw new Error(findMappingQuestion(file, mapping)?.message);

  const { moneyRows, tripRows, omittedRows } = rows;
  const outputRows = [
    ...moneyRows.map(({ date, description, amountCents }) => ({ date, description, amountCents })),
    ...tripRows.map((row) => ({ date: row.date, description: getTripTitle(row), miles: row.distanceTenths / 10 })),
  ];
  for (const { lineNumber, reason, isUnreadable } of omittedRows) {
    console.error(`Line ${lineNumber} ${isUnreadable ? 'can’t be read' : 'is left out'}. ${reason}`);
  }
  if (outputRows.length === 0) {
    throw new Error(`None of the rows in this file can be imported. ${omittedRows[0]?.reason}`);
  }
  console.log(outputRows.map((row) => JSON.stringify(row)).join('\n'));
});
