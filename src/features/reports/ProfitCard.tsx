import type { ReactNode } from 'react';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import type { Figure } from '../../domain/reports/amounts';
import type { Report } from '../../domain/reports/report';
import { joinCaption } from '../../domain/text/formatting';
import { Card, type Statistic, StatisticRow } from '../../ui/Card';
import { MainFigure } from '../../ui/MainFigure';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

type ProfitCardProps = { periodLabel: string; report: Report; onPressFigure?(figure: Figure): void };

export function createIncomeStatistic(incomeCents: number): Statistic {
  return incomeCents > 0
    ? { label: 'Income', value: `+${formatCents(incomeCents)}`, color: 'income' }
    : { label: 'Income', value: formatCents(incomeCents) };
}

export function ProfitCard({ periodLabel, report, onPressFigure }: ProfitCardProps): ReactNode {
  const { incomeCents, expenseCents, profitCents, mileage } = report;
  const getOnPress = (figure: Figure): Statistic['onPress'] => onPressFigure && (() => onPressFigure(figure));
  const statistics: Statistic[] = [
    { ...createIncomeStatistic(incomeCents), onPress: getOnPress('income') },
    { label: 'Expenses', value: formatCents(expenseCents), onPress: getOnPress('expenses') },
  ];
  if (mileage.valueCents > 0)
    statistics.push({ label: 'Mileage', value: formatCents(mileage.valueCents), onPress: getOnPress('mileage') });
  const profit = (
    <>
      <Text variant="secondary">{joinCaption(profitCents < 0 ? 'Loss' : 'Profit', periodLabel)}</Text>
      <MainFigure>{formatCents(profitCents)}</MainFigure>
    </>
  );
  return (
    <Card>
      {onPressFigure ? <Touchable onPress={getOnPress('profit')}>{profit}</Touchable> : profit}
      {mileage.unratedDistanceTenths > 0 && (
        <Text variant="caption">Incomplete: {formatMiles(mileage.unratedDistanceTenths)} miles need a rate</Text>
      )}
      {report.missingOdometers.length > 0 && (
        <Text variant="caption">Incomplete: vehicle costs need odometer readings</Text>
      )}
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
