import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Business, ENTITY_TYPES } from '../../domain/businesses/business';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import { buildBusinessYearHref, buildMileageRatesHref, buildVehicleYearHref } from '../../domain/reports/hrefs';
import type { Report } from '../../domain/reports/report';
import { ESTIMATE_DISCLAIMER } from '../../domain/tax/disclaimer';
import { getLineNumber } from '../../domain/tax/scheduleC';
import { joinCaption } from '../../domain/text/formatting';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import type { ReportOverview } from '../../workflows/reports/loadReportOverview';
import { openFigure } from './reportRoutes';

/** Leads to what makes the figures incomplete. */
export function IncompleteBanners({ report }: { report: Report }): ReactNode {
  const [unratedYear] = report.mileage.unratedYears;
  const [missingOdometer] = report.missingOdometers;
  return (
    <>
      {unratedYear !== undefined && (
        <Banner
          message={`Rate needed: your ${unratedYear} miles have no value yet.`}
          action={{ label: 'Add rate', onPress: () => router.push(buildMileageRatesHref(unratedYear)) }}
        />
      )}
      {missingOdometer && (
        <Banner
          symbol="speedometer"
          message={`Vehicle costs count once the ${missingOdometer.year} odometer readings are in.`}
          action={{ label: 'Add readings', onPress: () => router.push(buildVehicleYearHref(missingOdometer)) }}
        />
      )}
    </>
  );
}

export function MileageSection({ overview: { request, report } }: { overview: ReportOverview }): ReactNode {
  const { distanceTenths, unratedDistanceTenths, actualMethodDistanceTenths, valueCents } = report.mileage;
  if (distanceTenths === 0) return null;
  return (
    <ListSection>
      <ListRow
        symbol="car"
        title="Mileage"
        subtitle={joinCaption(
          `${formatMiles(distanceTenths)} miles`,
          report.hasScheduleCLines && `Line ${getLineNumber('carAndTruck', report.taxYear)}`,
          actualMethodDistanceTenths > 0 &&
            `${formatMiles(actualMethodDistanceTenths)} of them use actual costs instead`,
        )}
        value={valueCents === 0 && unratedDistanceTenths > 0 ? 'Rate needed' : formatCents(valueCents)}
        onPress={() => openFigure(request, { figure: 'mileage' })}
      />
    </ListSection>
  );
}

export function DeductionSection({ overview: { request, report } }: { overview: ReportOverview }): ReactNode {
  return (
    <ListSection footer={ESTIMATE_DISCLAIMER}>
      <ListRow
        symbol="percent"
        title="Estimated deduction"
        value={formatCents(report.estimatedDeductionCents)}
        onPress={() => openFigure(request, { figure: 'deduction' })}
      />
      <ListRow
        symbol="doc.text"
        title="Estimated profit for tax"
        subtitle={joinCaption('Income less the deduction', report.hasScheduleCLines && 'Line 31')}
        value={formatCents(report.incomeCents - report.estimatedDeductionCents)}
      />
    </ListSection>
  );
}

export function ExclusionSection({ overview: { request, report } }: { overview: ReportOverview }): ReactNode {
  if (report.exclusions.length === 0) return null;
  return (
    <ListSection title="Left out of the estimate">
      {report.exclusions.map(({ category, reason, excludedCents }) => (
        <ListRow
          key={`${category.id}/${reason}`}
          title={reason}
          subtitle={category.name}
          value={formatCents(excludedCents)}
          valueColor="textSecondary"
          onPress={() => openFigure(request, { categoryId: category.id, reason })}
        />
      ))}
    </ListSection>
  );
}

/** `business` is null for "All businesses", whose whole-year figures are shown but entered one business at a time. */
export function AdjustmentSection({
  overview: { report },
  business,
}: {
  overview: ReportOverview;
  business: Business | null;
}): ReactNode {
  if (business === null && report.adjustments.length === 0) return null;
  const openEditor = business ? () => router.push(buildBusinessYearHref(business.id, report.taxYear)) : undefined;
  return (
    <ListSection title="Whole-year adjustments">
      {report.adjustments.map(({ category, deductibleCents }) => (
        <ListRow
          key={category.id}
          symbol={category.symbol}
          title={category.name}
          subtitle={joinCaption(
            report.hasScheduleCLines && category.lineId && `Line ${getLineNumber(category.lineId, report.taxYear)}`,
            category.lineId === 'homeOffice' ? 'In the deduction only' : 'In expenses',
          )}
          value={formatCents(deductibleCents)}
          onPress={openEditor}
        />
      ))}
      {business && report.adjustments.length === 0 && (
        <ListRow
          symbol="house"
          title={ENTITY_TYPES[business.entityType].filesScheduleC ? 'Inventory and home office' : 'Inventory'}
          subtitle="Optional"
          hasChevron
          onPress={openEditor}
        />
      )}
    </ListSection>
  );
}
