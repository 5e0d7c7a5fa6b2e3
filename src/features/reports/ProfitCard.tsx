import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import type { Figure } from '../../domain/reports/amounts';
import type { Report } from '../../domain/reports/report';
import { EXCLUSIONS } from '../../domain/tax/exclusions';
import { joinCaption } from '../../domain/text/formatting';
import { Card, type Statistic, StatisticRow } from '../../ui/Card';
import { MainFigure } from '../../ui/MainFigure';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SPACING } from '../../ui/theme';

type ProfitCardProps = {
  periodLabel: string;
  report: Report;
  onPressFigure(figure: Figure): void;
  /** Shown at the right of the heading. */
  link?: ReactNode;
};

export function createIncomeStatistic(incomeCents: number): Statistic {
  return incomeCents > 0
    ? { label: 'Income', value: `+${formatCents(incomeCents)}`, color: 'income' }
    : { label: 'Income', value: formatCents(incomeCents) };
}

export function ProfitCard({ periodLabel, report, onPressFigure, link }: ProfitCardProps): ReactNode {
  const { incomeCents, expenseCents, profitCents, mileage } = report;
  const statistics: Statistic[] = [
    { ...createIncomeStatistic(incomeCents), onPress: () => onPressFigure('income') },
    { label: 'Expenses', value: formatCents(expenseCents), onPress: () => onPressFigure('expenses') },
  ];
  if (mileage.valueCents > 0)
    statistics.push({
      label: 'Mileage',
      value: formatCents(mileage.valueCents),
      onPress: () => onPressFigure('mileage'),
    });
  const heading = joinCaption(profitCents < 0 ? 'Loss' : 'Profit', periodLabel);
  return (
    <Card>
      <View style={styles.headingRow}>
        <Text variant="secondary" style={styles.heading}>
          {heading}
        </Text>
        {link}
      </View>
      <Touchable aria-label={`${heading} ${formatCents(profitCents)}`} onPress={() => onPressFigure('profit')}>
        <MainFigure>{formatCents(profitCents)}</MainFigure>
      </Touchable>
      {mileage.unratedDistanceTenths > 0 && (
        <Text variant="caption">Incomplete: {formatMiles(mileage.unratedDistanceTenths)} miles need a rate</Text>
      )}
      {report.missingOdometers.length > 0 && (
        <Text variant="caption">Incomplete: vehicle costs need odometer readings</Text>
      )}
      <StatisticRow statistics={statistics} />
      {report.exclusions.some(({ reason }) => reason === EXCLUSIONS.coveredByMileageRate.reason) && (
        <Text variant="caption">Gas and upkeep count through the mileage rate</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the link's 44-point target from adding height to the card.
  headingRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -12,
  },
  heading: { flexShrink: 1, paddingVertical: 12 },
});
