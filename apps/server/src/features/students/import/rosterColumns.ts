import { contactFields, type Relation, relations, type RosterField, rosterFields } from '@pesantren/contract';
import type { GroupDirectory } from '../history/groups';
import { headingKey, isAboutOthers, plainWords, valueIn } from './headings';
import type { Column, Table } from './table';

export type RosterColumns = Partial<Record<RosterField, Column>>;

const NUMBER = '(no|nomor|nomer)?';
const MOBILE = `${NUMBER}(hp|handphone|ponsel|wa|whatsapp|mobile){1,2}`;
const PHONE = `${NUMBER}(hp|handphone|ponsel|wa|whatsapp|mobile|telp|tlp|telepon|telpon|kontak|phone){1,2}(aktif|number)?`;
const DATE = '(tanggal|tgl)';
const PARENTS = '(orangtua|ortu)';

const people: Record<Relation, string> = {
  father: `${PARENTS}?(ayah|bapak)(kandung)?|fathers?`,
  mother: `${PARENTS}?ibu(kandung)?|mothers?`,
  guardian: `(${PARENTS}(wali)?|wali${PARENTS}?)(santri|murid|siswa)?|(guardian|parent)s?`,
};

/** Columns that only a roster has. Rosters often hold several alike, so the first one counts. */
const patterns = Object.entries({
  diniyah: '(kelas|kls|rombel)?(madrasah)?(dinn?iyy?ah|madin)(class)?',
  gender: 'jk|lp|pl|(jenis|jns|j)?kelamin(lp)?|gender|sex',
  birthDate: `(tempat(lahir)?(dan)?)?${DATE}(lahir|lhr)|lahir${DATE}|ttl|birth(date|day)|dateofbirth|dob`,
  firstDay: `${DATE}(masuk|mulai)(pondok|pesantren)?|firstday|(start|entry|enroll?ment)date`,
  ...Object.fromEntries(
    relations.flatMap((relation) => {
      const [who, { name, phone }] = [`(${people[relation]})`, contactFields[relation]];
      return [
        [name, `(data|nama(lengkap)?)?${who}(nama(lengkap)?|name)?`],
        [phone, `${PHONE}${who}|(data)?${who}${PHONE}`],
      ];
    }),
  ),
}).map(([field, pattern]) => [field as RosterField, new RegExp(`^(${pattern})$`)] as const);

/** Dapodik and EMIS give the family one number, and don't say whose. */
const familyPhones = [MOBILE, PHONE].map((pattern) => new RegExp(`^${pattern}$`));

/** The column's headings, with and without the upper ones, as long as they still say whose it is. */
const headingsOf = ({ path }: Column): string[] =>
  path
    .map((_, level) => path.slice(level))
    .filter((lower) => lower.some(isAboutOthers) || !path.some(isAboutOthers))
    .map((lower) => lower.join(' ').slice(0, 200));

export function rosterColumnsOf({ columns, byKind }: Table): RosterColumns {
  const { studentNo, nisn, name, dorm, room, halaqah, status } = byKind;
  const found: RosterColumns = { studentNo, nisn, name, class: byKind.class, dorm, room, halaqah, status };
  for (const field of rosterFields) found[field] ??= columns.find(({ told }) => told === field);
  const others = columns.filter(({ kind, told }) => !kind && !told);
  for (const column of others) {
    // Brackets may say whose it is, as in `No HP (Ayah)`.
    const keys = headingsOf(column).flatMap((heading) => [plainWords(heading), headingKey(heading)]);
    const [field] = keys.flatMap((key) => patterns.find(([, pattern]) => pattern.test(key))?.[0] ?? []);
    if (field) found[field] ??= column;
  }
  if (!relations.some((relation) => found[contactFields[relation].phone]))
    [found.guardianPhone] = familyPhones.flatMap((pattern) =>
      others.filter((column) => headingsOf(column).some((heading) => pattern.test(plainWords(heading)))),
    );
  return found;
}

export const cellsOf = ({ rows }: Table, column: Column | undefined): string[] =>
  column ? rows.map(({ cells }) => valueIn(cells, column.index)) : [];

/** In 0.1.0, Kamar without Asrama filled the dorm. A school whose dorms came that way keeps them. */
export function roomsAreDorms(tables: readonly Table[], directory: GroupDirectory): boolean {
  if (tables.some(({ byKind }) => byKind.dorm)) return false;
  const names = [...new Set(tables.flatMap((table) => cellsOf(table, table.byKind.room)))].filter(Boolean);
  const isInUse = (kind: 'dorm' | 'room') =>
    names.some((name) => directory.named(kind, name).some((group) => directory.isInUse(group)));
  return isInUse('dorm') && !isInUse('room');
}
