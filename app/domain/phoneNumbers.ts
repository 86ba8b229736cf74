import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'GB';

/** The E.164 form of `text`, or null when it is not a valid number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return (
    parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
  );
}
