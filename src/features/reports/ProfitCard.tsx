import type { ReactNode } from 'react';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import type { Report } from '../../domain/reports/report';
import { joinCaption } from '../../domain/text/formatting';
import { Card, type Statistic, StatisticRow } from '../../ui/Card';
import { MainFigure } from '../../ui/MainFigure';
import { Text } from '../../ui/Text';

export function ProfitCard({ periodLabel, report }: { periodLabel: string; report: Report }): ReactNode {
  const { incomeCents, expenseCents, profitCents, mileage } = report;
  const statistics: Statistic[] = [
    incomeCents > 0
      ? { label: 'Income', value: `+${formatCents(incomeCents)}`, color: 'income' }
      : { label: 'Income', value: formatCents(incomeCents) },
    { label: 'Expenses', value: formatCents(expenseCents) },
  ];
  if (mileage.valueCents > 0) statistics.push({ label: 'Mileage', value: formatCents(mileage.valueCents) });
  return (
    <Card>
      <Text variant="secondary">{joinCaption(profitCents < 0 ? 'Loss' : 'Profit', periodLabel)}</Text>
      <MainFigure>{formatCents(profitCents)}</MainFigure>
      {mileage.unratedDistanceTenths > 0 && (
        <Text variant="caption">Incomplete: {formatMiles(mileage.unratedDistanceTenths)} miles need a rate</Text>
      )}
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
