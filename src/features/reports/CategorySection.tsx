import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../domain/money/amounts';
import type { CategoryTotal } from '../../domain/reports/report';
import { formatLine } from '../../domain/tax/scheduleC';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { ProgressBar } from '../../ui/ProgressBar';
import { SPACING } from '../../ui/theme';
import type { ReportOverview } from '../../workflows/reports/loadReportOverview';
import { createIncomeStatistic } from './ProfitCard';
import { openFigure } from './reportRoutes';

type CategorySectionProps = { section: 'income' | 'expenses'; overview: ReportOverview };

/** Such a category is listed with the amounts that are left out. */
function isWhollyExcluded({ netCents, excludedCents }: CategoryTotal): boolean {
  return netCents === 0 && excludedCents !== 0;
}

/** Ranks the categories of income or of expenses. An expense has a bar in proportion to the largest. */
export function CategorySection({ section, overview: { request, report } }: CategorySectionProps): ReactNode {
  const totals = report[section].filter((total) => !isWhollyExcluded(total));
  const [largest] = totals;
  if (!largest) return null;

  const isIncome = section === 'income';
  return (
    <ListSection title={isIncome ? 'Income' : 'Expenses'}>
      {totals.map(({ categoryId, category, netCents, deductibleCents }) => {
        const income = isIncome ? createIncomeStatistic(netCents) : null;
        return (
          <View key={categoryId}>
            <ListRow
              symbol={category.symbol}
              title={category.name}
              subtitle={[
                report.hasScheduleCLines && formatLine(category.lineId, report.taxYear),
                deductibleCents !== netCents && `${formatCents(deductibleCents)} deducted`,
              ]
                .filter(Boolean)
                .join('\n')}
              value={income?.value ?? formatCents(netCents)}
              valueColor={income?.color}
              onPress={() => openFigure(request, { categoryId })}
            />
            {!isIncome && totals.length > 1 && (
              <View style={styles.bar}>
                <ProgressBar fraction={netCents / Math.max(largest.netCents, 1)} />
              </View>
            )}
          </View>
        );
      })}
    </ListSection>
  );
}

// The left margin aligns the bar with the title of a row that has a symbol.
const styles = StyleSheet.create({ bar: { marginBottom: 12, marginLeft: 50, marginRight: SPACING.md } });
