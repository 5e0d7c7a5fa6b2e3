import { groupBy } from '../src/domain/collections/groupBy';
import type { CalendarDate } from '../src/domain/dates/calendarDate';
import { parseReceipt } from '../src/domain/receipts/parseReceipt';
import type { TextLine } from '../src/domain/receipts/textLine';
import { parseCorpusArguments, readJsonLines, writeJsonLines } from './corpusFiles';
import { type ReceiptFields, type ReceiptResult, scoreReceipts } from './receiptScoring';
import { runScript } from './runScript';

type CorpusReceipt = {
  id: string;
  source: string;
  captureDate: CalendarDate;
  lines: TextLine[];
  expected?: Partial<ReceiptFields> | null;
};
type Evaluation = ReceiptResult & { id: string; source: string; durationMs: number };

const COLUMN_TITLES = ['Receipts', 'All fields', 'Total', 'Wrong total', 'Date', 'Merchant'];
const SOURCE_COLUMN_WIDTH = 32;
const SCORE_COLUMN_WIDTH = 13;

function evaluateReceipt({ id, source, captureDate, lines, expected }: CorpusReceipt): Evaluation {
  const startMs = performance.now();
  const { merchant, date, totalCents } = parseReceipt([lines], captureDate);
  return {
    id,
    source,
    durationMs: performance.now() - startMs,
    expected: { merchant: null, date: null, totalCents: null, ...expected },
    predicted: { merchant, date, totalCents },
  };
}

function printRow(title: string, cells: string[]): void {
  console.log(title.padEnd(SOURCE_COLUMN_WIDTH) + cells.map((cell) => cell.padStart(SCORE_COLUMN_WIDTH)).join(''));
}

function printScores(title: string, evaluations: Evaluation[]): void {
  const { allFields, total, wrongTotal, date, merchant } = scoreReceipts(evaluations);
  const cells = [allFields, total, wrongTotal, date, merchant].map((percent) =>
    percent === null ? 'n/a' : `${percent.toFixed(1)}%`,
  );
  printRow(title, [String(evaluations.length), ...cells]);
}

function printDurations(evaluations: Evaluation[]): void {
  const durationsMs = evaluations.map(({ durationMs }) => durationMs).sort((first, second) => first - second);
  const [median, p95, maximum] = [0.5, 0.95, 1].map((quantile) =>
    (durationsMs[Math.ceil(quantile * durationsMs.length) - 1] ?? 0).toFixed(1),
  );
  console.log(`\nTime per receipt: median ${median} ms, p95 ${p95} ms, maximum ${maximum} ms`);
}

runScript(async () => {
  const { corpusPath, predictionsPath } = parseCorpusArguments();
  const evaluations = readJsonLines<CorpusReceipt>(corpusPath).map(evaluateReceipt);
  if (predictionsPath) {
    const predictions = evaluations.map(({ id, predicted }) => ({ id, ...predicted }));
    writeJsonLines(predictionsPath, predictions);
  }

  printRow('Source', COLUMN_TITLES);
  printScores('all', evaluations);
  for (const [source, group] of groupBy(evaluations, (evaluation) => evaluation.source)) {
    printScores(source, group);
  }
  printDurations(evaluations);
});
