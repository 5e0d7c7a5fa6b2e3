import { type ReactNode, useState } from 'react';
import {
  assignColumn,
  type ColumnField,
  type ColumnMapping,
  type ContentType,
  type DateOrder,
  findUnmappedField,
  type OutflowMarker,
} from '../../../domain/imports/reading/columns';
import type { ImportFile } from '../../../domain/imports/reading/importFile';
import { changeColumns, findMappingQuestion, needsOutflowMarker } from '../../../domain/imports/reading/proposeMapping';
import { getCell } from '../../../domain/imports/reading/table';
import { redactCardNumbers } from '../../../domain/text/cardNumbers';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import type { Option } from '../../../ui/OptionSheet';
import { OptionRow } from '../../../ui/fields/OptionRow';

const CONTENT_TYPE_OPTIONS: Option<ContentType>[] = [
  { value: 'statement', label: 'A statement', subtitle: 'Compare it with what you recorded' },
  { value: 'items', label: 'Expenses and income', subtitle: 'Add them all to your records' },
  { value: 'trips', label: 'A mileage log', subtitle: 'Add its trips to yours' },
];

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'monthFirst', label: 'Month first', subtitle: '03/04 is March 4' },
  { value: 'dayFirst', label: 'Day first', subtitle: '03/04 is April 3' },
];

const OUTFLOW_MARKER_OPTIONS: Option<OutflowMarker>[] = [
  { value: 'negative', label: 'Negative', subtitle: '−12.00 is money out' },
  { value: 'positive', label: 'Positive', subtitle: '12.00 is money out' },
  {
    value: 'typeColumn',
    label: 'Marked in the Type column',
    subtitle: 'It says Debit or Credit, or Expense or Income',
  },
];

const MONEY_FIELDS: [ColumnField, string][] = [
  ['date', 'Date'],
  ['description', 'Description'],
  ['amount', 'Amount'],
  ['debit', 'Money out'],
  ['credit', 'Money in'],
  ['type', 'Type'],
];

/** The fields that the owner can map, with their labels. */
const MAPPABLE_FIELDS: Record<ContentType, [ColumnField, string][]> = {
  statement: MONEY_FIELDS,
  items: [...MONEY_FIELDS, ['category', 'Category'], ['note', 'Note']],
  trips: [
    ['date', 'Date'],
    ['miles', 'Miles'],
    ['startLabel', 'From'],
    ['endLabel', 'To'],
    ['purpose', 'Purpose'],
    ['category', 'Trip type'],
    ['vehicle', 'Vehicle'],
  ],
};

const SAMPLE_ROW_COUNT = 20;
const MAX_LISTED_COLUMN_COUNT = 100;

type MappingProps = { file: ImportFile; mapping: ColumnMapping; onChange(mapping: ColumnMapping): void };

function ColumnFields({ file, mapping, onChange }: MappingProps): ReactNode {
  const { contentType, columnIndexes } = mapping;
  const sampleRows = file.rows.slice(0, SAMPLE_ROW_COUNT);
  const columnOptions = file.header.slice(0, MAX_LISTED_COLUMN_COUNT).map((title, index) => ({
    value: index,
    label: title || `Column ${index + 1}`,
    subtitle: redactCardNumbers(sampleRows.map((row) => getCell(row, index)).find(Boolean) ?? ''),
  }));
  return (
    <ListSection
      title="Columns"
      footer={contentType === 'trips' ? undefined : 'Choose Amount, or else Money out and Money in.'}
    >
      {MAPPABLE_FIELDS[contentType].map(([field, label]) => (
        <OptionRow<number | null>
          key={field}
          label={label}
          options={[...columnOptions, { value: null, label: 'None' }]}
          value={columnIndexes[field]}
          placeholder="None"
          onChange={(index) => onChange(changeColumns(file, mapping, assignColumn(columnIndexes, field, index)))}
        />
      ))}
    </ListSection>
  );
}

/** The choices of how to read the file, after `children`. A known layout keeps them one tap away. */
export function MappingFields({ children, ...props }: MappingProps & { children: ReactNode }): ReactNode {
  const { file, mapping, onChange } = props;
  const hasColumns = findUnmappedField(mapping.contentType, mapping.columnIndexes) === null;
  const [isExpanded, setIsExpanded] = useState(!hasColumns);
  const [isCertain] = useState(() => file.layout !== null && findMappingQuestion(file, mapping) === null);
  if (!hasColumns && !isExpanded) setIsExpanded(true);

  const showsChoices = isExpanded || !isCertain;
  return (
    <>
      <ListSection>
        {showsChoices && (
          <OptionRow
            label="This file is"
            options={CONTENT_TYPE_OPTIONS}
            value={mapping.contentType}
            onChange={(contentType) => onChange({ ...mapping, contentType })}
          />
        )}
        {showsChoices && hasColumns && (
          <OptionRow
            label="Dates"
            options={DATE_ORDER_OPTIONS}
            value={mapping.dateOrder ?? undefined}
            onChange={(dateOrder) => onChange({ ...mapping, dateOrder })}
          />
        )}
        {showsChoices && hasColumns && needsOutflowMarker(mapping) && (
          <OptionRow
            label="Purchases"
            options={OUTFLOW_MARKER_OPTIONS.filter(
              ({ value }) => value !== 'typeColumn' || 'type' in mapping.columnIndexes,
            )}
            value={mapping.outflowMarker ?? undefined}
            onChange={(outflowMarker) => onChange({ ...mapping, outflowMarker })}
          />
        )}
        {hasColumns && children}
        {!isExpanded && (
          <ListRow
            symbol="tablecells"
            title="Change how it’s read"
            titleColor="accent"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListSection>
      {isExpanded && <ColumnFields {...props} />}
    </>
  );
}
