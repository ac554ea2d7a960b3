import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { date, label, remark } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  boolean,
  type Infer,
  integer,
  list,
  object,
  type ObjectOf,
  oneOf,
  optional,
  orBlank,
  partial,
} from '../../core/schema';
import { studentNo } from './directory';
import { rowRemark } from './importRemarks';

export const importErrors = {
  too_many_rows: [413, `An import takes at most ${limits.importRows} rows.`],
  too_many_grades: [413, `An import takes at most ${limits.importGrades} grades.`],
  unpacks_too_large: [
    413,
    `The spreadsheet unpacks to more than ${limits.importUnpackedBytes / 2 ** 20} MB.`,
  ],
  sheet_too_heavy: [413, 'The spreadsheet takes too much time or memory to read. Save the sheet as CSV.'],
  unreadable_file: [422, 'The file is damaged, or is not a .xlsx, .xls, .csv or .txt file.'],
  old_spreadsheet: [422, 'The file has a password, or is a damaged .xls. Save it as .xlsx without one.'],
  unclosed_quote: [422, 'A quotation mark is not closed.'],
  missing_column: [422, 'A required column is missing.'],
  ambiguous_column: [422, 'Two columns mean the same thing.'],
  no_rows: [422, 'The file has no rows of data.'],
  bad_rows: [422, 'Some rows are wrong. Nothing was stored.'],
} as const satisfies ErrorTable;

/** A contact's columns in a roster. */
export const contactFields = {
  father: { name: 'fatherName', phone: 'fatherPhone' },
  mother: { name: 'motherName', phone: 'motherPhone' },
  guardian: { name: 'guardianName', phone: 'guardianPhone' },
} as const;

/** In the order of an export's columns. */
export const rosterFields = [
  'studentNo',
  'nisn',
  'name',
  'class',
  'dorm',
  'halaqah',
  'status',
  'diniyah',
  'room',
  'gender',
  'birthDate',
  'firstDay',
  'fatherName',
  'fatherPhone',
  'motherName',
  'motherPhone',
  'guardianName',
  'guardianPhone',
] as const;
export type RosterField = (typeof rosterFields)[number];

/** What a user can say that a roster's column holds. `bothNumbers` is NIS and NISN in one cell. */
export const rosterMeanings = [...rosterFields, 'bothNumbers', 'ignore'] as const;

/** Each list in an import's answer is cut to this length. The counts are whole. */
export const IMPORT_PREVIEW_ROWS = 200;

export const importSummaryFields = {
  added: integer(),
  changed: integer(),
  unchanged: integer(),
  /** Rows with a fault. While there is one, nothing is stored. */
  wrong: integer(),
  /** The file has no student numbers, so students were matched and numbered by NISN. */
  usedNisn: boolean,
  ignoredColumns: list(label),
  faults: list(rowRemark),
  warnings: list(rowRemark),
};
export type ImportSummary = ObjectOf<typeof importSummaryFields>;

const fileColumn = object({
  /** What an answer calls it. */
  key: remark,
  sheet: optional(label),
  number: integer(1),
  heading: remark,
  samples: list(remark),
  /** What it was read as. A refusal has it only where a heading says so. */
  meaning: optional(label),
});
export type FileColumn = Infer<typeof fileColumn>;

/** In a preview, and in the refusals `missing_column` and `ambiguous_column`. */
export const fileColumnFields = { columns: list(fileColumn), sheets: list(label) };
export type FileColumns = ObjectOf<typeof fileColumnFields>;

export const importAnswerFields = {
  /** A line for each column: its heading or `#` and its number, then `=` and its meaning. */
  columns: optional(remark),
  /** A line for each sheet to leave out. */
  skip: optional(remark),
};
export type ImportAnswers = ObjectOf<typeof importAnswerFields>;

const rosterCells = Object.fromEntries(rosterFields.map((field) => [field, orBlank(label)])) as Record<
  RosterField,
  typeof label
>;

const rosterImport = object({
  ...importSummaryFields,
  ...fileColumnFields,
  /** The file has no Asrama, and its Kamar holds the names of the school's dorms. */
  usedRoomAsDorm: boolean,
  newRows: list(
    object({ ...partial(rosterCells), studentNo, name: label, class: orBlank(label), dorm: orBlank(label) }),
  ),
  changedRows: list(
    object({
      studentNo,
      name: label,
      changes: list(object({ field: oneOf(rosterFields), from: orBlank(label), to: label })),
    }),
  ),
});
export type RosterImport = Infer<typeof rosterImport>;

export const importEndpoints = {
  importStudents: endpoint({
    summary:
      'Add and update students from a .xlsx, .xls, .csv or .txt file, all or nothing; arrivals and moves take effect on `from`, by default today; `dryRun` only previews',
    method: 'POST',
    path: '/imports/students',
    access: adminsOnly,
    upload: { maxBytes: limits.importBytes },
    changes: ['roster', 'groups'],
    input: object({ dryRun: optional(boolean), from: optional(date), ...importAnswerFields }),
    output: rosterImport,
  }),
  exportStudents: endpoint({
    summary: 'The roster as a spreadsheet, in the layout that the import reads',
    method: 'GET',
    path: '/exports/students',
    access: adminsOnly,
    reads: [],
    input: object({ class: optional(label) }),
    output: 'file',
    heavy: true,
  }),
};
