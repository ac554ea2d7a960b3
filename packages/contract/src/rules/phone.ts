import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The E.164 form of a typed number. One without a plus sign is read as Indonesian. */
export function normalisePhone(typed: string): string | undefined {
  const parsed = parsePhoneNumberFromString(typed, { defaultCountry: 'ID', extract: false });
  return parsed?.isValid() ? parsed.number : undefined;
}

export const isIndonesianPhone = (phone: string): boolean => phone.startsWith('+62');
