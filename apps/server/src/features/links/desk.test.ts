import { DAY_MS, readSlipLink } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';
import { pdfPages, pdfQrCodes, pdfText } from '../../../test/documents';

const link = (user, slip) => user.linkStudent({ ...slip, relation: 'father', consent: true });

test('the QR code of each of three slips holds only its own student, and links that student', async () => {
  const { school, admin, student } = await familySchool();
  const students = [student, await school.addStudent({ studentNo: '24/018 B&C' }), await school.addStudent()];
  await school.addStudent({ status: 'graduated' });
  await school.addStudent({ class: 'IX-A' });

  const pdf = await admin.printLinkSlips({ class: 'VIII-A' });
  const links = await pdfQrCodes(pdf);
  const text = await pdfText(pdf);
  const father = await school.addUser();
  expect(links).toHaveLength(3);
  for (const [index, { id, studentNo, name }] of students.entries()) {
    const { code } = await admin.getStudentLinks({ studentId: id });
    expect(links[index]).toBe(
      `pesantren://link?studentNo=${encodeURIComponent(studentNo)}&code=${code.text}`,
    );
    expect(text).toContain(
      `${name} NIS ${studentNo} · Kelas VIII-A Kode penghubung ${code.text} Berlaku sampai 19 Februari 2027, 10.00 WIB`,
    );
    expect((await link(father, readSlipLink(links[index]))).studentId).toBe(id);
  }
  expect(await pdfQrCodes(await admin.printLinkSlips({ class: 'VIII-A' }))).toEqual(links);
});

test('the desk finds the students without a guardian, and prints each class on its own pages', async () => {
  const { school, admin } = await familySchool();
  const alone = await school.addStudent({ name: 'Zaid' });
  for (let count = 0; count < 9; count++) await school.addStudent({ class: 'IX-A' });

  expect((await admin.listLinkProgress()).items).toEqual([
    { class: 'VIII-A', students: 2, linked: 1 },
    { class: 'IX-A', students: 9, linked: 0 },
  ]);
  expect((await admin.listLinkDeskStudents({ class: 'VIII-A', withoutGuardian: true })).items).toMatchObject([
    { id: alone.id, guardians: 0 },
  ]);
  const pages = await pdfPages(await admin.printLinkSlips({ withoutGuardian: true }));
  expect(pages.map((page) => page.match(/Kode penghubung/g).length)).toEqual([1, 8, 1]);
  expect((await refusal(admin.printLinkSlips({ class: 'X' }))).code).toBe('no_students');
});

test('reissuing kills the old code, and an expired code is not shown', async () => {
  const {
    school,
    admin,
    studentId,
    student: { studentNo },
    guardian,
  } = await familySchool();
  const old = await admin.reissueLinkCode({ studentId });
  const fresh = await admin.reissueLinkCode({ studentId });
  const father = await school.addUser();
  expect((await refusal(link(father, { studentNo, code: old.code }))).code).toBe('wrong_link_code');
  await link(father, { studentNo, code: fresh.code });

  school.clock.advance(30 * DAY_MS);
  expect(await admin.getStudentLinks({ studentId })).toMatchObject({
    code: null,
    guardians: [{ phone: guardian.phone, relation: 'mother' }, { userId: father.id }],
  });
});
