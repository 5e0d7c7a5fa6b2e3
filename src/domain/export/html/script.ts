/** Adds filtering and sorting to the record tables of index.html, which is complete without it. */
export const SCRIPT = `
function filterRecords(article, query) {
  for (const section of article.querySelectorAll('.records')) {
    const table = section.querySelector('table');
    const rows = [...table.tBodies[0].rows];
    for (const row of rows) row.hidden = !row.textContent.toLowerCase().replace(/,/g, '').includes(query);
    section.hidden = rows.every((row) => row.hidden);
    table.tFoot.hidden = query !== '';
  }
}

function sortRecords(header) {
  const direction = header.getAttribute('aria-sort') === 'ascending' ? -1 : 1;
  for (const other of header.parentElement.cells) other.removeAttribute('aria-sort');
  header.setAttribute('aria-sort', direction === 1 ? 'ascending' : 'descending');
  const isNumeric = header.classList.contains('number');
  const compareCells = (first, second) =>
    isNumeric
      ? (first.dataset.sort || 0) - (second.dataset.sort || 0)
      : (first.dataset.sort || first.textContent).localeCompare(second.dataset.sort || second.textContent);
  const body = header.closest('table').tBodies[0];
  const index = header.cellIndex;
  const rows = [...body.rows].sort((first, second) => direction * compareCells(first.cells[index], second.cells[index]));
  for (const row of rows) body.append(row);
}

for (const input of document.querySelectorAll('input[type=search]')) {
  const article = input.closest('article');
  input.hidden = false;
  input.addEventListener('input', () => filterRecords(article, input.value.trim().toLowerCase().replace(/,/g, '')));
  // A link cannot scroll to a section that the filter hides.
  article.addEventListener('click', (event) => {
    if (input.value === '' || !event.target.closest('a[href^="#"]')) return;
    input.value = '';
    filterRecords(article, '');
  });
}

for (const header of document.querySelectorAll('.records th')) {
  const button = document.createElement('button');
  button.append(...header.childNodes);
  button.addEventListener('click', () => sortRecords(header));
  header.append(button);
}
`;
