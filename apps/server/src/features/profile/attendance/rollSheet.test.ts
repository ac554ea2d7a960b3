import { later, suggestedStatus } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const wib = (day, time) => `2027-01-${day}T${time}:00+07:00`;

async function suggestedAt(day, time) {
  const { absences } = await at.teacher.getRollSheet({ ...at.group, date: `2027-01-${day}` });
  return suggestedStatus(at.student, absences, later(wib(day, time), 0));
}

test('a student is suggested as permitted from approval until the return, even when overdue', async () => {
  const { studentId, school } = at;
  const { id } = await at.guardian.requestPermit({
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: wib(20, '11:00'),
    to: wib(20, '20:00'),
  });
  expect(await suggestedAt(20, '18:30')).toBeUndefined();
  await at.permits.approvePermit({ studentId, id });
  expect([await suggestedAt(20, '07:00'), await suggestedAt(20, '18:30')]).toEqual([undefined, 'permitted']);

  await at.security.checkOut({ studentId, id });
  school.clock.set(wib(22, '06:00'));
  expect(await suggestedAt(22, '04:30')).toBe('permitted');
  await at.security.checkIn({ studentId, id });
  expect([await suggestedAt(22, '04:30'), await suggestedAt(22, '07:00')]).toEqual(['permitted', undefined]);
});

test('an illness suggests sick through its last day, and a visit that ends in lessons only around its time', async () => {
  const seen = (date, outcome) =>
    at.health.addHealthVisit({
      studentId: at.studentId,
      date,
      complaint: 'Demam',
      action: 'Istirahat',
      ...outcome,
    });
  await seen(wib(12, '07:10'));
  expect([await suggestedAt(12, '07:00'), await suggestedAt(12, '18:30')]).toEqual(['sick', undefined]);
  await seen(wib(15, '07:10'), { outcome: 'resting', until: '2027-01-18' });
  expect([
    await suggestedAt(15, '04:30'),
    await suggestedAt(17, '07:00'),
    await suggestedAt(18, '18:30'),
    await suggestedAt(19, '04:30'),
  ]).toEqual([undefined, 'sick', 'sick', undefined]);
});

test("a group's sheets hold nothing for a teacher of another class", async () => {
  const { group, studentId, teacher } = at;
  await teacher.markAttendance({
    marks: [{ studentId, date: '2027-01-20', session: 'subuh', status: 'sick', markedAt: TEST_NOW }],
  });
  await teacher.addActivity({ studentIds: [studentId], title: 'Pramuka', date: '2027-01-20' });
  await at.health.addHealthVisit({ studentId, date: TEST_NOW, complaint: 'Demam', action: 'Istirahat' });
  expect(await teacher.getRollSheet(group)).toMatchObject({
    students: [{ id: studentId }],
    marks: [{ studentId }],
    absences: [{ studentId }],
  });

  const stranger = await at.school.addUser({ roles: ['teacher', 'library'], teaches: ['IX-Z'] });
  expect(await stranger.getRollSheet(group)).toEqual({
    exits: [],
    otherDays: { students: [], stays: [] },
    date: '2027-01-20',
    students: [],
    marks: [],
    absences: [],
  });
  expect((await stranger.listGroups({ assignedOnly: true })).items).toEqual([]);
  expect((await stranger.listParticipants(group)).items).toEqual([]);
  expect((await stranger.listReciters(group)).items).toEqual([]);
  expect((await stranger.listGroupActivities(group)).items).toEqual([]);
  expect((await stranger.getScoreSheet({ ...group, subject: 'Fikih', term: '2026/2027-2' })).items).toEqual(
    [],
  );
});
