import { fitsOutput, profileSections } from '@pesantren/contract';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { familySchool, TEST_NOW, testSchool } from '../../../test';
import { ofStudent } from '../students/records/keys';
import { publishReport } from './reports/publish';

const TODAY = '2027-01-20';

const askProfile = (school, user, studentId, headers) =>
  school.app.inject({
    url: `/students/${studentId}/profile`,
    headers: { authorization: `Bearer ${user.accessToken}`, ...headers },
  });

/** Reads as the app does: it sends the tag that it has, and keeps its copy on a 304. */
function cachingPhone(school, user, studentId) {
  let cached = { tag: '' };
  return async () => {
    const response = await askProfile(school, user, studentId, { 'if-none-match': cached.tag });
    if (response.statusCode !== 304) cached = { tag: response.headers.etag ?? '', body: response.json() };
    return cached.body;
  };
}

test('six years of history come in one answer of at most 12 kB, and then as 304', async () => {
  // The month's last evening, when its attendance is longest.
  const school = await testSchool({ demo: { students: 4, years: 6 }, now: '2027-01-31T22:00:00+07:00' });
  const mother = await school.signIn(school.demo.users.mother);
  const studentId = school.demo.firstChild.id;

  const full = await askProfile(school, mother, studentId, { 'accept-encoding': 'gzip' });
  expect(full.rawPayload.length).toBeLessThanOrEqual(12_000);
  const profile = JSON.parse(gunzipSync(full.rawPayload));
  expect(profile.sections).toEqual(profileSections);
  // Or a phone would drop them at every update.
  expect([fitsOutput('getProfile', profile), fitsOutput('getMe', await mother.getMe())]).toEqual([
    true,
    true,
  ]);
  expect(profile.academic).toHaveLength(12);
  expect(profile.attendance.items.length).toBeGreaterThan(80);
  for (const list of ['timeline', 'recitations', 'permits', 'health', 'activities'])
    expect(profile[list].nextCursor, list).toEqual(expect.any(String));

  const again = await askProfile(school, mother, studentId, { 'if-none-match': full.headers.etag });
  expect([again.statusCode, again.body, again.headers.etag]).toEqual([304, '', full.headers.etag]);

  const entries = [...profile.timeline.items];
  for (let cursor = profile.timeline.nextCursor; cursor;) {
    const page = await mother.listTimeline({ studentId, cursor, limit: 100 });
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  const stored = school.db
    .selectFrom('timeline')
    .select('id')
    .where(ofStudent(studentId))
    .where('section', '<>', 'notes:leads');
  expect(entries.map(({ id }) => ({ id }))).toEqual(
    await stored.orderBy('at', 'desc').orderBy('id', 'desc').execute(),
  );
});

test('a cached profile is never stale after a write', async () => {
  const { school, student, studentId, guardian, teacher, admin } = await familySchool();
  const nurse = await school.addUser({ roles: ['health'] });
  const mark = { studentId, date: TODAY, session: 'subuh' };
  const tap = (status) =>
    teacher.markAttendance({ marks: [{ ...mark, status, markedAt: school.clock.now() }] });
  const grade = (score) => teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId, score }] });
  const publish = () => school.write((tx) => publishReport(tx, student, '2026/2027-1', Buffer.from('%PDF')));
  const recitation = { studentId, surah: 78, fromVerse: 1, toVerse: 10, grade: 'A', date: TODAY };
  const visit = { studentId, date: TEST_NOW, complaint: 'Demam', action: 'Istirahat' };
  const permit = {
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: TEST_NOW,
    to: '2027-01-20T08:00:00Z',
  };
  let id;
  const remember = (made) => (id = made.id ?? made.ids[0]);

  const writes = [
    () => grade(80),
    () => grade(81),
    () => grade(null),
    () => tap('present'),
    () => tap('sick'),
    () => teacher.removeMark(mark),
    () => teacher.addRecitation(recitation).then(remember),
    () => teacher.correctRecitation({ ...recitation, id, toVerse: 20 }),
    () => teacher.removeRecitation({ studentId, id }),
    () => teacher.setKnownJuz({ studentId, juz: [30] }),
    () => teacher.addActivity({ studentIds: [studentId], title: 'Pramuka', date: TODAY }).then(remember),
    () => teacher.correctActivity({ ids: [id], title: 'Hadrah', date: TODAY }),
    () => teacher.removeActivity({ ids: [id] }),
    () => nurse.addHealthVisit(visit).then(remember),
    () => nurse.correctHealthVisit({ ...visit, id, action: 'Parasetamol' }),
    () => nurse.updateMe({ name: 'Ns. Dewi' }),
    () => nurse.removeHealthVisit({ studentId, id }),
    () => guardian.requestPermit(permit).then(remember),
    () => guardian.cancelPermit({ studentId, id }),
    () => guardian.requestPermit(permit).then(remember),
    () => admin.rejectPermit({ studentId, id, note: 'Ada ujian' }),
    () => guardian.requestPermit(permit).then(remember),
    () => admin.correctPermit({ ...permit, id, collectedBy: 'Ayah' }),
    () => admin.approvePermit({ studentId, id }),
    () => admin.checkOut({ studentId, id }),
    () => (school.clock.set('2027-01-20T08:01:00Z'), school.runJobs()),
    () => admin.checkIn({ studentId, id }),
    publish,
    publish,
    () => school.addUser({ children: [student] }).then(remember),
    () => admin.unlinkGuardian({ studentId, userId: id }),
    () => school.addUser({ children: [student], deletionRequestedAt: TEST_NOW }).then(remember),
    () => admin.completeDeletion({ id }),
    () => guardian.updateMe({ name: 'Siti Aminah' }),
    () => admin.updateUser({ id: guardian.id, name: 'Siti Maryam' }),
    () => admin.importGrades({ term: '2026/2027-2' }, { file: Buffer.from('NIS,Nahwu\n0024017,90') }),
    () => admin.publishReportCard({ studentId, term: '2026/2027-2' }),
    () => admin.importStudents({}, { file: Buffer.from('NIS,Nama,Kelas\n0024017,Ahmad Fauzan,VIII-B') }),
    () => admin.updateStudent({ studentId, dorm: 'Al-Fatih' }),
    () => admin.moveClass({ from: 'VIII-B', to: 'IX-B' }),
    () => admin.graduateClass({ class: 'IX-B' }),
    () => admin.setFlag({ key: 'health', enabled: false }),
  ];

  const read = cachingPhone(school, guardian, studentId);
  for (const write of writes) {
    const before = await read();
    await write();
    const after = await read();
    expect(after, String(write)).not.toEqual(before);
    expect(after, String(write)).toEqual(await guardian.getProfile({ studentId }));
  }
});

test("another student's records leave a cached profile current", async () => {
  const { school, guardian, teacher, studentId } = await familySchool({ settings: { subjects: ['Fikih'] } });
  const classmate = await school.addStudent();
  const read = cachingPhone(school, guardian, studentId);
  const before = await read();
  await teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId: classmate.id, score: 80 }] });
  expect(await read()).toBe(before);
});

test('an unlinked guardian gets 404, not 304', async () => {
  const { school, guardian, admin, studentId } = await familySchool();
  const read = cachingPhone(school, guardian, studentId);
  await read();
  await admin.unlinkGuardian({ studentId, userId: guardian.id });
  expect(await read()).toMatchObject({ code: 'not_found' });
});

test("a cached profile ends at the school's midnight", async () => {
  const { school, guardian, studentId } = await familySchool({
    now: '2027-01-31T00:00:00+09:00',
    settings: { timeZone: 'Asia/Jayapura' },
  });
  const read = cachingPhone(school, guardian, studentId);
  const morning = await read();
  school.clock.set('2027-01-31T23:59:59.999+09:00');
  expect(await read()).toBe(morning);
  school.clock.advance(1);
  expect(await read()).toMatchObject({ today: '2027-02-01', attendance: { month: '2027-02' } });
});

test("a teacher's summary, timeline and attendance day hold no health detail", async () => {
  const { school, guardian, teacher, admin, studentId } = await familySchool();
  await admin.addHealthVisit({ studentId, date: TEST_NOW, complaint: 'Cacar air', action: 'Asiklovir' });
  await teacher.markAttendance({
    marks: [{ studentId, date: TODAY, session: 'madrasah', status: 'sick', markedAt: TEST_NOW }],
  });

  for (const name of ['getProfile', 'listTimeline', 'getAttendance']) {
    expect(JSON.stringify(await guardian[name]({ studentId })), name).toContain('Cacar air');
    const seen = JSON.stringify(await teacher[name]({ studentId }));
    expect(seen, name).toContain('"sick"');
    expect(seen, name).not.toMatch(/cacar|asiklovir|health|clinic|visits/i);
  }
  const { etag } = (await askProfile(school, guardian, studentId)).headers;
  expect((await askProfile(school, teacher, studentId, { 'if-none-match': etag })).statusCode).toBe(200);
});

test('a teacher who is also a guardian sees health for her own child only', async () => {
  const { school, admin, student, studentId } = await familySchool();
  const pupil = await school.addStudent();
  const both = await school.addUser({ roles: ['teacher'], teaches: [student.class], children: [student] });
  expect(await both.getProfile({ studentId: pupil.id })).not.toHaveProperty('health');

  const read = cachingPhone(school, both, studentId);
  expect(await read()).toHaveProperty('health');
  await admin.unlinkGuardian({ studentId, userId: both.id });
  expect((await read()).sections).toEqual(profileSections.filter((section) => section !== 'health'));
});
