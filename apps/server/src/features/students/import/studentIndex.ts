import type { Student } from '@pesantren/contract';
import { studentColumns } from '../../../access/students';
import type { Db } from '../../../platform/db/tables';
import { plainWords } from './headings';
import { namesAgree } from './names';
import { RowReader } from './rowReader';

export type StoredStudent = Student & { nisn: string | null };

/** What is left of a number once a spreadsheet has dropped its zeros or grouped its thousands. */
export const bareDigits = (studentNo: string) => plainWords(studentNo).replace(/^0+/, '');

function groupBy<S>(students: readonly S[], keyOf: (student: S) => string | null) {
  const groups = new Map<string, S[]>();
  for (const student of students) {
    const key = keyOf(student);
    if (key !== null) groups.set(key, [...(groups.get(key) ?? []), student]);
  }
  return (key: string) => groups.get(key) ?? [];
}

export const selectStoredStudents = (db: Db) => db.selectFrom('students').select([...studentColumns, 'nisn']);

/** Finds the stored student that a row means. */
export function indexStudents<S extends StoredStudent>(students: readonly S[]) {
  const withDigits = groupBy(students, ({ studentNo }) => bareDigits(studentNo));
  const withNisn = groupBy(students, ({ nisn }) => nisn);

  /** Excel saves `0024017` as `24017`. The name decides whether that is the same student. */
  function byNumber(row: RowReader, value: string): S | undefined {
    const alike = withDigits(bareDigits(value));
    const name = row.raw(row.table.byKind.name);
    const match =
      alike.find(({ studentNo }) => studentNo === row.raw(row.key)) ??
      alike.find(({ studentNo }) => studentNo === value) ??
      alike.find((student) => namesAgree(name, student.name));
    const longer = alike.find(({ studentNo }) => studentNo.endsWith(value));
    return match ?? (longer && row.fault('zeros_lost', { value, other: longer.studentNo }));
  }

  function find(row: RowReader, value: string): S | undefined {
    const [holder, rival] = row.key.kind === 'nisn' ? withNisn(value) : [];
    if (holder && rival)
      return row.fault('nisn_taken', { value, other: `${holder.studentNo}, ${rival.studentNo}` });
    return holder ?? byNumber(row, value);
  }

  return { find, withNisn };
}

export type StudentIndex<S extends StoredStudent = StoredStudent> = ReturnType<typeof indexStudents<S>>;
