import { type Contact, type RosterField, rosterFields, type RosterImport } from '@pesantren/contract';
import { type NewStudent } from '../history/arrivals';
import { type GroupDirectory } from '../history/groups';
import { isNisn } from '../numbers';
import { newStudent } from '../queries';
import { checkSameChild } from './identity';
import { Remarks } from './remarks';
import { roomNamer } from './roomNames';
import { roomsAreDorms, rosterColumnsOf } from './rosterColumns';
import { contactsIn, type RosterValues, valueReader } from './rosterValues';
import { type ImportDays, type Move, planMove, standingIn } from './rowPlacement';
import { RowReader } from './rowReader';
import type { RosterStudent } from './storedRoster';
import { indexStudents, type StudentIndex } from './studentIndex';
import {
  askingForColumns,
  type Column,
  describeFile,
  type ImportFile,
  type Table,
  usableSheets,
} from './table';

interface Update {
  student: RosterStudent;
  /** The fields that have no history, as they will be. */
  details: RosterValues;
  move: Move;
  changes: { field: RosterField; from: string; to: string }[];
}

export interface RosterPlan {
  additions: { student: NewStudent; contacts: Contact[] }[];
  updates: Update[];
  preview: RosterImport;
}

function matchStudent(row: RowReader, values: RosterValues, index: StudentIndex<RosterStudent>) {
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

/** One that an earlier release stored still finds its student, in a row that has no other number. */
function withoutBadNisn(
  row: RowReader,
  values: RosterValues,
  index: StudentIndex<RosterStudent>,
): RosterValues {
  const { nisn, ...rest } = values;
  if (!nisn || isNisn(nisn) || row.isWrong || (!rest.studentNo && index.withNisn(nisn).length)) return values;
  row[rest.studentNo ? 'warn' : 'fault']('bad_nisn', { value: nisn });
  return rest;
}

/** A new student's number, where it is not the one that the row's own column shows. */
function remarkOnNumber(row: RowReader, studentNo: string): void {
  const typed = row.raw(row.key);
  if (row.key !== row.table.key) row.warn('numbered_by_nisn', { value: studentNo });
  else if (row.key.kind === 'studentNo' && typed !== studentNo && typed.replace(/\D/g, '') === studentNo)
    row.warn('separator_dropped', { value: typed, other: studentNo });
}

function planAddition(values: RosterValues & { studentNo: string; name: string }) {
  const { studentNo, name, nisn = null, gender = '', birthDate = '', firstDay } = values;
  return {
    student: newStudent({ studentNo, name, nisn, gender, birthDate, firstDay, ...standingIn(values) }),
    contacts: contactsIn(values),
    shown: { class: '', dorm: '', ...values },
  };
}

function planUpdate(row: RowReader, student: RosterStudent, values: RosterValues, days: ImportDays) {
  const { before, move, keepsFirstDay } = planMove(row, student, values, days);
  const { class: _class, diniyah, halaqah, dorm, room, status, firstDay, ...details } = values;
  const [old, wanted]: [Partial<Record<RosterField, string | null>>, RosterValues] = [
    { ...student, ...before },
    { ...details, ...move },
  ];
  const changes = rosterFields.flatMap((field) => {
    const [from, to] = [old[field] ?? '', wanted[field]];
    return to && to !== from ? { field, from, to } : [];
  });
  return { student, details, move, changes, row, keepsFirstDay };
}

/** What importing the file would do to these students. */
export function planRoster(
  file: ImportFile,
  stored: readonly RosterStudent[],
  directory: GroupDirectory,
  days: ImportDays,
): RosterPlan {
  const remarks = new Remarks(file.warnings);
  const tables = askingForColumns(file, () =>
    usableSheets(file.tables, ({ byKind }) => (byKind.name ? undefined : 'name'), remarks),
  );
  const meanings = new Map<Column | undefined, string>();
  const index = indexStudents(stored);
  const claims = new Map<string, RowReader>();
  const nameRoom = roomNamer(tables, stored);
  const additions: ReturnType<typeof planAddition>[] = [];
  const matches: ReturnType<typeof planUpdate>[] = [];
  const usedRoomAsDorm = roomsAreDorms(tables, directory);
  const columnsOf = (table: Table) => ({
    ...rosterColumnsOf(table),
    ...(usedRoomAsDorm && { dorm: table.byKind.room, room: undefined }),
  });

  for (const table of tables) {
    const columns = columnsOf(table);
    for (const [field, column] of Object.entries({ ...columns, bothNumbers: table.byKind.bothNumbers }))
      meanings.set(column, field);
    const readValues = valueReader(table, columns, days.today);
    // A row that only continues the details of the one above is no student.
    const studentColumns = Object.values(columns).filter((column) => column?.kind);
    for (const source of table.rows) {
      const row = new RowReader(table, source, remarks);
      if (!studentColumns.some((column) => row.raw(column))) continue;

      const values = withoutBadNisn(row, directory.respell(nameRoom(row, readValues(row))), index);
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
      const firstDay = values.firstDay ?? days.from;
      if (!student && values.status === 'incoming' && !firstDay) row.fault('no_first_day');
      if (row.isWrong) continue;
      if (!student) remarkOnNumber(row, studentNo);
      if (!student) additions.push(planAddition({ ...values, studentNo, name: values.name, firstDay }));
      else if (student.studentNo === values.nisn && !student.studentNo.endsWith(studentNo))
        matches.push(planUpdate(row, student, values, days));
      else matches.push(planUpdate(row, student, { ...values, studentNo: student.studentNo }, days));
    }
  }
  const kept = matches.filter(({ keepsFirstDay }) => keepsFirstDay);
  kept[0]?.row.warn('first_day_kept', { other: String(kept.length) });

  const updates = matches.filter(({ changes }) => changes.length);
  return {
    additions,
    updates,
    preview: {
      added: additions.length,
      changed: updates.length,
      unchanged: matches.length - updates.length,
      ...remarks.summarise(tables, ({ columns }) => columns.filter((column) => meanings.has(column))),
      ...describeFile(file, (column) => meanings.get(column) ?? 'ignore'),
      usedRoomAsDorm,
      newRows: additions.map(({ shown }) => shown),
      changedRows: updates.map(({ student: { studentNo, name }, changes }) => ({ studentNo, name, changes })),
    },
  };
}
