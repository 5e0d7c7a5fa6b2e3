// Mustache escapes every {{value}}. Only the constant styles and script use the unescaped {{{value}}}.

const FILE_LINK = `<span class="file">{{#path}}<a href="{{path}}">{{#hasPreview}}<img src="{{path}}" alt="" loading="lazy" width="32" height="40">{{/hasPreview}}{{label}}</a>{{/path}}{{^path}}{{label}}{{/path}}{{#problem}}<small class="problem">{{problem}}</small>{{/problem}}</span>`;

const CELL_TEXT = `{{#href}}{{#isIndex}}<a href="{{href}}">{{text}}</a>{{/isIndex}}{{^isIndex}}{{text}}{{/isIndex}}{{/href}}{{^href}}{{text}}{{/href}}`;

// A cell holds no whitespace, so that the :empty selector can hide a blank one at phone width.
const CELL = `<td class="{{columnStyle}}" data-label="{{header}}"{{#sortKey}} data-sort="{{sortKey}}"{{/sortKey}}>${CELL_TEXT}{{#captions}}<small>{{.}}</small>{{/captions}}{{#fileLinks}}${FILE_LINK}{{/fileLinks}}</td>`;

const ROW = `<tr class="{{rowStyle}}">{{#cells}}${CELL}{{/cells}}</tr>`;

const TABLE = `<section id="{{id}}" class="table{{#isSortable}} records{{/isSortable}}">
<h3>{{title}}</h3>
{{#note}}<p class="note">{{note}}</p>{{/note}}
<table>
<thead><tr>{{#columns}}<th scope="col" class="{{columnStyle}}">{{header}}</th>{{/columns}}</tr></thead>
<tbody>
{{#rows}}
${ROW}
{{/rows}}
</tbody>
{{#totalRow}}<tfoot>${ROW}</tfoot>{{/totalRow}}
</table>
</section>
`;

const BUSINESS = `<article id="{{businessAnchor}}">
<h2>{{businessName}}</h2>
{{#descriptionLines}}<p class="note">{{.}}</p>{{/descriptionLines}}
{{#notices}}<p class="notice">{{.}}</p>{{/notices}}
<dl class="figures">{{#figures}}<div><dt>{{label}}</dt><dd><a{{#hasRecords}} href="#{{recordsAnchor}}"{{/hasRecords}}>{{amount}}</a></dd></div>{{/figures}}</dl>
<p class="note">{{profitDifference}} {{disclaimer}}</p>
{{#isIndex}}
<nav aria-label="Sections of {{businessName}}">
{{#summaryTables}}<a href="#{{id}}">{{title}}</a>{{/summaryTables}}
{{#hasRecords}}<a href="#{{recordsAnchor}}">Records and receipts</a>{{/hasRecords}}
{{#mileageTables}}<a href="#{{id}}">{{title}}</a>{{/mileageTables}}
</nav>
{{/isIndex}}
{{#openQuestions}}<p class="notice">To check before filing: <a href="#{{questionsAnchor}}">{{openQuestions}}</a>.</p>{{/openQuestions}}
{{#summaryTables}}{{> table}}{{/summaryTables}}
{{#hasRecords}}
<header class="records-header" id="{{recordsAnchor}}">
<h2>Records and receipts</h2>
<input type="search" aria-label="Filter the records of {{businessName}}" placeholder="Filter by name, amount or reference" hidden>
</header>
{{#detailTables}}{{> table}}{{/detailTables}}
{{/hasRecords}}
</article>
`;

const ABOUT = `<article id="about">
<h2>How these records were kept</h2>
<p>The owner entered or confirmed each record in Receipt Mileage Tracker on an iPhone. Each amount counts on the date of its record, and has not been reconciled to bank statements by the app. The app keeps earlier versions of edited records.</p>
<p>Each record has a reference, such as R1A2B3C4D, which is in its row here, in the spreadsheet and in the names of its files. The files are in <code>receipts</code>, by business and quarter. A receipt that is split between two businesses is under both.</p>
<p>The app takes a SHA-256 hash of each file when it is saved, and checked every file against it for this package. <a href="SHA256SUMS">SHA256SUMS</a> lists the hash of every other file here. To check them, run <code>shasum -a 256 -c SHA256SUMS</code> in this folder.</p>
</article>
`;

export const PARTIALS = { table: TABLE, business: BUSINESS, about: ABOUT };

export const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{year}} tax {{#isIndex}}records{{/isIndex}}{{^isIndex}}summary{{/isIndex}}</title>
<style>{{{styles}}}</style>
</head>
<body>
<header class="page-header">
<h1>{{year}} tax {{#isIndex}}records{{/isIndex}}{{^isIndex}}summary{{/isIndex}}</h1>
<p class="note">Prepared {{preparedOn}}</p>
</header>
{{#isIndex}}
<p class="note">Click a figure for its records, then a record for its receipt. If the links don’t open, extract the whole zip file first.</p>
<nav aria-label="Files">
<a href="summary.pdf">Summary (PDF)</a>
<a href="summary.html">Summary (printable page)</a>
<a href="ledger.xlsx">Spreadsheet (Excel)</a>
<a href="ledger.csv">Ledger (CSV)</a>
<a href="mileage-log.csv">Mileage log (CSV)</a>
<a href="#about">How these records were kept</a>
</nav>
{{#hasSeveralBusinesses}}
<nav aria-label="Businesses" class="businesses">{{#businesses}}<a href="#{{businessAnchor}}">{{businessName}}</a>{{/businesses}}</nav>
{{/hasSeveralBusinesses}}
{{/isIndex}}
<main>
{{#problemTables}}{{> table}}{{/problemTables}}
{{#businesses}}{{> business}}{{/businesses}}
{{#isIndex}}{{> about}}{{/isIndex}}
</main>
{{#isIndex}}<script>{{{script}}}</script>{{/isIndex}}
</body>
</html>
`;
