import type { TextLine } from '../receipts/textLine';

export type BusinessCard = { name: string; company: string; phone: string; email: string };

/** Reads a contact from the OCR lines of a business card. An unread field is the empty string. */
export function parseBusinessCard(lines: TextLine[]): BusinessCard {
  const texts = lines.map((line) => line.text);
  const [name = '', company = ''] = texts.filter((text) => !/[\d@]/.test(text));
  const phone = /\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}/.exec(texts.join('\n'))?.[0] ?? '';
  const email = texts.flatMap((text) => text.split(' ')).find((word) => word.includes('@')) ?? '';
  return { name, company, phone, email };
}
