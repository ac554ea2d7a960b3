import { expect, test } from 'vitest';
import { child, january } from '../apps/server/test/admission';
import { openPhone, servedSchool } from './harness';

test('the office withdraws report cards, and removes an account’s drafts', async () => {
  const school = await servedSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const term = '2026/2027-1';
  const students = [await school.addStudent({ name: 'Ahmad Fauzan' }), await school.addStudent()];
  const mother = await school.addUser({ children: students });
  for (const { id } of students)
    await admin.uploadReport({ studentId: id, term }, { file: Buffer.from('%PDF-1.4\n%%EOF') });

  const office = await openPhone(school, { user: admin, path: 'work', language: 'en' });
  await office.tap('Publish reports');
  await office.see('Withdraw all classes’ reports');
  await office.screenshot('reports-published');
  await office.tap('Ahmad Fauzan');
  await office.screenshot('report-actions');
  await office.tap('Withdraw the report', 'Withdraw');
  await office.see('1 report withdrawn', 'Not yet');
  expect((await mother.listNotices()).items).toHaveLength(1);
  await office.tap('Withdraw all classes’ reports');
  await office.screenshot('reports-withdraw');
  await office.tap('Withdraw');
  await expect.poll(async () => (await mother.listNotices()).items).toEqual([]);

  const { id } = await admin.addAdmissionPeriod(january);
  for (const applicantName of ['Salma', 'Hafiz']) await mother.startApplication({ ...child, applicantName });
  await office.open(`admission/periods/${id}`);
  await office.tap('Draft');
  await office.see('Hafiz');
  await office.screenshot('admission-drafts');
  await office.tap('Salma');
  await office.see('Remove this application');
  await office.screenshot('admission-draft');
  await office.tap('Remove all from this account', 'Remove');
  await office.see('2 applications removed');
  expect((await mother.listOwnApplications()).items).toEqual([]);
});
