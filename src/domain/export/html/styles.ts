export const STYLES = `
:root { color-scheme: light; --text: #15181e; --muted: #585f6c; --accent: #2450c8; --rule: #dfddd6; --tint: #f5f4f0; --warning: #855200; }
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { color: var(--text); font: 15px/1.45 -apple-system, "Segoe UI", "Helvetica Neue", Arial, sans-serif; margin: 0 auto; max-width: 68em; overflow-wrap: break-word; padding: 2em 1.1em; -webkit-text-size-adjust: 100%; }
a { color: var(--accent); text-decoration: none; }
a:hover, p a { text-decoration: underline; }
h1, h2, h3 { line-height: 1.2; margin: 0; }
h1 { font-size: 2em; }
h2 { font-size: 1.6em; margin-bottom: 0.25em; }
h3 { font-size: 1.15em; margin-bottom: 0.3em; }
article { border-top: 2px solid var(--text); margin-top: 2em; padding: 1.2em 0 1em; }
nav { display: flex; flex-wrap: wrap; gap: 0.4em; margin: 1em 0; }
nav a { background: var(--tint); border-radius: 1.2em; font-size: 0.93em; max-width: 100%; padding: 0.45em 0.9em; }
nav.businesses a { background: var(--accent); color: #fff; font-weight: 600; }
.page-header, .records-header { align-items: baseline; display: flex; flex-wrap: wrap; gap: 0.3em 1em; justify-content: space-between; }
.records-header { margin-top: 2em; padding-top: 1em; }
.records-header input { border: 1px solid #7a808c; border-radius: 0.5em; font: inherit; font-size: 16px; max-width: 100%; padding: 0.5em 0.7em; width: 20em; }
.note, small { color: var(--muted); }
.note { font-size: 0.93em; margin: 0.15em 0; }
.notice { border-left: 3px solid var(--warning); margin: 1em 0; padding: 0.2em 0.8em; }
.problem { color: #b3261e; }
#problems h3 { color: #b3261e; }
.figures { display: flex; flex-wrap: wrap; gap: 0.5em; margin: 1.1em 0 0.6em; }
.figures div { border: 1px solid var(--rule); border-radius: 0.6em; flex: 1 1 auto; padding: 0.6em 0.8em; }
.figures dt { color: var(--muted); font-size: 0.87em; }
.figures dd { font-size: 1.3em; font-variant-numeric: tabular-nums; font-weight: 600; margin: 0; }
.figures a { color: inherit; }
.table { margin-top: 1.2em; padding-top: 0.8em; }
.table:target h3 { color: var(--accent); }
table { border-collapse: collapse; margin-top: 0.3em; width: 100%; }
th, td { border-bottom: 1px solid var(--rule); padding: 0.4em 0.5em; text-align: left; vertical-align: top; }
th { border-bottom-color: var(--text); color: var(--muted); font-size: 0.87em; font-weight: 600; }
th button { background: none; border: 0; color: inherit; cursor: pointer; font: inherit; padding: 0; }
th[aria-sort="ascending"] button::after { content: " ↑"; }
th[aria-sort="descending"] button::after { content: " ↓"; }
small { display: block; font-size: 0.87em; white-space: pre-line; }
.main, .text { overflow-wrap: anywhere; }
.short { white-space: nowrap; width: 1%; }
.number { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
td.number { width: 7em; }
.records td.text { width: 10em; }
.part td { background: var(--tint); font-weight: 600; }
.detail td { color: var(--muted); }
.detail .main { padding-left: 1.6em; }
.total td { font-weight: 600; }
.file { display: block; }
.file + .file { margin-top: 0.3em; }
.file img { border: 1px solid var(--rule); border-radius: 3px; margin-right: 0.5em; object-fit: cover; object-position: top; vertical-align: middle; }

@media screen and (max-width: 46em) {
  thead, td:empty { display: none; }
  table, tbody, tfoot { display: block; }
  tr { border-bottom: 1px solid var(--rule); display: flex; flex-wrap: wrap; gap: 0.1em 0.6em; padding: 0.6em 0.3em; }
  tr.part { background: var(--tint); }
  td, td.short, td.number, .records td.text { border: 0; padding: 0; width: auto; }
  td.short { color: var(--muted); }
  td.main { flex: 1 1 60%; }
  .records td.short { flex: 1 1 100%; font-size: 0.87em; }
  td.text, td.number { flex: 1 1 100%; }
  td.number::before { color: var(--muted); content: attr(data-label); float: left; font-size: 0.87em; font-weight: 400; }
}

@page { size: letter; }
@media print {
  body { font-size: 9.5pt; max-width: none; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  nav, input { display: none; }
  a, p a { color: inherit; text-decoration: none; }
  h1 { font-size: 1.3em; }
  article { margin-top: 0.6em; padding-bottom: 0; }
  article + article { break-before: page; page-break-before: always; }
  th, td { padding: 0.22em 0.5em; }
  tr, .table + .table:not(.records) { break-inside: avoid; page-break-inside: avoid; }
  h3, .table .note, .part { break-after: avoid; page-break-after: avoid; }
  tfoot { display: table-row-group; }
}
`;
