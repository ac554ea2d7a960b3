import { validators } from '../core/validators';

/** The E.164 form of a typed number. One without a plus sign is read as Indonesian. */
export function normalisePhone(typed: string): string | undefined {
  // Contact cards and chat apps wrap a copied number in invisible direction marks.
  const visible = typed.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();
  const parsed = validators().parsePhoneNumberFromString(visible, { defaultCountry: 'ID', extract: false });
  return parsed?.isValid() ? parsed.number : undefined;
}

export const isIndonesianPhone = (phone: string): boolean => phone.startsWith('+62');
