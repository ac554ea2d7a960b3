import { expect, test } from 'vitest';
import { staffedSchool } from '../../../../test/staffed';
import { updateSettings } from '../../school/settings';

const at = staffedSchool();
const take = (...marks) =>
  at.admin.markAttendance({
    marks: marks.map(([date, session, status]) => ({
      studentId: at.studentId,
      date,
      session,
      status,
      markedAt: at.school.clock.now(),
    })),
  });
const read = (term) => at.guardian.getTermAttendance({ studentId: at.studentId, term });

test('a term counts each session apart, in the order of the day, and knows of earlier terms', async () => {
  expect(await read()).toEqual({ term: '2026/2027-2', sessions: [], hasEarlier: false });
  await take(
    ['2026-12-31', 'subuh', 'sick'],
    ['2027-01-01', 'madrasah', 'present'],
    ['2027-01-19', 'madrasah', 'permitted'],
    ['2027-01-19', 'subuh', 'absent'],
    ['2027-01-20', 'subuh', 'present'],
  );
  expect(await read()).toMatchObject({
    hasEarlier: true,
    sessions: [
      { key: 'subuh', present: 1, sick: 0, permitted: 0, absent: 1 },
      { key: 'madrasah', name: 'Madrasah', present: 1, sick: 0, permitted: 1, absent: 0 },
    ],
  });
  expect(await read('2026/2027-1')).toMatchObject({
    hasEarlier: false,
    sessions: [{ key: 'subuh', sick: 1 }],
  });
});

test('a moved boundary moves marks between terms, and a removed session keeps its name', async () => {
  await take(['2027-01-04', 'madrasah', 'absent']);
  const { sessions } = (await at.admin.getMe()).school;
  await at.school.write((tx) => updateSettings(tx, () => ({ termStarts: { '2026/2027-2': '2027-01-11' } })));
  await at.admin.updateSchool({ sessions: sessions.filter(({ key }) => key !== 'madrasah') });
  expect((await read()).sessions).toEqual([]);
  expect((await read('2026/2027-1')).sessions).toMatchObject([{ name: 'Madrasah', absent: 1 }]);
});
