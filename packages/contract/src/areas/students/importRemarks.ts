import { label, remark } from '../../core/fields';
import { type Infer, integer, object, oneOf, optional } from '../../core/schema';

/** What an import says about a row. The app translates the code; the text is for API and command-line users. */
const remarkTexts = {
  no_student_no: 'there is no student number',
  no_name: 'there is no name',
  no_subject: 'the score {value} has no subject',
  unmatched_subject:
    '"{value}" is none of the school\'s subjects; answer with "{value}=SUBJECT", "{value}=new" or "{value}=ignore" (--subject on the command line, subjects in the API)',
  unnamed_subject:
    'some scores have no subject; answer with "{value}=SUBJECT" or "{value}=ignore" (--subject on the command line, subjects in the API)',
  unclear_numbers: '{column} "{value}" is not a student number and a NISN of ten digits',
  repeated: '{column} {value} repeats row {other}',
  scientific_notation:
    'the spreadsheet turned {column} into scientific notation ({value}); format the column as text and type the number again',
  zeros_lost:
    '{value} looks like the stored number {other} without its leading zeros; format the column as text',
  nisn_taken: 'the NISN {value} belongs to student {other}',
  other_child:
    'the number in the row of "{value}" belongs to another child, {other}; give a new student a number of their own, or rename the stored one in the app first',
  other_nisn:
    'the number in the row with the NISN {value} belongs to {other}; give a namesake a number of their own, or correct the stored NISN in the app first',
  too_long: '{column} is longer than {other} characters',
  garbled: '{column} holds a spreadsheet error or unreadable letters ({value})',
  bad_status: 'the status "{value}" is not one of Aktif, Cuti, Lulus or Keluar',
  no_first_day:
    'a student who has yet to arrive needs a first day; fill in Tanggal Masuk, or give the import a day',
  // For a birth date these two only warn.
  bad_date: '{column} "{value}" is no possible date and was not read; write it like 5 Mei 2012 or 2012-05-05',
  ambiguous_date:
    '{column} "{value}" was not read, since its day and month may be swapped; write the month as a word, like 5 Mei 2012',
  unknown_student: 'there is no student {value} that you can give grades to',
  bad_score: '{column} "{value}" is not a number from 0 to 100',
  too_precise: '{column} {value} has more than two decimals; round it in the spreadsheet',
  other_term: 'the row is for the term {value}, not {other}',
  not_your_subject: 'You do not teach {column} to this student.',
  not_author: 'the grade for {column} was entered by another teacher',
  no_phone: 'there is no phone number',
  phone_held: 'the number in the row of "{value}" belongs to {other}; check the number, or use that name',
  no_role: '"{value}" has no role and no group',
  bad_role: 'the role "{value}" is not one of {other}',
  unknown_group: 'no group with students is named "{value}" ({column})',
  ambiguous_group: 'several groups are named "{value}"; write one of: {other}',
  unknown_subject: 'the school has no subject "{value}"; add it in the settings first',
  too_many_staff: 'an import takes at most {other} people',
  // The rest are warnings, which stop nothing.
  staff_namesake: '"{value}" is on the staff with the number {other}; this row makes a second account',
  subjects_unused: 'the subjects "{value}" were left out, since the row has no class or halaqah',
  name_differs: 'the file says "{value}", but that number belongs to {other}',
  bad_gender: '{column} "{value}" was not read; write L or P',
  bad_phone:
    '{column} "{value}" is no phone number and was not read; format the column as text, and start a foreign number with +',
  bad_nisn: 'the NISN "{value}" does not have ten digits, and was not read',
  returns: '{value} had left, and returns as a student',
  stays_left:
    '{value} has left, and this row does not bring them back; for a return, fill in Tanggal Masuk with its day, or change the status in the app',
  first_day_kept:
    'the first day of students who are already here was not changed (rows: {other}); correct it in the app',
  room_in_two_dorms: 'the room {value} is in more than one dorm, so this one is named {other}',
  numbered_by_nisn: 'there is no student number, so the student is numbered by the NISN {value}',
  separator_dropped:
    "{value} was read as {other}; if the separator is part of the number, correct it on the student's page",
  example_skipped: "skipped as the template's example or hint ({value})",
  row_skipped: 'skipped as a total, note or signature ({value})',
  sheet_skipped: 'the sheet was skipped, since it is an example or lacks the columns that the import needs',
} as const;

export type RowRemarkCode = keyof typeof remarkTexts;

export const rowRemark = object({
  /** Only in a workbook with several sheets. */
  sheet: optional(label),
  /** As the spreadsheet numbers it. */
  row: integer(1),
  code: oneOf(Object.keys(remarkTexts) as RowRemarkCode[]),
  column: optional(remark),
  value: optional(remark),
  other: optional(remark),
});
export type RowRemark = Infer<typeof rowRemark>;

export function describeRemark({ sheet, row, code, ...details }: RowRemark): string {
  const text = remarkTexts[code].replace(
    /\{(\w+)\}/g,
    (_match, key: keyof typeof details) => details[key] ?? '',
  );
  return `Row ${row}${sheet ? ` of "${sheet}"` : ''}: ${text}.`;
}
