import Mustache from 'mustache';
import { formatDateRange } from '../../domain/dates/calendarDate';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import { ESTIMATE_DISCLAIMER } from '../../domain/tax/disclaimer';
import { formatLine } from '../../domain/tax/scheduleC';
import type { BusinessContent } from './loadPackageContent';

const TEMPLATE = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{year}} tax records</title>
<style>
  body { font: 15px/1.5 system-ui, sans-serif; margin: 0 auto; max-width: 52rem; padding: 1rem; }
  table { border-collapse: collapse; margin-bottom: 1.5rem; width: 100%; }
  td, th { border-bottom: 1px solid #ddd; padding: 0.4rem; text-align: left; }
  td:last-child { font-variant-numeric: tabular-nums; text-align: right; }
</style></head><body>
<h1>{{year}} tax records</h1>
{{#isIndex}}<p><a href="ledger.xlsx">Spreadsheet</a> · <a href="mileage-log.csv">Mileage log</a> ·
<a href="summary.pdf">Printable summary</a></p>{{/isIndex}}
{{#businesses}}
<h2>{{name}}</h2><p>{{range}}</p>
<table>{{#figures}}<tr><th>{{label}}</th><td>{{amount}}</td></tr>{{/figures}}</table>
{{#isMileageIncomplete}}<p>Rate needed: some miles have no value yet.</p>{{/isMileageIncomplete}}
<table>{{#categories}}<tr><td>{{category}}</td><td>{{line}}</td><td>{{amount}}</td></tr>{{/categories}}</table>
{{#isIndex}}<table>{{#entries}}<tr><td>{{date}}</td><td>{{merchant}}</td><td>{{category.name}}</td>
<td>{{#receipts}}<a href="{{packagePath}}">Receipt</a> {{/receipts}}</td><td>{{amount}}</td></tr>{{/entries}}</table>{{/isIndex}}
{{/businesses}}
<p>{{disclaimer}}</p></body></html>`;

function buildBusinessView({ business, report, entries }: BusinessContent): object {
  return {
    name: business.name,
    range: formatDateRange(report.range),
    isMileageIncomplete: report.mileage.unratedDistanceTenths > 0,
    figures: [
      { label: 'Income', amount: formatCents(report.incomeCents) },
      { label: 'Expenses', amount: formatCents(report.expenseCents) },
      {
        label: `Mileage (${formatMiles(report.mileage.distanceTenths)} miles)`,
        amount: formatCents(report.mileage.valueCents),
      },
      { label: 'Profit or loss', amount: formatCents(report.profitCents) },
      { label: 'Estimated deduction', amount: formatCents(report.estimatedDeductionCents) },
    ],
    categories: [...report.income, ...report.expenses].map(({ category, netCents }) => ({
      category: category.name,
      line: formatLine(category.lineId, report.taxYear),
      amount: formatCents(netCents),
    })),
    entries: entries.map((entry) => ({ ...entry, amount: formatCents(entry.amountCents) })),
  };
}

export function renderHtml(page: 'index' | 'summary', year: number, contents: BusinessContent[]): string {
  const businesses = contents.map(buildBusinessView);
  return Mustache.render(TEMPLATE, { isIndex: page === 'index', year, businesses, disclaimer: ESTIMATE_DISCLAIMER });
}
