import {
  birthDateFault,
  type Contact,
  contactFields,
  genders,
  limits,
  normalisePhone,
  relations,
  type RosterField,
  shiftDate,
  type StudentStatus,
} from '@pesantren/contract';
import { dateReader } from './dates';
import { plainWords, withPlainDashes } from './headings';
import { cellsOf, type RosterColumns } from './rosterColumns';
import type { RowReader } from './rowReader';
import type { Column, Table } from './table';

type Gender = (typeof genders)[number];
type Words = [exported: string, ...others: string[]];

/** A student as one row. A blank cell, like a missing column, says nothing. */
export type RosterValues = Partial<
  Record<Exclude<RosterField, 'status' | 'gender'>, string> & { status: StudentStatus; gender: Gender | '' }
>;

export const statusWords: Record<StudentStatus, Words> = {
  incoming: ['Calon', 'calon santri', 'belum masuk', 'incoming'],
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

export const genderWords: Record<Gender, Words> = {
  male: ['L', 'lk', 'laki', 'laki-laki', 'laki2', 'lelaki', 'pria', 'putra', 'pa', 'banin', 'm', 'male'],
  female: ['P', 'pr', 'perempuan', 'wanita', 'putri', 'pi', 'banat', 'f', 'female'],
};

const meaningsOf = <Meaning extends string>(words: Record<Meaning, Words>) =>
  new Map(
    Object.entries<Words>(words).flatMap(([meaning, all]) =>
      all.map((word) => [plainWords(word), meaning as Meaning] as const),
    ),
  );
const [statusOfWord, genderOfWord] = [meaningsOf(statusWords), meaningsOf(genderWords)];

const FURTHEST_ARRIVAL_DAYS = 5 * 366;

export const contactValues = (contacts: readonly Contact[]): RosterValues =>
  Object.fromEntries(
    contacts.flatMap(({ relation, name, phone }) => [
      [contactFields[relation].name, name],
      [contactFields[relation].phone, phone],
    ]),
  );

export const contactsIn = (values: RosterValues): Contact[] =>
  relations.map((relation) => ({
    relation,
    name: values[contactFields[relation].name] ?? '',
    phone: values[contactFields[relation].phone] ?? '',
  }));

/** Of two numbers in one cell, the first counts. */
export function phoneIn(cell: string): string | undefined {
  const [typed = ''] = cell
    .replace(/^\d{1,3}(,\d{3})+$/, (grouped) => grouped.replaceAll(',', ''))
    .replace(/^(\d+)[.,]0$/, '$1')
    .split(/[/;,&]| (?:dan|atau) | \(\p{L}/u);
  // Without its zero or plus, only a mobile number is surely Indonesian: 60123456789 is Malaysia's.
  return /^\(?([+08]|62)/.test(typed) ? normalisePhone(typed) : undefined;
}

/** A personal detail that can't be read is named and left out, and does not hold up the roster. */
function readDetail<Value>(
  row: RowReader,
  column: Column | undefined,
  code: 'bad_gender' | 'bad_phone',
  read: (cell: string) => Value | undefined,
): Value | undefined {
  const value = row.raw(column);
  if (/^0*$/.test(value)) return undefined;
  const result = value.length <= limits.nameLength ? read(value) : undefined;
  if (!result) row.warn(code, { column: column?.heading, value });
  return result;
}

export function valueReader(table: Table, columns: RosterColumns, today: string) {
  const datesIn = (column: Column | undefined, latest: string, severity: 'warn' | 'fault') => {
    const isBirth = column === columns.birthDate;
    const other = isBirth ? columns.firstDay : columns.birthDate;
    const read = dateReader(cellsOf(table, column), latest, cellsOf(table, other));
    return (row: RowReader) => {
      const value = row.raw(column);
      if (!value) return undefined;
      const reading = read(value);
      if (!reading.problem && !(isBirth && birthDateFault(reading.date, today))) return reading.date;
      return void row[severity](reading.problem ?? 'bad_date', { column: column?.heading, value });
    };
  };
  const readBirthDate = datesIn(columns.birthDate, today, 'warn');
  // Rolls and bills start on it, so leaving it out would be a guess too.
  const readFirstDay = datesIn(columns.firstDay, shiftDate(today, FURTHEST_ARRIVAL_DAYS), 'fault');

  return (row: RowReader): RosterValues => {
    const status = row.raw(columns.status);
    const values = {
      studentNo: row.identifier(columns.studentNo),
      nisn: row.identifier(columns.nisn),
      name: row.text(columns.name),
      // EMIS writes the level before the class: `Kelas 8 - VIII-A`.
      class: withPlainDashes(row.text(columns.class)).replace(
        /^kelas \d+ - (?=([IVX]+|\d+)\W*\p{L}|[IVX]+\W*\d)/iu,
        '',
      ),
      diniyah: row.text(columns.diniyah),
      halaqah: row.text(columns.halaqah),
      dorm: row.text(columns.dorm),
      room: row.text(columns.room),
      status: status && (statusOfWord.get(plainWords(status)) ?? row.fault('bad_status', { value: status })),
      gender: readDetail(row, columns.gender, 'bad_gender', (cell) => genderOfWord.get(plainWords(cell))),
      birthDate: readBirthDate(row),
      firstDay: readFirstDay(row),
      ...contactValues(
        relations.map((relation) => ({
          relation,
          name: row.text(columns[contactFields[relation].name]),
          phone: readDetail(row, columns[contactFields[relation].phone], 'bad_phone', phoneIn) ?? '',
        })),
      ),
    };
    if (!values.studentNo && !values.nisn) row.fault('no_student_no');
    if (!values.name) row.fault('no_name');
    return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
  };
}
