import { sql } from 'kysely';
import type { DateRange } from '../domain/dates/calendarDate';
import type { DatedDistance } from '../domain/mileage/valuation';
import type { CategorySum } from '../domain/reports/report';
import type { Database } from './schema';

export function sumByCategory(
  database: Database,
  visibleBusinessIds: string[],
  range: DateRange,
): Promise<CategorySum[]> {
  return database
    .selectFrom('allocation')
    .select([
      'categoryId',
      sql<number>`coalesce(sum(amountCents) FILTER (WHERE kind <> 'refund'), 0)`.as('grossCents'),
      sql<number>`coalesce(sum(amountCents) FILTER (WHERE kind = 'refund'), 0)`.as('refundedCents'),
    ])
    .where('businessId', 'in', visibleBusinessIds)
    .where((eb) => eb.between('date', range.startDate, range.endDate))
    .groupBy('categoryId')
    .execute();
}

export function sumBusinessDistanceByDate(
  database: Database,
  visibleBusinessIds: string[],
  range: DateRange,
): Promise<DatedDistance[]> {
  return database
    .selectFrom('trip')
    .select((eb) => ['date', eb.fn.sum<number>('distanceTenths').as('distanceTenths')])
    .where('businessId', 'in', visibleBusinessIds)
    .where((eb) => eb.between('date', range.startDate, range.endDate))
    .where('deletedAt', 'is', null)
    .where('status', '=', 'saved')
    .where('tripType', '=', 'business')
    .groupBy('date')
    .execute();
}
