import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';

test('a new NISN has ten digits, a number differs by more than its zeros, and what is stored stays editable', async () => {
  const { school, admin, studentId } = await familySchool();
  for (const nisn of ['123', '01234567890', '012345678x'])
    for (const write of [admin.addStudent, (fields) => admin.updateStudent({ studentId, ...fields })])
      expect((await refusal(write({ studentNo: '7', name: 'Zaid', nisn }))).fields).toEqual({
        nisn: { code: 'digits', limit: 10 },
      });

  const { id } = await admin.addStudent({ studentNo: '240170', name: 'Zaid' });
  const alike = { code: 'student_no_taken', cause: 'student_no_alike', other: '0024017' };
  expect(await refusal(admin.addStudent({ studentNo: '24017', name: 'Umar' }))).toMatchObject(alike);
  expect(await refusal(admin.updateStudent({ studentId: id, studentNo: '00024017' }))).toMatchObject(alike);
  await admin.updateStudent({ studentId: id, studentNo: '0240170' });

  const earlier = { studentNo: '24017', nisn: '123' };
  await school.db.updateTable('students').set(earlier).where('id', '=', id).execute();
  await admin.updateStudent({ studentId: id, ...earlier, name: 'Zaid Akbar' });
  expect(await admin.getStudent({ studentId: id })).toMatchObject({ ...earlier, name: 'Zaid Akbar' });
});
