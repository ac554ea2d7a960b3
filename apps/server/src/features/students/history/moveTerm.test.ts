import { termDates } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { assignGroups } from './assignments';
import { placeStudents } from './placement';

const [odd, even, nextOdd] = ['2026/2027-1', '2026/2027-2', '2027/2028-1'];
const daysOf = async (user, term) => termDates(term, (await user.getMe()).school);

test('terms move by months and stay in order, and a resent move is logged once', async () => {
  const { school, admin, guardian } = await familySchool();
  expect(await refusal(admin.moveTerm({ term: even, first: '2026-07-01' }))).toMatchObject({
    code: 'term_too_early',
    term: odd,
    date: '2026-07-01',
  });
  expect(await refusal(admin.moveTerm({ term: even, first: '2027-07-01' }))).toMatchObject({
    code: 'term_too_late',
    term: nextOdd,
  });
  await admin.moveTerm({ term: odd, first: '2026-03-30' });
  await admin.moveTerm({ term: even, first: '2026-09-01' });
  for (let sent = 0; sent < 2; sent++) await admin.moveTerm({ term: nextOdd, first: '2027-03-20' });

  expect(await daysOf(guardian, even)).toEqual({ first: '2026-09-01', last: '2027-03-19' });
  const logged = await school.db
    .selectFrom('audit')
    .select('detail')
    .where('action', '=', 'term.changed')
    .orderBy('id')
    .execute();
  expect(logged).toHaveLength(3);
  expect(JSON.parse(logged[2].detail)).toEqual({ term: nextOdd, from: '2027-07-01', to: '2027-03-20' });
});

test('two admins at once cannot cross two terms', async () => {
  const { school, admin } = await familySchool();
  const other = await school.addUser({ roles: ['admin'] });
  const outcomes = await Promise.allSettled([
    admin.moveTerm({ term: nextOdd, first: '2027-11-01' }),
    other.moveTerm({ term: '2027/2028-2', first: '2027-10-01' }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const { first, last } = await daysOf(admin, nextOdd);
  expect(first < last).toBe(true);
});

test('a move stops at the first recorded day, which it names', async () => {
  const { school, admin, teacher, studentId } = await familySchool();
  const mark = { studentId, session: 'subuh', status: 'present', markedAt: school.clock.now() };
  await teacher.markAttendance({ marks: [{ ...mark, date: '2026-12-18' }] });
  await teacher.addActivity({ studentIds: [studentId], title: 'Pramuka', date: '2026-12-20' });
  await teacher.addRecitation({
    studentId,
    date: '2027-01-11',
    surah: 78,
    fromVerse: 1,
    toVerse: 5,
    grade: 'A',
  });
  const moveTo = (first) => admin.moveTerm({ term: even, first });

  const code = 'term_has_records';
  expect(await refusal(moveTo('2026-12-01'))).toMatchObject({ code, date: '2026-12-20', term: odd });
  expect(await refusal(moveTo('2027-01-12'))).toMatchObject({ code, date: '2027-01-11', term: even });
  await moveTo('2026-12-21');
  await moveTo('2027-01-11');
  expect((await daysOf(admin, odd)).last).toBe('2027-01-10');
});

test('a term that has grades cannot start after today', async () => {
  const { admin, studentId } = await familySchool();
  await admin.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 80 }] });
  expect((await refusal(admin.moveTerm({ term: even, first: '2027-02-01' }))).code).toBe('term_has_grades');
});

test.each([
  ['2027-06-10', '2027-06-09', '2027-05-20'],
  ['2027-07-19', '2027-07-18', '2027-05-20'],
  // The year had already turned, by the default calendar.
  ['2027-07-19', '2027-07-18', '2027-07-03'],
])("the year's changes move to %s with its first day (eve %s, moved on %s)", async (first, eve, movedOn) => {
  const { school, admin, studentId } = await familySchool();
  const from = '2027-07-01';
  const leaver = await school.addStudent({ name: 'leaver', class: 'IX-A' });
  await school.addStudent({ name: 'newcomer', class: 'VII-A', firstDay: from });
  await school.addStudent({ name: 'latecomer', class: 'VII-A', firstDay: '2027-08-01' });
  const lead = await school.addUser({ roles: ['teacher'] });
  await school.write(async (tx) => {
    await placeStudents(tx, [
      { studentId, class: 'IX-A', from },
      { studentId: leaver.id, status: 'graduated', from },
    ]);
    await assignGroups(tx, lead.id, [{ kind: 'class', name: 'VII-A', from }]);
  });
  const goTo = (date) => school.clock.set(`${date}T03:00:00Z`);
  const roll = async (name, user = admin) =>
    (await user.getRollSheet({ kind: 'class', name })).students.map((student) => student.name);
  const rolls = async () => [await roll('VII-A'), await roll('VIII-A'), await roll('IX-A')];
  goTo(movedOn);
  await admin.moveTerm({ term: nextOdd, first });
  expect((await admin.getProfile({ studentId })).student.class).toBe('VIII-A');

  goTo(eve);
  expect(await rolls()).toEqual([[], ['Ahmad Fauzan'], ['leaver']]);
  goTo(first);
  expect(await rolls()).toEqual([['newcomer'], [], ['Ahmad Fauzan']]);
  expect(await roll('VII-A', lead)).toEqual(['newcomer']);
  expect((await lead.getMe()).groups).toMatchObject([{ from: first }]);
  expect((await admin.getProfile({ studentId: leaver.id })).student.status).toBe('graduated');
});

test.each(['2027-06-20', '2027-07-19'])(
  "a year's end that has moved to %s can still be undone",
  async (first) => {
    const { school, admin, studentId } = await familySchool({ now: '2027-06-15T03:00:00Z' });
    await school.addStudent({ class: 'IX-A' });
    const stored = () =>
      Promise.all(
        ['memberships', 'enrolments'].map((table) =>
          school.db.selectFrom(table).selectAll().orderBy('studentId').orderBy('firstDay').execute(),
        ),
      );
    const before = await stored();
    await admin.applyYearEnd({ year: 2026, fingerprint: (await admin.getYearEnd()).fingerprint });
    await admin.moveTerm({ term: nextOdd, first });
    expect((await stored())[0]).toContainEqual(
      expect.objectContaining({ studentId, name: 'IX-A', firstDay: first }),
    );
    await admin.undoYearEnd({ year: 2026 });
    expect(await stored()).toEqual(before);
  },
);
