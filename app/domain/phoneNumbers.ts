import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'GB';
const EXTENSION_PREFIX = ';ext=';

/** The E.164 form of `text` with any extension as in RFC 3966, or null when it is not a valid number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  if (!phoneNumber?.isValid()) {
    return null;
  }
  const { number, ext } = phoneNumber;
  return ext ? `${number}${EXTENSION_PREFIX}${ext}` : number;
}

export function formatPhoneNumber(storedNumber: string): string {
  return (
    parsePhoneNumberFromString(storedNumber)?.formatInternational() ??
    storedNumber
  );
}

/** Omits the extension, because diallers differ in how they read one. */
export function buildPhoneUrl(storedNumber: string): string {
  return `tel:${storedNumber.split(EXTENSION_PREFIX)[0]}`;
}
