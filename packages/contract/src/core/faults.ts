/** Why a field was refused. The app translates the code; the text is for API and command-line users. */
const faultTexts = {
  required: 'is required',
  invalid: 'has the wrong type or form',
  unknown_field: 'is not a known field',
  not_a_choice: 'is not one of the allowed values',
  not_a_number: 'must be a number',
  not_whole: 'must be a whole number',
  too_long: 'is longer than {limit} characters',
  too_small: 'must be at least {limit}',
  too_large: 'must be at most {limit}',
  not_above: 'must be more than {limit}',
  too_few: 'needs at least {limit} entries',
  too_many: 'takes at most {limit} entries',
  too_precise: 'takes at most {limit} decimals',
  repeated: 'repeats an earlier value',
  digits: 'must be {limit} digits',
  bad_phone: 'is not a phone number',
  bad_date: 'must be a date such as 2027-01-31',
  bad_month: 'must be a month such as 2027-01',
  bad_time: 'must be a time such as 04:45',
  bad_instant: 'must be a time with its zone, such as 2027-01-31T04:45:00+07:00',
  bad_term: 'must be a term such as 2026/2027-1',
  bad_link_code: 'must be the eight characters on the slip',
  in_future: 'lies in the future',
  unlikely_age: 'must give an age of 2 to 70 years',
  in_past: 'lies in the past',
  before_start: 'comes before the start',
  before_last_entry: 'comes before the last visit or follow-up',
  after_next_entry: 'comes after a follow-up or the recovery',
  too_many_days: 'is more than {limit} days ahead',
  period_too_long: 'makes the period longer than {limit} days',
  past_surah_end: 'is past the end of the surah, which has {limit} verses',
  not_whole_juz: 'must be where a juz starts or ends, since an exam covers whole juz',
  consent_needed: 'must be given',
  mismatch: 'does not match',
} as const;

export type FaultCode = keyof typeof faultTexts;

export interface FieldFault {
  code: FaultCode;
  limit?: number | string;
}

/** By field path, such as `marks.0.date`. */
export type FieldFaults = Record<string, FieldFault>;

export const describeFaults = (faults: FieldFaults): string =>
  Object.entries(faults)
    .map(
      ([field, { code, limit }]) =>
        `${field || 'The input'} ${faultTexts[code].replace('{limit}', String(limit))}.`,
    )
    .join(' ');
