import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { CHECKLIST_ROW_TYPES, type ChecklistRow } from '../../domain/checklist/checklist';
import { formatCents } from '../../domain/money/amounts';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessGate } from '../lock/BusinessGate';
import { ScopeLoader } from '../reports/ScopeLoader';
import { useYearRequest } from '../reports/reportRoutes';
import { QueryView } from '../shell/QueryView';
import { ReasonSheet, type RowSelection } from './ReasonSheet';
import { useChecklistQuery } from './queries';

function getSectionTitle({ type, reason }: ChecklistRow): string {
  return reason === null ? CHECKLIST_ROW_TYPES[type].title : 'Explained';
}

export function ChecklistScreen(): ReactNode {
  return <ScopeLoader>{(scope) => <YearChecklist scope={scope} />}</ScopeLoader>;
}

function YearChecklist({ scope }: { scope: BusinessScope }): ReactNode {
  const request = useYearRequest(scope);
  const query = useChecklistQuery(request);
  return (
    <Screen title={`${request.year} checklist`} isScrollable={false}>
      <BusinessGate businessIds={request.businessIds}>
        <QueryView query={query}>{(rows) => <ChecklistRows year={request.year} rows={rows} />}</QueryView>
      </BusinessGate>
    </Screen>
  );
}

function StatusBanner({ openRowCount }: { openRowCount: number }): ReactNode {
  if (openRowCount === 0)
    return <Banner tone="income" message="Ready for your accountant. There is nothing left to check." />;
  const message = `${formatCount(openRowCount, 'thing')} to fix or explain. You can send the package either way.`;
  return <Banner symbol="checklist" message={message} />;
}

function ChecklistRows({ year, rows }: { year: number; rows: ChecklistRow[] }): ReactNode {
  const [selection, setSelection] = useState<RowSelection | null>(null);
  const openRows = rows.filter(({ reason }) => reason === null);

  function renderSectionHeader(firstRow: ChecklistRow): ReactNode {
    const title = getSectionTitle(firstRow);
    const otherRows = openRows.filter((row) => row !== firstRow && getSectionTitle(row) === title);
    const explainButton = (
      <Button
        variant="plain"
        label="Explain all"
        accessibilityLabel={`Explain all: ${title}`}
        onPress={() => setSelection([firstRow, ...otherRows])}
      />
    );
    return <SectionHeader title={title} detail={otherRows.length > 0 && explainButton} />;
  }

  function renderRow(row: ChecklistRow): ReactNode {
    const isOpen = row.reason === null;
    return (
      <ListRow
        symbol={isOpen ? CHECKLIST_ROW_TYPES[row.type].symbol : 'checkmark.circle'}
        symbolColor={isOpen ? 'warning' : 'income'}
        title={row.title}
        subtitle={joinCaption(
          row.amountCents !== undefined && formatCents(row.amountCents),
          row.caption,
          !isOpen && `“${row.reason}”`,
        )}
        trailing={
          <Chip
            label={isOpen ? 'Explain' : 'Edit'}
            accessibilityLabel={`Explain ${row.title}`}
            onPress={() => setSelection([row])}
          />
        }
        onPress={() => router.push(row.href)}
      />
    );
  }

  return (
    <>
      <GroupedList
        rows={[...openRows, ...rows.filter(({ reason }) => reason !== null)]}
        getRowKey={(row) => row.key}
        getSectionKey={getSectionTitle}
        renderSectionHeader={renderSectionHeader}
        renderRow={renderRow}
        header={<StatusBanner openRowCount={openRows.length} />}
      />
      {selection && <ReasonSheet year={year} rows={selection} onClose={() => setSelection(null)} />}
    </>
  );
}
