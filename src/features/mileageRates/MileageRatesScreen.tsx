import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { type CalendarDate, createDate, formatDate, getYear } from '../../domain/dates/calendarDate';
import { buildRateTable, findRate, formatRate } from '../../domain/mileage/rates';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { IrsRatesRow } from './IrsRatesRow';
import { useOwnerRatesQuery } from './queries';

const paramsSchema = z.object({ year: optionalYearParam });

function openRateEditor(date?: CalendarDate): void {
  router.push({ pathname: '/mileage-rate', params: date ? { date } : {} });
}

export function MileageRatesScreen(): ReactNode {
  const { clock } = useServices();
  const { year = getYear(clock.getToday()) } = useRouteParams(paramsSchema);
  const query = useOwnerRatesQuery();
  const rateTable = buildRateTable(query.data ?? []);
  const newYearsDay = createDate(year, 1, 1);
  const isRateNeeded = findRate(rateTable, newYearsDay) === null;

  return (
    <Screen
      title="Mileage rates"
      footer={
        <Button
          variant="filled"
          symbol="plus"
          label={isRateNeeded ? `Add the ${year} rate` : 'Add a rate'}
          onPress={() => openRateEditor(isRateNeeded ? newYearsDay : undefined)}
        />
      }
    >
      <QueryView query={query}>
        {(ownerRates) => (
          <>
            {isRateNeeded && (
              <Banner
                message={`This app has no rate for ${year} yet. Your miles are kept, and get their value when you add it.`}
              />
            )}
            <ListSection>
              <IrsRatesRow />
            </ListSection>
            <ListSection
              title="Cents per mile"
              footer="A rate applies until the next one, or through December 31 of its year."
            >
              {rateTable.toReversed().map(({ effectiveFrom, millsPerMile }) => (
                <ListRow
                  key={effectiveFrom}
                  title={`From ${formatDate(effectiveFrom)}`}
                  subtitle={
                    ownerRates.some((rate) => rate.effectiveFrom === effectiveFrom) ? 'Entered by you' : undefined
                  }
                  value={formatRate(millsPerMile)}
                  hasChevron
                  onPress={() => openRateEditor(effectiveFrom)}
                />
              ))}
            </ListSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
