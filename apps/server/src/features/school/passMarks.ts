import { activeTerm, nextTerm, passMarksIn, type SchoolSettings } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';

type PassMarks = SchoolSettings['passMarks'];

export interface PassMarkChange {
  passMark?: number;
  /** Null gives a subject the usual pass mark again. */
  subjects?: readonly { id: string; passMark: number | null }[];
}

/** Changes the pass marks from one term on, or up to the term `until`. What the change leaves out stays. */
export function passMarksWith(
  passMarks: PassMarks,
  { passMark, subjects = [] }: PassMarkChange,
  first: string,
  until?: string,
): PassMarks {
  const starts = new Set([...passMarks.map(({ from }) => from), first, until ?? first]);
  const changed = [...starts].sort().map((from) => {
    const held = { ...passMarksIn({ passMarks }, from), from };
    if (from < first || (until && from >= until)) return held;
    const own = new Map(Object.entries(held.bySubject));
    for (const subject of subjects)
      if (subject.passMark === null) own.delete(subject.id);
      else own.set(subject.id, subject.passMark);
    return { from, passMark: passMark ?? held.passMark, bySubject: Object.fromEntries(own) };
  });
  return changed.filter(
    (held, index) => !isDeepStrictEqual(held, { ...changed[index - 1], from: held.from }),
  );
}

/** A change to the current term holds from it on, and one to a past term corrects that term alone. */
export const passMarksAfter = (school: SchoolSettings, today: string, term: string, change: PassMarkChange) =>
  passMarksWith(
    school.passMarks,
    change,
    term,
    term < activeTerm(school, today) ? nextTerm(term) : undefined,
  );
