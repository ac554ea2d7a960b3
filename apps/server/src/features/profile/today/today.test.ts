import { EVERY_DAY, todayCategories, whereaboutsIn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool } from '../../../../test';
import { assignGroups } from '../../students/history/assignments';

const date = '2027-01-20';
const wib = (time, day = 20) => new Date(`2027-01-${day}T${time}:00+07:00`).toISOString();

async function boardSchool() {
  const family = await familySchool();
  const { school, admin } = family;
  const add = (name, fields) => school.addStudent({ name, ...fields });
  const mark = (students, session, status, fields) =>
    admin.markAttendance({
      marks: [students]
        .flat()
        .map(({ id }) => ({ studentId: id, date, session, status, markedAt: school.clock.now(), ...fields })),
    });

  /** Each category's names, which must match its count, and their whereabouts the user's own view of the profile. */
  async function board(user = admin) {
    const [counts, me, names] = [await user.getToday({}), await user.getMe(), {}];
    for (const category of todayCategories) {
      const { items } = await user.listToday({ category });
      expect(counts[category]).toBe(items.length);
      for (const { studentId, studentName, whereabouts } of items) {
        const profile = await user.getProfile({ studentId });
        expect(whereaboutsIn(profile, school.clock.now(), me.school)).toMatchObject(whereabouts);
        (names[category] ??= []).push(`${studentName} ${whereabouts.kind}`);
      }
    }
    return names;
  }
  async function rolls(user = admin) {
    const { items } = await user.listOpenRolls({});
    expect((await user.getToday({})).openRolls).toBe(items.length);
    return items.map(({ session, name, unmarked, size }) => `${session} ${name} ${unmarked}/${size}`);
  }
  const passGate = ({ id }, direction) =>
    admin.addGateEntry({ studentId: id, direction, at: school.clock.now(), note: '' });
  return { ...family, add, mark, board, rolls, passGate };
}

test('the board agrees with each profile, and a lead sees only her own, and only "sick" (PostgreSQL too)', async () => {
  const { school, admin, teacher, student, add, mark, board, passGate } = await boardSchool();
  const [bilal, daffa, fikri, gilang] = [
    await add('Bilal'),
    await add('Daffa'),
    await add('Fikri'),
    await add('Gilang'),
  ];
  const other = await add('Hasan', { class: 'IX-A' });
  await mark([student, bilal, daffa], 'subuh', 'absent');
  await mark([student, other], 'madrasah', 'absent');
  await mark(bilal, 'madrasah', 'present');
  const visit = { date: wib('08:00'), complaint: 'Demam', action: 'Obat' };
  await admin.addHealthVisit({ ...visit, studentId: daffa.id, outcome: 'referred', until: '2027-01-21' });
  await passGate(fikri, 'out');
  const permit = {
    studentId: gilang.id,
    reason: 'Acara',
    collectedBy: 'Ayah',
    from: wib('10:00'),
    to: wib('12:00'),
  };
  const { id } = await (await school.addUser({ children: [gilang] })).requestPermit(permit);
  await admin.approvePermit({ studentId: gilang.id, id });
  await admin.checkOut({ studentId: gilang.id, id });

  const ofClass = { out: ['Fikri gate', 'Gilang out'], absentEarlier: ['Bilal marked'] };
  expect(await board()).toEqual({
    ...ofClass,
    absent: ['Hasan marked', 'Ahmad Fauzan marked'],
    sick: ['Daffa referred'],
  });
  expect(await board(teacher)).toEqual({ ...ofClass, absent: ['Ahmad Fauzan marked'], sick: ['Daffa sick'] });
  const first = await admin.listToday({ category: 'absent', limit: 1 });
  const second = await admin.listToday({ category: 'absent', limit: 1, cursor: first.nextCursor });
  expect(second.items[0].missed.sort()).toEqual(['madrasah', 'subuh']);

  const mother = await school.addUser({ roles: ['teacher'], teaches: ['VIII-A'], children: [daffa] });
  expect((await board(mother)).sick).toEqual(['Daffa referred']);
  await school.write((tx) =>
    assignGroups(tx, teacher.id, [{ kind: 'class', name: 'VIII-A', role: 'teacher' }]),
  );
  expect(await board(teacher)).toEqual({});

  school.clock.set(wib('00:00', 21));
  expect(await board()).toEqual({
    sick: ['Daffa referred'],
    out: ['Fikri gate'],
    overdue: ['Gilang overdue'],
  });
  await admin.setFlag({ key: 'health', enabled: false });
  expect((await board()).sick).toBeUndefined();
});

test('a roll is open from its start until everyone expected is marked (PostgreSQL too)', async () => {
  const { school, admin, teacher, student, add, mark, rolls, passGate } = await boardSchool();
  const [bilal, other] = [await add('Bilal'), await add('Hasan', { class: 'IX-A' })];
  await add('Cuti', { status: 'on_leave' });
  school.clock.set(wib('04:29'));
  expect(await rolls()).toEqual([]);
  school.clock.set(wib('04:30'));
  await mark(student, 'subuh', 'present');
  expect(await rolls()).toEqual(['subuh VIII-A 1/2', 'subuh IX-A 1/1']);
  expect(await rolls(teacher)).toEqual(['subuh VIII-A 1/2']);
  await mark([bilal, other], 'subuh', 'present');
  expect(await rolls()).toEqual([]);
  await admin.removeMark({ studentId: bilal.id, date, session: 'subuh' });
  expect(await rolls()).toEqual(['subuh VIII-A 1/2']);
  await passGate(bilal, 'out');
  expect(await rolls()).toEqual([]);

  // The school has no halaqahs, so their session never waits.
  school.clock.set(wib('19:00'));
  await mark(other, 'madrasah', 'present');
  expect(await rolls()).toEqual(['madrasah VIII-A 1/2']);
});

test("rolls follow the session's kind and weekdays, and none is due on a holiday", async () => {
  const { school, admin, add, rolls } = await boardSchool();
  await add('Bilal', { room: 'Kamar 1' });
  await admin.updateSchool({
    sessions: [
      { key: 'subuh', name: 'Subuh', startsAt: '04:30', kind: 'room', weekdays: EVERY_DAY },
      { key: 'madrasah', name: 'Madrasah', startsAt: '07:00', kind: 'class', weekdays: [3, 4] },
    ],
  });
  expect(await rolls()).toEqual(['subuh Kamar 1 1/1']);
  await admin.addHoliday({ name: 'Libur', first: '2027-01-22', last: '2027-01-22' });
  school.clock.set(wib('10:00', 21));
  expect(await rolls()).toEqual(['madrasah VIII-A 2/2', 'subuh Kamar 1 1/1']);
  school.clock.set(wib('10:00', 22));
  expect(await rolls()).toEqual([]);
});

test('a removal and the last mark at once leave the roll open', async () => {
  const { admin, student, add, mark, rolls } = await boardSchool();
  const bilal = await add('Bilal');
  await mark(student, 'subuh', 'present');
  await Promise.all([
    mark(bilal, 'subuh', 'present'),
    admin.removeMark({ studentId: student.id, date, session: 'subuh' }),
  ]);
  expect(await rolls()).toContain('subuh VIII-A 1/2');
});
