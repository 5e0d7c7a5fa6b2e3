/** A page file of the document scanner. `timestamp` sorts as text, and can differ between the pages of one scan. */
export type ScannedPage = { uri: string; pageIndex: number; timestamp: string };

/** Groups `pages` by the scan that wrote them, each in page order. */
export function groupPagesByScan(pages: ScannedPage[]): ScannedPage[][] {
  const sortedPages = [...pages].sort((a, b) => a.timestamp.localeCompare(b.timestamp) || a.pageIndex - b.pageIndex);
  const scans: ScannedPage[][] = [];
  let previousPageIndex = Infinity;
  for (const page of sortedPages) {
    if (page.pageIndex <= previousPageIndex) scans.push([]);
    scans.at(-1)?.push(page);
    previousPageIndex = page.pageIndex;
  }
  return scans;
}
