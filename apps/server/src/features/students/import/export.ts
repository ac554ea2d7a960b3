import { type InputOf, type RosterField, rosterFields } from '@pesantren/contract';
import type { FileReply } from '../../../platform/files';
import type { RequestContext } from '../../../platform/services';
import { fileName, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { byClass } from '../selection';
import { genderWords, statusWords } from './rosterValues';
import { readRoster, type RosterStudent } from './storedRoster';

const headings: Record<RosterField, string> = {
  studentNo: 'NIS',
  nisn: 'NISN',
  name: 'Nama',
  class: 'Kelas',
  dorm: 'Asrama',
  halaqah: 'Halaqah',
  status: 'Status',
  diniyah: 'Kelas Diniyah',
  room: 'Kamar',
  gender: 'Jenis Kelamin',
  birthDate: 'Tanggal Lahir',
  firstDay: 'Tanggal Masuk',
  fatherName: 'Nama Ayah',
  fatherPhone: 'No HP Ayah',
  motherName: 'Nama Ibu',
  motherPhone: 'No HP Ibu',
  guardianName: 'Nama Wali',
  guardianPhone: 'No HP Wali',
};

function cellOf(student: RosterStudent, field: RosterField): string {
  if (field === 'status') return statusWords[student.status][0];
  if (field === 'gender') return student.gender && genderWords[student.gender][0];
  return student[field] ?? '';
}

/** Students who have left are included, with their status. */
export async function rosterSpreadsheet(
  { db, today }: RequestContext,
  only: InputOf<'exportStudents'>,
): Promise<FileReply> {
  const students = (await readRoster(db, only.class)).sort(byClass);
  return writeSpreadsheet(
    fileName('Santri', only.class, today),
    rosterFields.map((field) => headings[field]),
    students.map((student) => rosterFields.map((field) => cellOf(student, field))),
  );
}
