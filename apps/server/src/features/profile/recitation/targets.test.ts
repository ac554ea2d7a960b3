import { divisionSpan, passageOf } from '@pesantren/islamic';
import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';
import { assignGroups } from '../../students/history/assignments';
import { termMemorisation } from './termMemorisation';

const term = '2026/2027-2';
const halaqah = { kind: 'halaqah', name: 'Halaqah 1' };
const pages = (count) => ({ unit: 'pages', count });

/** The term has 181 days, and half of them have passed on 1 April. */
async function halaqahSchool(target = pages(20)) {
  const school = await testSchool();
  const student = await school.addStudent({ halaqah: halaqah.name });
  const studentId = student.id;
  async function hire(role) {
    const user = await school.addUser({ roles: ['teacher'] });
    await school.write((tx) => assignGroups(tx, user.id, [{ ...halaqah, role }]));
    return user;
  }
  const [lead, admin] = [await hire('lead'), await school.addUser({ roles: ['admin'] })];
  const mother = await school.addUser({ children: [student] });
  await lead.setGroupTarget({ ...halaqah, term, target });
  return {
    ...{ school, studentId, hire, lead, admin, mother },
    goTo: (date) => school.clock.set(`${date}T03:00:00.000Z`),
    learn: (date, first, last, fields) =>
      admin.addRecitation({
        studentId,
        date,
        grade: 'A',
        ...passageOf(divisionSpan('page', first, last)),
        ...fields,
      }),
    progress: async () => (await mother.getProfile({ studentId })).memorisation,
  };
}

test.each([
  ['reached', [['2027-03-30', 3, 22]]],
  ['ahead', [['2027-02-01', 3, 14]]],
  ['on_track', [['2027-03-30', 3, 12]]],
  [
    'behind',
    [
      ['2027-01-05', 3, 4],
      ['2027-03-30', 5, 8],
    ],
  ],
  [
    'behind',
    [
      ['2026-12-01', 3, 14],
      ['2027-03-30', 3, 15],
    ],
  ],
  [
    'recorded_late',
    [
      ['2027-03-01', 3, 4],
      ['2027-03-30', 5, 8],
    ],
    '2027-03-01',
  ],
  [
    'not_recorded_lately',
    [
      ['2027-01-05', 3, 4],
      ['2027-03-01', 5, 8],
    ],
    '2027-03-01',
  ],
  ['unrecorded', [['2027-03-30', 3, 22, { kind: 'review' }]]],
])('half way to 20 pages, the standing is %s after %j', async (standing, entries, date) => {
  const { goTo, learn, progress } = await halaqahSchool();
  goTo('2027-04-01');
  for (const entry of entries) await learn(...entry);
  const { thisTerm } = await progress();
  expect([thisTerm.standing, thisTerm.date, thisTerm.elapsed]).toEqual([standing, date, 0.497]);
});

test('the pace towards a juz is judged by pages, however few verses they hold', async () => {
  const { goTo, learn, progress } = await halaqahSchool({ unit: 'juz', count: 1 });
  goTo('2027-04-01');
  await learn('2027-01-05', 604, 604);
  await learn('2027-03-30', 595, 603);
  const { learnt, standing } = (await progress()).thisTerm;
  expect([learnt.pages, learnt.juz < 0.4, standing]).toEqual([10, true, 'on_track']);
});

test('holidays and leave are not counted against the student', async () => {
  const { studentId, admin, goTo, learn, progress } = await halaqahSchool();
  await learn('2027-01-05', 3, 3);
  expect((await progress()).thisTerm.standing).toBe('behind');
  await admin.addHoliday({ name: 'Libur', first: '2027-01-06', last: '2027-01-15' });
  expect((await progress()).thisTerm.standing).toBe('too_early');
  await admin.updateStudent({ studentId, status: 'on_leave' });
  goTo('2027-04-01');
  expect((await progress()).thisTerm.standing).toBe('away');
  await admin.updateStudent({ studentId, status: 'active' });
  expect((await progress()).thisTerm).toMatchObject({ standing: 'too_early', elapsed: 0.09 });
});

test("a student's own target comes before the halaqah's, and that before the class's, on PostgreSQL too", async () => {
  const { school, studentId, lead, admin, progress } = await halaqahSchool();
  const version = async () =>
    (await school.db.selectFrom('students').select('version').executeTakeFirst()).version;
  await admin.setGroupTarget({ kind: 'class', name: 'VIII-A', term, target: pages(5) });
  await Promise.all(
    [lead, admin].map((user) =>
      user.setStudentTarget({ studentId, term, target: { unit: 'juz', count: 1.5 } }),
    ),
  );
  expect((await progress()).thisTerm).toMatchObject({
    source: 'student',
    target: { unit: 'juz', count: 1.5 },
  });
  await lead.setStudentTarget({ studentId, term, target: null });
  await admin.renameGroup({ ...halaqah, to: 'Halaqah Umar' });
  const renamed = { ...halaqah, name: 'Halaqah Umar' };
  expect((await progress()).thisTerm).toMatchObject({ source: 'halaqah', target: pages(20) });
  expect((await lead.listReciters(renamed)).target).toEqual(pages(20));
  const before = await version();
  await lead.setGroupTarget({ ...renamed, term, target: null });
  expect(await version()).toBeGreaterThan(before);
  expect((await progress()).thisTerm).toMatchObject({ source: 'class', target: pages(5) });
});

test("a past term keeps its target and result, whatever the next one's bring", async () => {
  const { school, studentId, lead, admin, goTo, learn, progress } = await halaqahSchool();
  await learn('2027-01-05', 3, 10);
  goTo('2027-07-01');
  for (const late of [
    () => lead.setGroupTarget({ ...halaqah, term, target: pages(8) }),
    () => admin.setStudentTarget({ studentId, term, target: pages(8) }),
  ])
    expect((await refusal(late())).fields).toEqual({ term: { code: 'in_past' } });
  await lead.setGroupTarget({ ...halaqah, term: '2027/2028-1', target: pages(2) });
  await admin.updateStudent({ studentId, halaqah: 'Halaqah 2' });
  await learn('2027-07-01', 11, 30);

  const result = { term, target: pages(20), learnt: { pages: 8 }, standing: 'missed' };
  const { thisTerm, lastTerm } = await progress();
  expect([thisTerm, lastTerm]).toMatchObject([undefined, result]);
  expect(await school.write((tx) => termMemorisation(tx, studentId, term))).toMatchObject({
    total: { pages: 8 },
    sittings: 1,
    progress: result,
  });
});

test("only the group's lead or an admin sets its target, within the Quran's size", async () => {
  const { school, hire, lead } = await halaqahSchool();
  const refused = (user, target) => refusal(user.setGroupTarget({ ...halaqah, term, target }));
  expect((await refused(await hire('teacher'), null)).code).toBe('forbidden');
  expect((await refused(await school.addUser({ roles: ['teacher'] }), null)).code).toBe('not_found');
  expect((await refused(lead, { unit: 'juz', count: 31 })).fields).toEqual({
    'target.count': { code: 'too_large', limit: 30 },
  });
});
