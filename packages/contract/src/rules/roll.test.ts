import { expect, test } from 'vitest';
import { rollMoment, sessionAt, suggestedStatus } from './roll';
import { instantAt } from './schoolTime';

const weekdays = [0, 1, 2, 3, 4, 5, 6];
const [halaqah, subuh, madrasah] = [
  { key: 'halaqah', startsAt: '18:30', weekdays },
  { key: 'subuh', startsAt: '04:30', weekdays },
  { key: 'madrasah', startsAt: '07:00', weekdays },
];
const school = {
  timeZone: 'Asia/Makassar',
  sessions: [halaqah, subuh, madrasah],
  pastSessions: [],
  holidays: [],
};
const at = (time, date = '2027-01-20') => instantAt(date, time, school.timeZone);

test.each([
  ['02:00', subuh],
  ['06:29', subuh],
  ['06:45', madrasah],
  ['23:50', halaqah],
])('the likely session at %s', (time, session) => {
  expect(sessionAt(at(time), school)).toBe(session);
});

test('a roll describes the present only while its session lasts', () => {
  const now = at('10:00');
  expect(rollMoment('2027-01-20', madrasah, now, school)).toBe(now);
  expect(rollMoment('2027-01-20', subuh, now, school)).toBe(at('04:30'));
  expect(rollMoment('2027-01-19', madrasah, now, school)).toBe(at('07:00', '2027-01-19'));
});

test('sick goes before permitted, and a student on leave is permitted', () => {
  const absences = ['permitted', 'sick'].map((status) => ({
    studentId: 'a',
    status,
    from: at('06:00'),
    to: null,
  }));
  expect(suggestedStatus({ id: 'a', status: 'active' }, absences, at('07:00'))).toBe('sick');
  expect(suggestedStatus({ id: 'b', status: 'active' }, absences, at('07:00'))).toBeUndefined();
  expect(suggestedStatus({ id: 'b', status: 'on_leave' }, absences, at('07:00'))).toBe('permitted');
});
