/** One OCR observation. The box is normalized to 0..1 with the origin at the top left of the page. */
export type TextLine = { text: string; x: number; y: number; width: number; height: number };
