import { expect, test } from 'vitest';
import { refusal } from '../../../test';
import { admissionSchool, child, submitForm } from '../../../test/admission';

test('the application, the student form and the import take the same birth dates', async () => {
  const { admin, parent } = await admissionSchool();
  const { id } = await parent.startApplication({ ...child, birthDate: '2025-01-20' });
  const student = await admin.addStudent({ studentNo: '101', name: 'Umar', birthDate: '1956-01-21' });

  for (const birthDate of ['2027-01-20', '2025-01-21', '1956-01-20', '1900-01-01']) {
    for (const call of [
      () => parent.startApplication({ ...child, birthDate }),
      () => parent.changeApplication({ id, ...child, birthDate }),
      () => admin.addStudent({ studentNo: '102', name: 'Zaid', birthDate }),
      () => admin.updateStudent({ studentId: student.id, birthDate }),
    ])
      expect((await refusal(call())).fields).toEqual({ birthDate: { code: 'unlikely_age' } });
  }
  const file = Buffer.from(
    'NIS,Nama,Tanggal Lahir\n103,Ali,2027-01-20\n104,Isa,1956-01-20\n105,Nuh,2025-01-20',
  );
  expect((await admin.importStudents({}, { file })).warnings).toMatchObject([
    { row: 2, code: 'bad_date' },
    { row: 3, code: 'bad_date' },
  ]);
});

test('an unlikely birth date that is already stored holds up no edit and no enrolment', async () => {
  const { school, admin, parent } = await admissionSchool({ fee: 0, reRegisterFee: 0 });
  const id = await submitForm(parent);
  const birthDate = '1900-01-01';
  await school.db.updateTable('applications').set({ birthDate }).execute();
  await parent.changeApplication({ id, ...child, birthDate, address: 'Jl. Mawar 1' });
  for (const status of ['in_selection', 'accepted']) await admin.decideApplication({ id, status });
  await parent.reRegisterForFree({ id });
  const { studentId } = await admin.enrolApplicant({ id, studentNo: '0027001' });
  await admin.updateStudent({ studentId, birthDate, name: 'Hafiz' });
  expect(await admin.getStudent({ studentId })).toMatchObject({ birthDate, name: 'Hafiz' });
});
