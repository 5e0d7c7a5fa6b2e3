import { computeReport, type Report } from '../../domain/reports/report';
import type { AccessServices } from '../businesses/businessAccess';
import { loadJournals, type ReportRequest } from './loadJournals';

/** Returns the figures of one period. It leaves out locked businesses. */
export async function buildReport(services: AccessServices, request: ReportRequest): Promise<Report> {
  const { journals, range } = await loadJournals(services, request, 'period');
  return computeReport(journals, request.year, range);
}
