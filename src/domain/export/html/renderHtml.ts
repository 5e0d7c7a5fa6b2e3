import Mustache from 'mustache';
import { formatDate } from '../../dates/calendarDate';
import { formatCents } from '../../money/amounts';
import type { Report } from '../../reports/report';
import { ESTIMATE_DISCLAIMER } from '../../tax/disclaimer';
import { formatCount } from '../../text/formatting';
import { describeBusiness, listNotices } from '../businessText';
import {
  type BusinessContent,
  FILE_PROBLEMS,
  type FileProblems,
  listProblemFiles,
  type PackageContent,
} from '../packageContent';
import { buildMileageLogTables, buildRecordTables, getSectionId } from './recordTables';
import { SCRIPT } from './script';
import { STYLES } from './styles';
import { buildSummaryTables } from './summaryTables';
import { buildTableViews, type TableView } from './tableView';
import { PAGE_TEMPLATE, PARTIALS } from './templates';

function describeProfitDifference({ incomeCents, estimatedDeductionCents, profitCents }: Report): string | null {
  const netProfitCents = incomeCents - estimatedDeductionCents;
  if (netProfitCents === profitCents) return null;
  return `Net profit or loss for tax is ${formatCents(netProfitCents)}: income less the estimated deduction. It differs from the figure above by costs that are not deducted and by any home office.`;
}

function buildBusinessView(content: BusinessContent, recordTables: TableView[], mileageTables: TableView[]): object {
  const { business, report, checklist } = content;
  const summaryTables = buildSummaryTables(content);
  const openRowCount = checklist.filter(({ reason }) => reason === null).length;
  return {
    businessName: business.name,
    businessAnchor: getSectionId(content, 'top'),
    recordsAnchor: getSectionId(content, 'records'),
    questionsAnchor: getSectionId(content, 'questions'),
    descriptionLines: describeBusiness(content),
    notices: listNotices(content),
    openQuestions: openRowCount > 0 && formatCount(openRowCount, 'open question'),
    figures: [
      { label: 'Income', amount: formatCents(report.incomeCents) },
      { label: 'Expenses', amount: formatCents(report.expenseCents) },
      { label: 'Mileage', amount: formatCents(report.mileage.valueCents) },
      { label: 'Profit or loss', amount: formatCents(report.profitCents) },
      { label: 'Estimated deduction', amount: formatCents(report.estimatedDeductionCents) },
    ],
    profitDifference: describeProfitDifference(report),
    summaryTables,
    detailTables: [...recordTables, ...mileageTables],
    hasRecords: recordTables.length + mileageTables.length > 0,
    mileageTables,
  };
}

function buildProblemTables(content: PackageContent, problems: FileProblems): TableView[] {
  return buildTableViews({
    id: 'problems',
    title: 'Receipts that are missing or changed',
    note: 'Their records are in the figures. A changed file is included as it is now.',
    columns: [
      ['Record', 'main'],
      ['Business', 'text'],
      ['Problem', 'text'],
    ],
    rows: listProblemFiles(content, problems).map(({ itemSummary, packagePath, businessName, problem }) => ({
      cells: [{ text: itemSummary, captions: [packagePath] }, businessName, FILE_PROBLEMS[problem]],
    })),
  });
}

/** The summary is the index without its records, links and script. Both are self-contained. */
export function renderHtml(page: 'index' | 'summary', content: PackageContent, problems: FileProblems): string {
  const isIndex = page === 'index';
  const view = {
    isIndex,
    year: content.year,
    preparedOn: formatDate(content.preparedOn),
    problemTables: buildProblemTables(content, problems),
    hasSeveralBusinesses: content.businesses.length > 1,
    businesses: content.businesses.map((business) =>
      isIndex
        ? buildBusinessView(business, buildRecordTables(business, problems), buildMileageLogTables(business))
        : buildBusinessView(business, [], []),
    ),
    disclaimer: ESTIMATE_DISCLAIMER,
    styles: STYLES,
    script: SCRIPT,
  };
  return Mustache.render(PAGE_TEMPLATE, view, PARTIALS);
}
