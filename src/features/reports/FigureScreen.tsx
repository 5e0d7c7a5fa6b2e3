import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { formatDateRange } from '../../domain/dates/calendarDate';
import { QUARTERS } from '../../domain/dates/periods';
import { formatCents } from '../../domain/money/amounts';
import { type Figure, FIGURE_NAMES } from '../../domain/reports/amounts';
import { ESTIMATE_DISCLAIMER } from '../../domain/tax/disclaimer';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/ListSection';
import { MainFigure } from '../../ui/MainFigure';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { FigureRow } from '../../workflows/reports/loadFigureDetail';
import { BusinessGate } from '../lock/BusinessGate';
import { QueryView } from '../shell/QueryView';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { ScopeLoader } from './ScopeLoader';
import { useFigureDetailQuery } from './queries';
import { useYearRequest } from './reportRoutes';

const optionalQuarterParam = z.coerce.number().pipe(z.literal(QUARTERS)).optional().catch(undefined);

const paramsSchema = z.object({
  quarter: optionalQuarterParam,
  estimatedTaxPeriod: optionalQuarterParam,
  fiscalMonth: z.coerce.number().int().min(1).max(12).optional().catch(undefined),
  figure: z.enum(Object.keys(FIGURE_NAMES) as Figure[]).catch('profit'),
  categoryId: optionalTextParam,
  reason: optionalTextParam,
});

const getBusinessId = (row: FigureRow): string => row.businessId;

function renderRow({ title, caption, cents, href }: FigureRow): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={caption}
      value={formatCents(cents)}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}

/** Lists the records that sum to one figure of a report. */
export function FigureScreen(): ReactNode {
  return <ScopeLoader>{(scope) => <FigureRecords scope={scope} />}</ScopeLoader>;
}

function FigureRecords({ scope }: { scope: BusinessScope }): ReactNode {
  const { figure, categoryId, reason, ...period } = useRouteParams(paramsSchema);
  const request = { ...useYearRequest(scope), ...period };
  const query = useFigureDetailQuery(request, categoryId ? { categoryId, reason } : { figure });
  return (
    <Screen title={query.data?.title ?? ''} isScrollable={false}>
      <BusinessGate businessIds={request.businessIds}>
        <QueryView query={query}>
          {({ range, totalCents, rows }) => (
            <GroupedList
              rows={rows}
              getRowKey={(row) => row.key}
              getSectionKey={request.businessIds.length > 1 ? getBusinessId : undefined}
              renderSectionHeader={(row) => <SectionHeader title={row.businessName} />}
              renderRow={renderRow}
              header={
                <Card>
                  <Text variant="secondary">{formatDateRange(range)}</Text>
                  <MainFigure>{formatCents(totalCents)}</MainFigure>
                  {reason !== undefined && rows.length > 0 && (
                    <Text variant="caption">Left out of the estimate. {reason}.</Text>
                  )}
                  {figure === 'deduction' && <Text variant="caption">{ESTIMATE_DISCLAIMER}</Text>}
                </Card>
              }
              emptyState={
                <EmptyState
                  symbol="list.bullet"
                  title="No records"
                  message="Nothing in this period counts toward this figure."
                />
              }
            />
          )}
        </QueryView>
      </BusinessGate>
    </Screen>
  );
}
