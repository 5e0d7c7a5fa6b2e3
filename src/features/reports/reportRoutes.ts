import { router } from 'expo-router';
import { z } from 'zod';
import { getFilingYear } from '../../domain/dates/periods';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { FigureSelector } from '../../workflows/reports/loadFigureDetail';
import type { ReportRequest, YearRequest } from '../../workflows/reports/loadJournals';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, optionalYearParam, useRouteParams } from '../shell/useRouteParams';

const paramsSchema = z.object({ year: optionalYearParam, businessIds: optionalTextParam });

/** Reads the route's year and businesses. They default to the year to file and the selected businesses. */
export function useYearRequest(scope: BusinessScope): YearRequest {
  const { clock } = useServices();
  const { year = getFilingYear(clock.getToday(), scope.fiscalStartMonth), businessIds } = useRouteParams(paramsSchema);
  return { year, businessIds: businessIds?.split(',') ?? scope.businessIds };
}

export function openYearScreen(
  pathname: '/checklist' | '/export' | '/export-changes',
  { year, businessIds }: YearRequest,
): void {
  router.push({ pathname, params: { year, businessIds: businessIds.join(',') } });
}

export function openFigure({ businessIds, ...period }: ReportRequest, selector: FigureSelector): void {
  router.push({ pathname: '/figure', params: { ...period, ...selector, businessIds: businessIds.join(',') } });
}
