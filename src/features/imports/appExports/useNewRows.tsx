import { type ReactNode, useMemo, useState } from 'react';
import type { ProgressListener } from '../../../domain/collections/batchProgress';
import { formatCount } from '../../../domain/text/formatting';
import { ListSection } from '../../../ui/ListSection';
import { SwitchRow } from '../../../ui/SwitchRow';
import type { ImportStatus } from '../../../workflows/imports/importAppExport';
import { BusinessRow } from '../BusinessRow';
import { type ImportQuery, useImportQuery } from '../queries';

export type NewRows<Row> = ImportQuery<ImportStatus> & {
  /** The rows that an import would add. */
  newRows: Row[];
  businessId: string;
  /** The controls for `businessId` and for the deleted rows. */
  fields: ReactNode;
};

/** Decides which of `rows` to import, and into which business. */
export function useNewRows<Row extends { id: string }>(
  rows: Row[],
  loadStatus: (onProgress: ProgressListener) => Promise<ImportStatus>,
): NewRows<Row> {
  const { query, progress } = useImportQuery('Comparing with your records', loadStatus);
  const status = query.data;
  const [chosenBusinessId, setBusinessId] = useState<string>();
  const [chosenToRestore, setChosenToRestore] = useState<boolean>();
  const businessId = chosenBusinessId ?? status?.defaultBusinessId ?? '';
  const recordedCount = status?.recordedIds.size ?? 0;
  const deletedCount = status?.deletedIds.size ?? 0;

  // Rows that the owner deleted one by one stay out by default. An import that was undone comes back whole.
  const restoresDeleted = chosenToRestore ?? status?.isUndone ?? false;
  const newRows = useMemo(
    () =>
      rows.filter(({ id }) => status && !status.recordedIds.has(id) && (restoresDeleted || !status.deletedIds.has(id))),
    [rows, status, restoresDeleted],
  );

  const fields = (
    <ListSection
      footer={
        recordedCount > 0 ? `${formatCount(recordedCount, 'row is', 'rows are')} already in your records.` : undefined
      }
    >
      <BusinessRow businessId={businessId} onChange={setBusinessId} />
      {deletedCount > 0 && (
        <SwitchRow
          title={`Bring back ${formatCount(deletedCount, 'deleted row')}`}
          isOn={restoresDeleted}
          onChange={setChosenToRestore}
        />
      )}
    </ListSection>
  );
  return { query, progress, newRows, businessId, fields };
}
