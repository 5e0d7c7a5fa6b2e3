import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { getMonth, getMonthName, getYear } from '../../domain/dates/calendarDate';
import { isInRange } from '../../domain/dates/periods';
import { formatCents } from '../../domain/money/amounts';
import type { Figure } from '../../domain/reports/amounts';
import { Card, StatisticRow } from '../../ui/Card';
import { OptionChip } from '../../ui/OptionChip';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { type ColorName, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';
import type { MonthTotals, ReportOverview } from '../../workflows/reports/loadReportOverview';
import { createIncomeStatistic } from './ProfitCard';
import { openFigure } from './reportRoutes';

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;

// Income is always the left bar of a pair, so color is not the only signal.
const SERIES = [
  { label: 'Income', field: 'incomeCents', color: 'income', x: '14%' },
  { label: 'Expenses', field: 'expenseCents', color: 'outline', x: '53%' },
] as const;

function formatMonth({ range }: MonthTotals): string {
  return `${getMonthName(getMonth(range.startDate))} ${getYear(range.startDate)}`;
}

function describeTotals({ incomeCents, expenseCents }: MonthTotals): string {
  return `${formatCents(incomeCents)}\u00a0income, ${formatCents(expenseCents)}\u00a0expenses`;
}

function LegendEntry({ label, color }: { label: string; color: ColorName }): ReactNode {
  return (
    <View aria-hidden style={styles.legendEntry}>
      <View style={[styles.swatch, { backgroundColor: useColors()[color] }]} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

type MonthBarsProps = {
  month: MonthTotals;
  maxCents: number;
  isInPeriod: boolean;
  isSelected: boolean;
  onPress(): void;
};

function MonthBars({ month, maxCents, isInPeriod, isSelected, onPress }: MonthBarsProps): ReactNode {
  const colors = useColors();
  const monthLabel = formatMonth(month);
  return (
    <Touchable
      aria-label={`${monthLabel}, ${describeTotals(month)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.month, isSelected && { backgroundColor: colors.surfaceRaised }]}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {SERIES.map(({ field, color, x }) => {
          const height = Math.max((CHART_HEIGHT * month[field]) / maxCents, MIN_BAR_HEIGHT);
          const fill = colors[month[field] > 0 ? color : 'surfaceRaised'];
          return (
            <Rect
              key={field}
              x={x}
              y={CHART_HEIGHT - height}
              width="33%"
              height={height}
              rx={2}
              fill={fill}
              opacity={isInPeriod ? 1 : 0.3}
            />
          );
        })}
      </Svg>
      <Text variant="caption" color={isSelected ? 'textPrimary' : undefined} isCentered maxFontSizeMultiplier={1.5}>
        {monthLabel[0]}
      </Text>
    </Touchable>
  );
}

/** The twelve months of the year, with those outside the report's period dimmed. */
export function MonthlyChart({ overview: { request, report, months } }: { overview: ReportOverview }): ReactNode {
  const [selectedMonth, setSelectedMonth] = useState<number>();
  const maxCents = Math.max(...months.flatMap((month) => [month.incomeCents, month.expenseCents]));
  if (maxCents <= 0) return null;

  const selected = months.find(({ fiscalMonth }) => fiscalMonth === selectedMonth);
  const openMonth = (figure: Figure): void =>
    openFigure({ businessIds: request.businessIds, year: request.year, fiscalMonth: selectedMonth }, { figure });
  const monthOptions = months.map((month) => ({
    label: formatMonth(month),
    subtitle: describeTotals(month),
    value: month.fiscalMonth,
  }));
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          By month
        </Text>
        <OptionChip
          title="Month"
          options={[{ label: 'All months', value: undefined }, ...monthOptions]}
          value={selectedMonth}
          onChange={setSelectedMonth}
        />
      </View>
      <View style={styles.months}>
        {months.map((month) => (
          <MonthBars
            key={month.fiscalMonth}
            month={month}
            maxCents={maxCents}
            isInPeriod={isInRange(month.range.startDate, report.range)}
            isSelected={month === selected}
            onPress={() => setSelectedMonth(month === selected ? undefined : month.fiscalMonth)}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES.map(({ label, color }) => (
          <LegendEntry key={label} label={label} color={color} />
        ))}
      </View>
      {selected && (
        <StatisticRow
          statistics={[
            { ...createIncomeStatistic(selected.incomeCents), onPress: () => openMonth('income') },
            { label: 'Expenses', value: formatCents(selected.expenseCents), onPress: () => openMonth('expenses') },
            {
              label: selected.profitCents < 0 ? 'Loss' : 'Profit',
              value: formatCents(selected.profitCents),
              onPress: () => openMonth('profit'),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SPACING.sm,
  },
  title: { flexGrow: 1 },
  legend: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  swatch: { borderRadius: 2, height: 8, width: 8 },
  months: { flexDirection: 'row', marginHorizontal: -SPACING.xs, marginTop: SPACING.xs },
  // Twelve targets of 44 points do not fit across a phone, so a column is only a shortcut for the Month chip.
  month: { borderRadius: 6, flex: 1, gap: SPACING.xs, minWidth: 0, paddingVertical: SPACING.xs },
});
