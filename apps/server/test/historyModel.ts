import { shiftDate } from '@pesantren/contract';

export const FIRST_DAY = '2026-07-06';
export const DAYS = Array.from({ length: 3 * 365 + 60 }, (_, index) => shiftDate(FIRST_DAY, index));

export const yearOn = (date) => Number(date.slice(0, 4)) - Number(date.slice(5) < '07');
export const termOn = (date) => `${yearOn(date)}/${yearOn(date) + 1}-${date.slice(5) < '07' ? 2 : 1}`;

/** A school's history with no cleverness: what each student was on each single day. */
export function historyModel(subjects) {
  const students = new Map();
  const passMarks = Object.fromEntries(DAYS.map((day) => [termOn(day), 75]));
  const ids = () => [...students.keys()];
  const on = (id, day) => students.get(id).days[day];

  function termClass(id, term, today) {
    const held = DAYS.filter((day) => termOn(day) === term && day <= today).map((day) => on(id, day));
    return held.findLast((state) => state?.isEnrolled && state.year <= Number(term.slice(0, 4)))?.class;
  }

  return {
    subjects: [...subjects],
    ids,
    on,
    termClass,
    add: (id) => students.set(id, { days: {}, marks: {}, grades: {} }),
    change(id, from, fields) {
      const { days } = students.get(id);
      for (const day of DAYS) if (day >= from) days[day] = { ...days[day], ...fields };
    },
    mark: (id, day, status) => (students.get(id).marks[day] = status),
    grade: (id, term, subject, score) => (students.get(id).grades[`${term} ${subject}`] = score),
    setPassMark(from, mark) {
      for (const term of Object.keys(passMarks)) if (term >= from) passMarks[term] = mark;
    },

    roll: (kind, name, day) =>
      Object.fromEntries(
        ids()
          .filter((id) => on(id, day)?.isEnrolled && on(id, day)[kind] === name)
          .map((id) => [id, students.get(id).marks[day]]),
      ),
    sheet: (name, term, subject, today) =>
      Object.fromEntries(
        ids()
          .filter((id) => termClass(id, term, today) === name)
          .map((id) => [id, students.get(id).grades[`${term} ${subject}`] ?? null]),
      ),
    card(id, term, today) {
      const { grades, marks } = students.get(id);
      return {
        class: termClass(id, term, today) ?? '',
        passMark: passMarks[term],
        scores: this.subjects.flatMap((name, subject) =>
          grades[`${term} ${subject}`] ? { subject: name, score: grades[`${term} ${subject}`] } : [],
        ),
        absent: Object.entries(marks).filter(([day, status]) => termOn(day) === term && status === 'absent')
          .length,
      };
    },
  };
}
