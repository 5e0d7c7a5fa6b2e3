import type { TextLine } from '../domain/receipts/textLine';

export type TextRecognizer = { recognizeText(imageUri: string): Promise<TextLine[]> };
