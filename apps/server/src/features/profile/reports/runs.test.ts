import { DAY_MS } from '@pesantren/contract';
import { expect, test, vi } from 'vitest';
import { familySchool, refusal, testSchool } from '../../../../test';
import { pdfText } from '../../../../test/documents';
import { cardThread } from './cardThread';
import { publishWaitingCards, resumePublishing, stopPublishing } from './publisher';

const term = '2026/2027-1';
const none = { waiting: 0, published: 0, unchanged: 0, uploaded: 0, empty: 0, failed: 0, withdrawn: 0 };

async function gradedClass(size) {
  const family = await familySchool();
  const { school, admin } = family;
  const students = [family.student];
  while (students.length < size) students.push(await school.addStudent());
  await admin.saveGrades({
    term,
    subject: 'Fikih',
    scores: students.map(({ id }) => ({ studentId: id, score: 80 })),
  });
  const outcomes = async () => (await admin.listReportRuns({ term })).items[0].outcomes;
  return {
    ...family,
    students,
    outcomes,
    revisions: async () =>
      (await school.db.selectFrom('reports').selectAll().execute()).map(({ revision }) => revision),
    async publish(only) {
      await admin.startReportRun({ term, ...only });
      await publishWaitingCards(school.services);
      return outcomes();
    },
  };
}

test('a run publishes a class, keeps uploads, skips empty cards, and a second run publishes only what changed', async () => {
  const { school, admin, guardian, studentId, students, publish } = await gradedClass(3);
  await school.addStudent();
  await school.addStudent({ class: 'IX-A' });
  await school.addStudent({ status: 'withdrawn' });
  await admin.uploadReport({ studentId: students[2].id, term }, { file: Buffer.from('%PDF-1.4\n%%EOF') });

  expect(await publish({ class: 'VIII-A' })).toEqual({ ...none, published: 2, uploaded: 1, empty: 1 });
  expect((await guardian.listNotices()).items).toMatchObject([{ kind: 'report_published' }]);

  school.clock.advance(DAY_MS);
  await admin.saveHomeroomNote({ studentId, term, note: 'Rajin' });
  expect(await publish()).toEqual({ ...none, published: 1, unchanged: 1, uploaded: 1, empty: 2 });
  expect((await guardian.listReports({ studentId })).items).toMatchObject([{ term, revision: 2 }]);
  expect((await refusal(admin.startReportRun({ term, class: 'X' }))).code).toBe('no_students');
});

test('a run that a restart cut short is finished by two servers, each card once', async () => {
  const { school, admin, outcomes, revisions } = await gradedClass(22);
  expect(await admin.startReportRun({ term })).toMatchObject({ total: 22, outcomes: { waiting: 22 } });
  await stopPublishing(school.services);
  expect((await outcomes()).waiting).toBeGreaterThan(0);

  const servers = [{ ...school.services }, { ...school.services }];
  for (const server of servers) await resumePublishing(server);
  await expect.poll(outcomes, { timeout: 50_000 }).toEqual({ ...none, published: 22 });
  await Promise.all(servers.map(stopPublishing));
  expect(await revisions()).toEqual(Array(22).fill(1));
});

test('tapping Publish twice publishes once', async () => {
  const { publish, revisions } = await gradedClass(3);
  await Promise.all([publish(), publish()]);
  expect(await revisions()).toEqual([1, 1, 1]);
});

test('a card that cannot be drawn is counted as failed, and the run goes on', async () => {
  const { school, publish } = await gradedClass(3);
  const logged = vi.spyOn(school.services.log, 'error').mockReturnValue();
  const { draw } = cardThread;
  vi.spyOn(cardThread, 'draw').mockImplementationOnce((order) => draw({ ...order, today: 'no date' }));
  expect(await publish()).toEqual({ ...none, published: 2, failed: 1 });
  expect(logged).toHaveBeenCalledOnce();
  expect(await publish()).toEqual({ ...none, published: 1, unchanged: 2 });
});

test("the demo's named students have published cards", async () => {
  const { demo, signIn } = await testSchool({ demo: { students: 4, years: 1 } });
  const admin = await signIn(demo.users.admin);
  for (const { id, studentNo } of [demo.firstChild, demo.secondChild, demo.unlinkedChild]) {
    const [latest] = (await admin.listReports({ studentId: id })).items;
    expect(await pdfText(await admin.getReportFile({ id: latest.id }))).toContain(
      `NIS ${studentNo} Semester Ganjil NISN 013${studentNo} Tahun pelajaran 2026/2027`,
    );
  }
});

test('a class’s or a whole term’s cards are withdrawn, leavers’ too, and other terms’ stay', async () => {
  const { school, admin, guardian, studentId, publish, outcomes } = await gradedClass(2);
  const upload = (id, inTerm) =>
    admin.uploadReport({ studentId: id, term: inTerm }, { file: Buffer.from('%PDF-1.4\n%%EOF') });
  await upload(studentId, '2025/2026-2');
  const leaver = await school.addStudent();
  await admin.updateStudent({ studentId: leaver.id, status: 'withdrawn' });
  await upload(leaver.id, term);
  await upload((await school.addStudent({ class: 'IX-A' })).id, term);
  await publish({ class: 'VIII-A' });

  expect(await admin.withdrawReports({ term, class: 'VIII-A' })).toEqual({ withdrawn: 3 });
  expect(await outcomes()).toEqual({ ...none, withdrawn: 3 });
  expect(await admin.withdrawReports({ term })).toEqual({ withdrawn: 1 });
  expect((await guardian.listReports({ studentId })).items).toMatchObject([{ term: '2025/2026-2' }]);
  expect((await guardian.listNotices()).items).toHaveLength(1);

  expect(await publish({ class: 'VIII-A' })).toEqual({ ...none, published: 2, empty: 1 });
  expect((await guardian.listReports({ studentId })).items[0]).toMatchObject({ term, revision: 2 });
});

test('a withdrawal stops a run, also for the card that is being drawn', async () => {
  const { admin, publish, revisions } = await gradedClass(2);
  vi.spyOn(cardThread, 'draw').mockImplementation(async () => {
    await admin.withdrawReports({ term });
    return Buffer.from('%PDF');
  });
  expect(await publish()).toEqual({ ...none, withdrawn: 2 });
  expect(await revisions()).toEqual([]);
});
