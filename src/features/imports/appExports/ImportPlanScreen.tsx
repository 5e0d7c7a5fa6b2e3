import { type ReactNode, useMemo, useState } from 'react';
import { getCategory } from '../../../domain/categories/categoryCatalog';
import { formatDate } from '../../../domain/dates/calendarDate';
import { describeImportPlan, type ImportPlan } from '../../../domain/imports/appExports/importPlan';
import { getSignedCents } from '../../../domain/imports/statements/matching';
import { getItemTitle, type ItemFields } from '../../../domain/items/item';
import { formatMiles } from '../../../domain/mileage/miles';
import { joinCaption } from '../../../domain/text/formatting';
import { getTripTitle, TRIP_TYPE_NAMES, type TripFields } from '../../../domain/trips/trip';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { GroupedList } from '../../../ui/GroupedList';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/ListSection';
import { Screen } from '../../../ui/Screen';
import { commitImportPlan } from '../../../workflows/imports/importAppExport';
import { type UndoableResult, undoChanges } from '../../../workflows/records/undoChanges';
import { useCategoryCatalog } from '../../categories/queries';
import { BusinessGate } from '../../lock/BusinessGate';
import { QueryView } from '../../shell/QueryView';
import { navigateBack } from '../../shell/navigateBack';
import { useServices } from '../../shell/servicesContext';
import { AmountRow } from '../AmountRow';
import { StepScreen } from '../StepScreen';
import { useImportTask } from '../useImportTask';
import type { NewRows } from './useNewRows';

/** A control that maps one of the file's names to ours. A file can have thousands, so they are rows of the list. */
export type MappingRow = { id: string; sectionTitle: string; control: ReactNode };

type PlanRow = MappingRow | ItemFields | TripFields;

function getSectionTitle(row: PlanRow): string {
  if ('control' in row) return row.sectionTitle;
  return 'tripType' in row ? 'Trips to import' : 'Records to import';
}

function PlannedRecordRow({ record }: { record: ItemFields | TripFields }): ReactNode {
  const catalog = useCategoryCatalog();
  if ('tripType' in record) {
    const subtitle = joinCaption(formatDate(record.date), TRIP_TYPE_NAMES[record.tripType], record.purpose);
    return (
      <ListRow title={getTripTitle(record)} subtitle={subtitle} value={`${formatMiles(record.distanceTenths)} mi`} />
    );
  }
  const categoryName = getCategory(catalog, record.allocations[0].categoryId).name;
  const subtitle = joinCaption(formatDate(record.date), record.kind === 'refund' && 'Refund', categoryName);
  return <AmountRow title={getItemTitle(record)} subtitle={subtitle} signedCents={getSignedCents(record)} />;
}

type ImportResultProps = { result: UndoableResult; businessId: string; onUndone(): void };

/** Undo stays on screen, because a toast leaves too little time to reconsider a year of records. */
function ImportResultScreen({ result, businessId, onUndone }: ImportResultProps): ReactNode {
  const services = useServices();
  const { runTask, isRunning, progressCard } = useImportTask('Undoing', 'Couldn’t undo');

  function undoImport(): void {
    runTask(async (onProgress) => {
      await undoChanges(services, result.changes, onProgress);
      onUndone();
    });
  }
  return (
    <Screen
      title="Imported"
      footer={progressCard ?? <Button variant="filled" label="Done" isDisabled={isRunning} onPress={navigateBack} />}
    >
      <BusinessGate businessIds={[businessId]}>
        <EmptyState
          symbol="checkmark.circle"
          title={result.message}
          message="Your records and reports now include them."
        >
          <Button variant="plain" label="Undo import" isBusy={isRunning} onPress={undoImport} />
        </EmptyState>
      </BusinessGate>
    </Screen>
  );
}

type ImportPlanScreenProps = {
  selection: NewRows<unknown>;
  mappingRows: MappingRow[];
  plan: ImportPlan;
  hasChanges: boolean;
  onBack(): void;
};

/** Displays `plan`, and commits exactly that. */
export function ImportPlanScreen({
  selection,
  mappingRows,
  plan,
  hasChanges,
  onBack,
}: ImportPlanScreenProps): ReactNode {
  const { query, progress, newRows, businessId, fields } = selection;
  const services = useServices();
  const task = useImportTask('Importing', 'Couldn’t import');
  const [result, setResult] = useState<UndoableResult | null>(null);
  const rows = useMemo(() => [...mappingRows, ...plan.trips, ...plan.items], [mappingRows, plan]);

  function commitPlan(): void {
    task.runTask(async (onProgress) => {
      setResult(await commitImportPlan(services, plan, onProgress));
      services.haptics.playSuccess();
    });
  }

  if (result) return <ImportResultScreen result={result} businessId={businessId} onUndone={() => setResult(null)} />;
  const action =
    newRows.length > 0
      ? { label: `Import ${describeImportPlan(plan)}`, onPress: commitPlan }
      : { label: 'Done', onPress: navigateBack };
  return (
    <StepScreen
      title="Import"
      onBack={onBack}
      hasChanges={hasChanges}
      task={task}
      loadingProgress={progress}
      actions={query.isSuccess ? [action] : []}
    >
      <QueryView query={query}>
        {() => (
          <BusinessGate businessIds={[businessId]}>
            <GroupedList<PlanRow>
              rows={rows}
              getRowKey={({ id }) => id}
              getSectionKey={getSectionTitle}
              renderSectionHeader={(row) => <SectionHeader title={getSectionTitle(row)} />}
              renderRow={(row) => ('control' in row ? row.control : <PlannedRecordRow record={row} />)}
              header={<>{fields}</>}
              emptyState={
                <EmptyState
                  symbol="checkmark.circle"
                  title="Nothing new"
                  message="There is nothing in this file left to add."
                />
              }
            />
          </BusinessGate>
        )}
      </QueryView>
    </StepScreen>
  );
}
