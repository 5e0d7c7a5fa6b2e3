const EXTENSION_PATTERN = /(?:extension|ext\.?|x|[#,;])\s*(\d+)$/i;

/** Returns the digits of `phone` before any extension. */
export function getPhoneDigits(phone: string): string {
  return phone.replace(EXTENSION_PATTERN, '').replace(/\D/g, '');
}

/** Returns the digits of `phone`, then its extension after a comma, which dials as a pause. */
function getDialString(phone: string): string {
  const extension = EXTENSION_PATTERN.exec(phone)?.[1];
  return extension ? `${getPhoneDigits(phone)},${extension}` : getPhoneDigits(phone);
}

/** Returns the same text for every spelling of one number, with or without the US country code. */
export function normalizePhone(phone: string): string {
  return getDialString(phone).replace(/^1(?=\d{10}\b)/, '');
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${/^\D*\+/.test(phone) ? '+' : ''}${getDialString(phone)}`;
}
