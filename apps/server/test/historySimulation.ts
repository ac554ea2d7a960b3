import { shiftDate } from '@pesantren/contract';
import { expect } from 'vitest';
import { refusal, testSchool } from '.';
import { seededRandom } from '../src/demo/random';
import { reviewCard } from '../src/features/profile/reports/cards';
import { renameGroup } from '../src/features/students/history/rename';
import { readContext } from '../src/platform/services';
import { DAYS, FIRST_DAY, historyModel, termOn, yearOn } from './historyModel';

const LEVELS = ['VII', 'VIII', 'IX'];
const levelOf = (name) => name.split('-')[0];

/**
 * Three years of arrivals, moves, renames, settings and late entries in random order. After each step, every
 * roll, sheet and card that has ever been written to must read as the plain model has it.
 */
export async function simulateHistory({ seed, daysPerStep }) {
  const random = seededRandom(seed);
  const model = historyModel(['Fiqih', 'Nahwu']);
  const school = await testSchool({ now: `${FIRST_DAY}T03:00:00Z`, settings: { subjects: model.subjects } });
  const admin = await school.addUser({ roles: ['admin'] });
  const watched = new Map();
  let today = FIRST_DAY;
  let [classYear, serial] = [yearOn(today), 0];

  const enrolled = (day = today) => model.ids().filter((id) => model.on(id, day)?.isEnrolled);
  const namesOf = (kind) => [...new Set(enrolled().map((id) => model.on(id, today)[kind]))];
  const classAt = (level) =>
    random.pick([...namesOf('class').filter((name) => levelOf(name) === level), `${level}-A`, `${level}-B`]);
  const anyRoom = () => random.pick([...namesOf('room'), 'Kamar 1', 'Kamar 2']);
  const recentDay = (days) => random.pick(DAYS.filter((day) => day <= today).slice(-days));
  const ifAny = (choices, step) => choices.length && step(random.pick(choices));

  function watchRoll(kind, name, date) {
    watched.set(`roll of ${name} on ${date}`, async () => {
      const expected = model.roll(kind, name, date);
      // A name that nobody had on that day may since have been given to a group that had students.
      if (!Object.keys(expected).length) return [];
      const { students, marks } = await admin.getRollSheet({ kind, name, date });
      return [
        Object.fromEntries(
          students.map(({ id }) => [id, marks.find(({ studentId }) => studentId === id)?.status]),
        ),
        expected,
      ];
    });
  }

  function watchTerm(id, term, subject) {
    watched.set(`${term} sheet ${subject} of ${id}`, async () => {
      const name = model.termClass(id, term, today);
      const { items } = await admin.getScoreSheet({
        kind: 'class',
        name,
        term,
        subject: model.subjects[subject],
      });
      return [
        Object.fromEntries(items.map(({ student, score }) => [student.id, score])),
        model.sheet(name, term, subject, today),
      ];
    });
    watched.set(`${term} card of ${id}`, async () => {
      const { content: card } = await reviewCard(await readContext(school.services), { id }, term);
      const { student, scores, attendance } = card;
      return [
        { class: student.class, passMark: card.school.passMark, scores, absent: attendance.absent },
        model.card(id, term, today),
      ];
    });
  }

  async function arrive(firstDay = today) {
    const groups = { class: classAt(random.pick(LEVELS)), room: anyRoom() };
    const { id } = await admin.addStudent({
      studentNo: `S${++serial}`,
      name: `Santri ${serial}`,
      ...groups,
      firstDay,
    });
    model.add(id);
    model.change(id, firstDay, { isEnrolled: true, ...groups, year: Math.max(classYear, yearOn(firstDay)) });
  }

  async function moveUp() {
    classYear++;
    for (const name of namesOf('class').sort(
      (a, b) => LEVELS.indexOf(levelOf(b)) - LEVELS.indexOf(levelOf(a)),
    )) {
      const next = LEVELS[LEVELS.indexOf(levelOf(name)) + 1];
      const to = name.replace(levelOf(name), next);
      const members = enrolled().filter((id) => model.on(id, today).class === name);
      await (next ? admin.moveClass({ from: name, to }) : admin.graduateClass({ class: name }));
      for (const id of members)
        model.change(id, today, next ? { class: to, year: classYear } : { isEnrolled: false });
    }
  }

  async function grade() {
    const term = termOn(recentDay(400));
    const [subject, score] = [random.between(0, 1), random.between(60, 95)];
    await ifAny(
      model.ids().filter((id) => model.termClass(id, term, today)),
      async (studentId) => {
        await admin.saveGrades({ term, subject: model.subjects[subject], scores: [{ studentId, score }] });
        model.grade(studentId, term, subject, score);
        watchTerm(studentId, term, subject);
      },
    );
  }

  async function mark() {
    const [studentId, date, status] = [
      random.pick(model.ids()),
      recentDay(200),
      random.pick(['present', 'absent']),
    ];
    const sending = admin.markAttendance({
      marks: [{ studentId, date, session: 'madrasah', status, markedAt: school.clock.now() }],
    });
    const then = model.on(studentId, date);
    if (!then?.isEnrolled) return expect((await refusal(sending)).code).toBe('not_enrolled_then');
    await sending;
    model.mark(studentId, date, status);
    const kind = random.pick(['class', 'room']);
    watchRoll(kind, then[kind], date);
  }

  const steps = {
    arrive,
    grade,
    mark,
    markAgain: mark,
    // A few days ahead, and never across a year's end, which the model would have to plan for.
    arriveLater: () =>
      (today.slice(5) < '05' || today.slice(5) > '07-20') &&
      arrive(shiftDate(today, random.between(1, daysPerStep - 1))),
    changeClass: () =>
      ifAny(enrolled(), async (studentId) => {
        const name = classAt(levelOf(model.on(studentId, today).class));
        await admin.updateStudent({ studentId, class: name });
        model.change(studentId, today, { class: name });
      }),
    changeRoomLate: () =>
      ifAny(enrolled(), async (studentId) => {
        const [room, from] = [`Kamar ${++serial}`, recentDay(40)];
        await admin.updateStudent({ studentId, room, from });
        model.change(studentId, from, { room });
      }),
    leave: () =>
      ifAny(
        enrolled(shiftDate(today, -1)).filter((id) => model.on(id, today).isEnrolled),
        async (studentId) => {
          await admin.updateStudent({ studentId, status: 'withdrawn' });
          model.change(studentId, today, { isEnrolled: false });
        },
      ),
    comeBack: () =>
      ifAny(
        model.ids().filter((id) => model.on(id, today)?.isEnrolled === false),
        async (studentId) => {
          const groups = { class: classAt('IX'), room: `Kamar ${++serial}` };
          await admin.updateStudent({ studentId, status: 'active', ...groups });
          model.change(studentId, today, {
            isEnrolled: true,
            ...groups,
            year: Math.max(classYear, yearOn(today)),
          });
        },
      ),
    renameGroup() {
      const kind = random.pick(['class', 'room']);
      return ifAny(namesOf(kind), async (name) => {
        const to = kind === 'class' ? `${levelOf(name)}-N${++serial}` : `Kamar ${++serial}`;
        await school.write((tx) => renameGroup(tx, { kind, name }, to));
        for (const id of enrolled())
          if (model.on(id, today)[kind] === name) model.change(id, today, { [kind]: to });
      });
    },
    async respellSubject() {
      model.subjects[0] = random.pick(['Fiqih', 'Fikih', 'Fiqh']);
      await admin.updateSchool({ subjects: model.subjects });
    },
    async setPassMark() {
      const passMark = random.between(65, 85);
      await admin.updateSchool({ passMark });
      model.setPassMark(termOn(today), passMark);
    },
  };

  for (let count = 0; count < 8; count++) await arrive();
  await grade();
  let movesUpOn = `${classYear + 1}-06-20`;
  for (let day = daysPerStep; day < 3 * 365; day += daysPerStep) {
    today = DAYS[day];
    school.clock.set(`${today}T03:00:00Z`);
    const [name, step] = today >= movesUpOn ? ['moveUp', moveUp] : random.pick(Object.entries(steps));
    await step();
    if (step === moveUp) movesUpOn = shiftDate(`${classYear + 1}-06-05`, random.between(0, 25));
    for (const [what, read] of watched) {
      const [actual, expected] = await read();
      expect(actual, `seed ${seed}: ${what}, after ${name} on ${today}`).toEqual(expected);
    }
  }
  return watched.size;
}
