import { later, MINUTE_MS, suggestedStatus, todayCategories, whereaboutsIn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { testSchool } from '../../../../test';
import { DAY, marksOf, modelWhereabouts, SESSION_STARTS } from '../../../../test/whereaboutsModel';
import { seededRandom } from '../../../demo/random';
import { newId } from '../../../platform/ids';

const DATES = ['2027-01-19', '2027-01-20', '2027-01-21'];
const NOW = DAY + 21 * 60;
const STUDENTS = 25;
const instantOf = (minute) => later('2027-01-19T00:00:00+07:00', minute * MINUTE_MS);

const categoryOf = {
  overdue: 'overdue',
  out: 'out',
  gate: 'out',
  absent: 'absent',
  sick: 'sick',
  referred: 'sick',
  home: 'sick',
  resting: 'sick',
};

/** One student's two days: the records as they end up, and chains of calls. Only a chain keeps its order. */
async function drawDays({ random, admin, studentId }) {
  const taken = new Set();
  function minuteIn(first, last) {
    for (;;) {
      const minute = random.between(first, last);
      if (!taken.has(minute)) return taken.add(minute) && minute;
    }
  }
  const records = { taps: [], visits: [] };
  const chains = [];

  for (const day of [0, 1])
    for (const [session, start] of Object.entries(SESSION_STARTS))
      for (const isBulk of [true, false, false]) {
        if (!random.chance(isBulk ? 0.5 : 0.2)) continue;
        const status = isBulk
          ? 'present'
          : random.pick(['present', 'present', 'sick', 'permitted', 'absent']);
        const at = minuteIn(day * DAY + start, day * DAY + start + 40);
        records.taps.push({ at, session, status, isBulk });
        const mark = { studentId, date: DATES[day], session, status, isBulk, markedAt: instantOf(at) };
        chains.push([() => admin.markAttendance({ marks: [mark] })]);
      }

  for (let count = random.pick([0, 0, 1, 2]); count > 0; count--) {
    const at = minuteIn(0, NOW - 60);
    const visit = {
      at,
      outcome: random.pick(['back', 'resting', 'referred', 'home']),
      untilDay: random.between(Math.floor(at / DAY), 2),
    };
    const typed = {
      studentId,
      date: instantOf(at),
      complaint: 'Demam',
      action: 'Obat',
      until: DATES[visit.untilDay],
    };
    const isMistyped = random.chance(0.3);
    let id;
    const chain = [
      async () =>
        ({ id } = await admin.addHealthVisit({ ...typed, outcome: isMistyped ? 'referred' : visit.outcome })),
    ];
    if (isMistyped) chain.push(() => admin.correctHealthVisit({ ...typed, id, outcome: visit.outcome }));
    if (visit.outcome !== 'back' && random.chance(0.4)) {
      visit.recoveredAt = minuteIn(at + 1, NOW);
      chain.push(() =>
        admin.recordRecovery({ studentId, visitId: id, recoveredAt: instantOf(visit.recoveredAt) }),
      );
    }
    if (random.chance(0.2)) chain.push(() => admin.removeHealthVisit({ studentId, id }));
    else records.visits.push(visit);
    chains.push(chain);
  }

  if (random.chance(0.6)) {
    const out = minuteIn(60, NOW - 300);
    const trip = (records.trip = {
      out,
      due: random.chance(0.6) ? out + random.between(60, DAY) : undefined,
    });
    const period = trip.due && { from: instantOf(out - 30), to: instantOf(trip.due) };
    const permitId =
      period &&
      (await admin.requestPermit({ studentId, reason: 'Pulang', collectedBy: 'Ibu', ...period })).id;
    if (permitId) await admin.approvePermit({ studentId, id: permitId });
    const pass = (passing) =>
      chains.push([() => admin.recordPassings({ passings: [{ studentId, permitId, ...passing }] })]);
    pass({ id: newId(), direction: 'out', at: instantOf(out) });
    if (random.chance(0.6)) {
      const back = { id: newId(), direction: 'in', at: instantOf((trip.in = minuteIn(out + 1, NOW))) };
      pass(back);
      const fate = random.pick(['stands', 'retimed', 'undone']);
      if (fate === 'retimed')
        pass({ ...back, at: instantOf((trip.in = minuteIn(out + 1, NOW))), revisedAt: instantOf(NOW) });
      if (fate === 'undone') pass({ ...back, isUndone: delete trip.in });
    }
  }
  return { records, chains };
}

const seeds = process.env.TEST_LONG === 'true' ? [1, 2, 3, 4, 5, 6, 7, 8] : [1, 2];

test.each(seeds)(
  'the profile, the board and the roll agree with the plain rule, in any order of arrival (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const school = await testSchool({ now: instantOf(0) });
    const admin = await school.addUser({ roles: ['admin'] });
    const drawn = new Map();
    for (let count = 0; count < STUDENTS; count++) {
      const { id: studentId } = await school.addStudent();
      drawn.set(studentId, await drawDays({ random, admin, studentId }));
    }
    school.clock.set(instantOf(NOW));
    const waiting = [...drawn.values()].flatMap(({ chains }) => chains);
    while (waiting.length) {
      const chain = random.pick(waiting);
      await chain.shift()();
      if (!chain.length) waiting.splice(waiting.indexOf(chain), 1);
    }

    const { school: settings } = await admin.getMe();
    const roll = await admin.getRollSheet({ kind: 'class', name: 'VIII-A' });
    const board = new Map();
    const counts = await admin.getToday();
    for (const category of todayCategories) {
      const { items } = await admin.listToday({ category, limit: 100 });
      expect(counts[category]).toBe(items.length);
      for (const { studentId } of items) board.set(studentId, category);
    }

    for (const [studentId, { records }] of drawn) {
      const story = JSON.stringify(records);
      const profile = await admin.getProfile({ studentId });
      const stored = Object.fromEntries(
        profile.attendance.items.map(({ date, session, status }) => [
          `${DATES.indexOf(date)} ${session}`,
          status,
        ]),
      );
      const { marks, settled } = marksOf(records);
      // A bulk mark that met an exit which was later corrected stays "not recorded", which claims nothing.
      const kept = Object.entries(marks).filter(
        ([slot, { isBulk }]) => slot in stored || !(isBulk && records.trip),
      );
      expect(stored, story).toEqual(Object.fromEntries(kept.map(([slot, { status }]) => [slot, status])));

      const expected = modelWhereabouts(
        settled,
        kept.map(([, mark]) => mark),
        NOW,
      );
      const where = whereaboutsIn(profile, instantOf(NOW), settings);
      expect(where.record?.status ?? where.kind, story).toBe(expected);

      const missedToday = kept.some(([slot, { status }]) => slot.startsWith('1 ') && status === 'absent');
      expect(board.get(studentId), story).toBe(
        categoryOf[expected] ?? (missedToday ? 'absentEarlier' : undefined),
      );

      const onRoll = roll.marks.filter((mark) => mark.studentId === studentId);
      expect(onRoll).toEqual(profile.attendance.items.filter(({ date }) => date === DATES[1]));
      if (where.since && expected !== 'gate')
        expect(suggestedStatus(profile.student, roll.absences, instantOf(NOW)), story).toBeDefined();
      if (expected === 'gate')
        expect(roll.exits).toContainEqual(expect.objectContaining({ studentId, to: null }));
    }
  },
);
