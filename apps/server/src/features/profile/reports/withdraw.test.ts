import { join } from 'node:path';
import { expect, test } from 'vitest';
import { familySchool, refusal, testSchool } from '../../../../test';
import { pdfText } from '../../../../test/documents';
import { eventsFor } from '../../../../test/sockets';
import { emptyStorage } from '../../../../test/storage';
import { restoreBackup } from '../../../platform/backup/archive';
import { loadSecrets } from '../../../platform/secrets';

const term = '2026/2027-1';
const pdf = (text) => ({ file: Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF`) });

test('a withdrawn report leaves the family’s list, timeline, inbox and files, and is audited', async () => {
  const { school, admin, teacher, guardian, studentId } = await familySchool();
  const card = { studentId, term };
  await admin.uploadReport(card, pdf('first'));
  const { id } = await admin.uploadReport(card, pdf('another child’s'));
  const events = await eventsFor(school, guardian);
  expect((await refusal(teacher.withdrawReport(card))).code).toBe('forbidden');

  expect(await admin.withdrawReport(card)).toEqual({ withdrawn: 1 });
  expect((await guardian.getProfile({ studentId })).reports.items).toEqual([]);
  expect((await guardian.listTimeline({ studentId })).items).toEqual([]);
  expect((await guardian.listNotices()).items).toEqual([]);
  expect((await refusal(guardian.getReportFile({ id }))).code).toBe('not_found');
  expect(await events('data:changed')).toEqual([{ topic: 'notices' }]);
  expect(await admin.withdrawReport(card)).toEqual({ withdrawn: 0 });
  expect(
    await school.db.selectFrom('audit').selectAll().where('action', '=', 'reports.withdrawn').execute(),
  ).toMatchObject([{ actorId: admin.id, studentId, recordId: id }]);
});

test('the next card takes the next number, and a late repeat of the withdrawal leaves it', async () => {
  const { admin, guardian, studentId } = await familySchool();
  const card = { studentId, term };
  const keyed = { headers: { 'idempotency-key': 'withdrawal' } };
  await admin.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score: 80 }] });
  await admin.publishReportCard(card);
  await admin.withdrawReport(card, keyed);

  const { id, ...again } = await admin.publishReportCard(card);
  expect(again).toEqual({ revision: 2, isNew: true });
  await admin.withdrawReport(card, keyed);
  expect(await pdfText(await guardian.getReportFile({ id }))).toMatch(/REVISI 2/);
});

test('the notices of reports that release 0.1.0 published go with them', async () => {
  const storage = await emptyStorage();
  await restoreBackup(storage, join(import.meta.dirname, '../../../../test/releases/0.1.0.backup'));
  const secrets = loadSecrets(storage.dataDir);
  const school = await testSchool({ location: storage.location, secrets, isStored: true });
  const notices = school.db.selectFrom('notices').select('id').where('kind', '=', 'report_published');
  expect(await notices.execute()).not.toEqual([]);

  const admin = await school.addUser({ roles: ['admin'] });
  for (const stored of await school.db.selectFrom('reports').select('term').distinct().execute())
    await admin.withdrawReports(stored);
  expect(await notices.execute()).toEqual([]);
});

test("withdrawing a class's cards takes those of the term's class, after the classes have moved up", async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const younger = await school.addStudent({ class: 'VII-A' });
  for (const id of [studentId, younger.id]) await admin.uploadReport({ studentId: id, term }, pdf(id));
  school.clock.set('2027-07-12T03:00:00Z');
  await admin.moveClass({ from: 'VIII-A', to: 'IX-A' });
  await admin.moveClass({ from: 'VII-A', to: 'VIII-A' });

  expect(await admin.withdrawReports({ term, class: 'VIII-A' })).toEqual({ withdrawn: 1 });
  expect((await guardian.listReports({ studentId })).items).toEqual([]);
  expect((await admin.listReports({ studentId: younger.id })).items).toHaveLength(1);
});
