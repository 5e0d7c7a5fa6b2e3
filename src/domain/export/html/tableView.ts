import { formatCents } from '../../money/amounts';

// Mustache looks a missing field up in the enclosing views, so each view has names that no enclosing one uses.

type FileLink = { label: string; path: string | null; hasPreview: boolean; problem: string | null };

export type CellView = {
  text: string;
  href?: string;
  /** Shown in small type beneath `text`. */
  captions?: string[];
  fileLinks?: FileLink[];
  /** Orders the column when `text` would not. */
  sortKey?: string | number;
};

export type Cell = CellView | string;

type ColumnStyle = 'main' | 'text' | 'short' | 'number';
export type Column = [header: string, style: ColumnStyle];

export type RowInput = { rowStyle?: 'line' | 'detail' | 'total' | 'part'; cells: Cell[] };

type TableInput = {
  id: string;
  title: string;
  note?: string;
  columns: Column[];
  rows: RowInput[];
  totalCells?: Cell[];
  isSortable?: boolean;
};

type ColumnView = { header: string; columnStyle: ColumnStyle };
type RowView = { rowStyle: string; cells: (CellView & ColumnView)[] };

export type TableView = Pick<TableInput, 'id' | 'title' | 'note' | 'isSortable'> & {
  columns: ColumnView[];
  rows: RowView[];
  totalRow: RowView | null;
};

export function createMoneyCell(cents: number, href?: string): CellView {
  return { text: formatCents(cents), sortKey: cents, href };
}

/** Leaves a zero blank, so that the amounts that matter stand out. */
export function createOptionalMoneyCell(cents: number | undefined): Cell {
  return cents ? createMoneyCell(cents) : '';
}

/** Returns the table, or an empty list when it has no rows. */
export function buildTableViews({ columns: columnTuples, rows, totalCells, ...table }: TableInput): TableView[] {
  if (rows.length === 0) return [];
  const columns = columnTuples.map(([header, columnStyle]) => ({ header, columnStyle }));
  function buildRowView({ rowStyle = 'line', cells }: RowInput): RowView {
    return {
      rowStyle,
      cells: columns.map(({ header, columnStyle }, index) => {
        const cell = cells[index] ?? '';
        return typeof cell === 'string' ? { header, columnStyle, text: cell } : { header, columnStyle, ...cell };
      }),
    };
  }
  const totalRow = totalCells ? buildRowView({ rowStyle: 'total', cells: totalCells }) : null;
  return [{ ...table, columns, rows: rows.map(buildRowView), totalRow }];
}
