import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../services/pdfPrinter';

// In points. The default page is US Letter with no margin.
const MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

export const pdfPrinter: PdfPrinter = {
  printToFile: async (html) => (await printToFileAsync({ html, margins: MARGINS })).uri,
};
