import { parseSync } from 'ofx-js';
import { z } from 'zod';
import { mapInBatches, type ProgressListener } from '../../collections/batchProgress';
import { UserFacingError } from '../../errors/userFacingError';
import { cleanCell, createRowLimitError, MAX_ROW_COUNT, type TableRow } from './table';

const textSchema = z.string().default('');
const transactionSchema = z.object({
  TRNTYPE: textSchema,
  DTPOSTED: textSchema,
  TRNAMT: textSchema,
  NAME: textSchema,
  MEMO: textSchema,
  CURSYM: textSchema,
});

const FIELD_PATTERN = new RegExp(`<(${transactionSchema.keyof().options.join('|')})>([^<]*)`, 'gi');
const ACCOUNT_ID_PATTERN = /<(?:BANK|CC)ACCTFROM>[^]{0,300}?<ACCTID>([^<]*)/gi;

export function isOfxText(text: string): boolean {
  return /<OFX[ >]|^\s*OFXHEADER:/i.test(text.slice(0, 2_000));
}

function unwrapCharacterData(text: string): string {
  return text.replace(/<!\[CDATA\[([^]{0,500}?)\]\]>/g, (_, content: string) =>
    content.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  );
}

/**
 * Returns a well-formed document of the fields of one transaction. ofx-js rejects a whole file for one empty SGML
 * element, and its own SGML conversion takes exponential time in the length of a tag name.
 */
function buildTransactionXml(content: string): string {
  // ORIGCURRENCY, unlike CURRENCY, means that the amount is already converted.
  const fields = content.replace(/<ORIGCURRENCY>[^]{0,300}?<\/ORIGCURRENCY>/i, '').matchAll(FIELD_PATTERN);
  const elements = [...fields].map(([, name = '', text]) => `<${name.toUpperCase()}>${text}</${name.toUpperCase()}>`);
  // ofx-js decodes only &lt;, &gt; and &amp;.
  return `<OFX>${elements.join('')}</OFX>`.replace(/&(apos|#39);/g, "'").replaceAll('&quot;', '"');
}

function parseTransaction(text: string, lineNumber: number, defaultCurrency: string): TableRow {
  const [content = ''] = text.split(/<\/(?:STMTTRN|BANKTRANLIST)>/i, 1);
  const { data } = transactionSchema.safeParse(parseSync(buildTransactionXml(content)).OFX);
  if (!data) return { lineNumber, cells: [], syntaxError: 'This transaction is damaged.' };
  const cells = [
    data.DTPOSTED.replace(/^(\d{8})[^]*/, '$1'),
    data.NAME.trim() || data.MEMO,
    data.TRNAMT,
    data.TRNTYPE,
    data.CURSYM.trim() || defaultCurrency,
  ];
  return { lineNumber, cells: cells.map(cleanCell) };
}

/** Returns the transactions of an OFX or QFX file as rows under `OFX_HEADER`. */
export async function parseOfxTable(
  fileText: string,
  onProgress?: ProgressListener,
): Promise<{ rows: TableRow[]; accountNumber: string }> {
  const text = unwrapCharacterData(fileText);
  if (!/<\/OFX>/i.test(text)) throw new UserFacingError('This file is cut off. Download it from your bank again.');

  const accountNumbers = [...new Set([...text.matchAll(ACCOUNT_ID_PATTERN)].map(([, id = '']) => id.trim()))];
  if (accountNumbers.length > 1) {
    throw new UserFacingError(`This file holds ${accountNumbers.length} accounts. Download one account at a time.`);
  }

  const [preamble = '', ...transactionTexts] = text.split(/<STMTTRN>/i, MAX_ROW_COUNT + 2);
  if (transactionTexts.length > MAX_ROW_COUNT) throw createRowLimitError();

  const defaultCurrency = /<CURDEF>([^<]*)/i.exec(text)?.[1] ?? '';
  let lineNumber = preamble.split('\n').length;
  const rows = await mapInBatches(
    transactionTexts,
    (transactionText) => {
      const row = parseTransaction(transactionText, lineNumber, defaultCurrency);
      lineNumber += transactionText.split('\n').length - 1;
      return row;
    },
    onProgress,
  );
  return { rows, accountNumber: accountNumbers[0] ?? '' };
}
