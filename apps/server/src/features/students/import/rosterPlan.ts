import {
  type RosterField,
  rosterFields,
  type RosterImport,
  type StudentStatus,
  studentStatuses,
} from '@pesantren/contract';
import { type NewStudent } from '../history/arrivals';
import { type GroupDirectory } from '../history/groups';
import { newStudent } from '../queries';
import { plainWords } from './headings';
import { checkSameChild } from './identity';
import { Remarks } from './remarks';
import { RowReader } from './rowReader';
import { indexStudents, type StoredStudent, type StudentIndex } from './studentIndex';
import { type ImportFile, missingColumn, type Table } from './table';

/** The first word of each is what an export writes. */
export const statusWords: Record<StudentStatus, [string, ...string[]]> = {
  incoming: ['Calon'],
  active: ['Aktif', 'active', 'mukim', 'non mukim'],
  on_leave: ['Cuti', 'on leave'],
  graduated: ['Lulus', 'alumni', 'tamat', 'graduated'],
  withdrawn: [
    'Keluar',
    'pindah',
    'mutasi keluar',
    'berhenti',
    'boyong',
    'tidak aktif',
    'non aktif',
    'inactive',
    'withdrawn',
  ],
};

const statusOfWord = new Map(
  studentStatuses.flatMap((status) => statusWords[status].map((word) => [plainWords(word), status] as const)),
);

/** What a row says. A blank cell, like a missing column, says nothing. */
type RosterValues = Partial<Pick<NewStudent, RosterField>>;

export interface RosterPlan {
  additions: NewStudent[];
  updates: { student: StoredStudent; values: RosterValues }[];
  preview: RosterImport;
}

function readValues(row: RowReader): RosterValues {
  const { byKind, key } = row.table;
  const status = row.raw(byKind.status);
  const values = {
    studentNo: row.identifier(byKind.studentNo),
    nisn: row.identifier(byKind.nisn),
    name: row.text(byKind.name),
    // EMIS writes the level before the class: `Kelas 8 - VIII-A`.
    class: row.text(byKind.class).replace(/^kelas \d+ - (?=([IVX]+|\d+)\W*\p{L}|[IVX]+\W*\d)/iu, ''),
    dorm: row.text(byKind.dorm),
    halaqah: row.text(byKind.halaqah),
    status: status && (statusOfWord.get(plainWords(status)) ?? row.fault('bad_status', { value: status })),
  };
  if (!(key.kind === 'nisn' ? values.nisn : values.studentNo)) row.fault('no_student_no');
  if (!values.name) row.fault('no_name');
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}

function matchStudent(row: RowReader, values: RosterValues, index: StudentIndex) {
  const { studentNo, nisn } = values;
  const holders = nisn ? index.withNisn(nisn) : [];
  // A student who was numbered by NISN takes the school's own number once a file brings it.
  const student =
    index.find(row, studentNo ?? nisn ?? '') ?? holders.find((holder) => holder.studentNo === nisn);
  if (holders[0] && student?.nisn !== nisn && !row.isWrong)
    row.fault('nisn_taken', { value: nisn ?? '', other: holders[0].studentNo });
  if (student && !row.isWrong) checkSameChild(row, student, values);
  return student;
}

const rosterColumns = ({ byKind }: Table) => rosterFields.map((field) => byKind[field]);

export const changedFields = ({ student, values }: RosterPlan['updates'][number]): RosterField[] =>
  rosterFields.filter((field) => field in values && values[field] !== student[field]);

/** What importing the file would do to these students. */
export function planRoster(
  { tables, warnings }: ImportFile,
  stored: readonly StoredStudent[],
  directory: GroupDirectory,
): RosterPlan {
  const remarks = new Remarks(warnings);
  const index = indexStudents(stored);
  const claims = new Map<string, RowReader>();
  const additions: RosterPlan['additions'] = [];
  const matches: RosterPlan['updates'] = [];

  for (const table of tables) {
    if (!table.byKind.name) throw missingColumn('name', table.sheet);
    for (const source of table.rows) {
      const row = new RowReader(table, source, remarks);
      if (!rosterColumns(table).some((column) => row.raw(column))) continue;

      const values = directory.respell(readValues(row));
      for (const field of ['studentNo', 'nisn'] as const) {
        const value = values[field];
        if (value) row.claim(claims, `${field} ${value}`, { column: table.byKind[field]?.heading, value });
      }
      const studentNo = values.studentNo ?? values.nisn;
      if (row.isWrong || !studentNo || !values.name) continue;

      const student = matchStudent(row, values, index);
      row.claim(claims, `student ${student?.studentNo ?? studentNo}`, {
        column: table.key.heading,
        value: studentNo,
      });
      if (row.isWrong) continue;
      if (!student) additions.push(newStudent({ ...values, studentNo, name: values.name }));
      else if (student.studentNo === values.nisn && !student.studentNo.endsWith(studentNo))
        matches.push({ student, values });
      else matches.push({ student, values: { ...values, studentNo: student.studentNo } });
    }
  }

  const updates = matches.filter((match) => changedFields(match).length);
  return {
    additions,
    updates,
    preview: {
      added: additions.length,
      changed: updates.length,
      unchanged: matches.length - updates.length,
      ...remarks.summarise(tables, rosterColumns),
      newRows: additions.map((added) => ({
        studentNo: added.studentNo,
        name: added.name,
        class: added.class,
        dorm: added.dorm,
      })),
      changedRows: updates.map(({ student, values }) => ({
        studentNo: student.studentNo,
        name: student.name,
        changes: changedFields({ student, values }).map((field) => ({
          field,
          from: student[field] ?? '',
          to: values[field] ?? '',
        })),
      })),
    },
  };
}
