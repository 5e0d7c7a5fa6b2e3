import { filterLines, type Row } from '../layout/groupRows';

/** The time, then the signal and battery symbols. An iPhone with a Home button shows its carrier first. */
const STATUS_BAR_PATTERN = /^(.{0,5}(Verizon|AT&T|T-Mobile).{0,5} )?\d\d?:\d\d( [AP]M)?( \S{1,4}){0,4}$/;
const BUTTON_PATTERN = /^[<‹](?!.*>)|^(done|close|back|cancel|help|share|x)$/i;
const BROWSER_OR_MAIL_PATTERN = /^(firefox \w+:|(M )?gmail\b|outlook$)|\d:\d\d.*mail - /i;
const MARGIN_ROW_COUNT = 2;

/** Removes what a phone, a browser or a mail service adds at the top of a screenshot or a printed page. */
export function removeViewerText(rows: Row[]): Row[] {
  const marginRows = rows.slice(0, MARGIN_ROW_COUNT).filter(({ text }) => !BROWSER_OR_MAIL_PATTERN.test(text));
  const [firstRow, ...navigationRows] = marginRows;
  const contentRows =
    firstRow && STATUS_BAR_PATTERN.test(firstRow.text)
      ? filterLines(navigationRows, ({ text }) => !BUTTON_PATTERN.test(text))
      : marginRows;
  return [...contentRows, ...rows.slice(MARGIN_ROW_COUNT)];
}
