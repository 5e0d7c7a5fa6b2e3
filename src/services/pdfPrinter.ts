export type PdfPrinter = {
  /** Renders the self-contained `html` on US Letter pages. Returns the URI of a temporary file. */
  printToFile(html: string): Promise<string>;
};
