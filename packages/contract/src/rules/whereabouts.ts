import type { AttendanceRecord, Spell } from '../areas/profile/attendance';
import type { Profile } from '../areas/profile/summary';
import type { SchoolSettings } from '../areas/school/settings';
import type { StudentStatus } from '../areas/students/directory';
import { markMoment } from './roll';
import { schoolDate } from './schoolTime';

type Mark = Pick<AttendanceRecord, 'date' | 'session' | 'status' | 'markedAt'>;

/** States that last, the most pressing first. */
export const lastingKinds = ['overdue', 'out', 'referred', 'home', 'resting', 'sick', 'gate'] as const;
export type LastingKind = (typeof lastingKinds)[number];

export type Whereabouts =
  /** `until` is a permit's deadline, or the end of an illness's last day. */
  | { kind: LastingKind; since: string; until: string | null }
  | { kind: 'not_enrolled'; status: Exclude<StudentStatus, 'active'> }
  | { kind: 'clinic' | 'returned' | 'entered' | 'recovered'; at: string }
  | { kind: 'marked'; at: string; record: Mark }
  | { kind: 'unrecorded' };

export interface WhereaboutsFacts {
  status: StudentStatus;
  spells: readonly Spell[];
  marks: readonly Mark[];
}

export const spellCovers = ({ from, to }: Pick<Spell, 'from' | 'to'>, moment: string): boolean =>
  from <= moment && (!to || moment < to);

function lastingState(spells: readonly Spell[], now: string): Whereabouts | undefined {
  // A fact can be dated a little after the reader's clock.
  const states = spells
    .filter(({ from, to }) => !to || (now < to && from < to))
    .flatMap(({ kind, from, to, due, isEnded }) => {
      if (kind === 'approved' || kind === 'visit' || isEnded) return [];
      const lasting: LastingKind = kind !== 'permit' ? kind : due && now > due ? 'overdue' : 'out';
      return { kind: lasting, since: from, until: due ?? to };
    });
  return states.sort(
    (a, b) =>
      lastingKinds.indexOf(a.kind) - lastingKinds.indexOf(b.kind) ||
      Date.parse(b.since) - Date.parse(a.since),
  )[0];
}

type Fact = Extract<Whereabouts, { at: string }>;

function factsIn({ kind, from, to, isEnded }: Spell): Fact[] {
  if (kind === 'visit') return [{ kind: 'clinic', at: from }];
  if (!to || !isEnded) return [];
  return [{ kind: kind === 'permit' ? 'returned' : kind === 'gate' ? 'entered' : 'recovered', at: to }];
}

/** Of two facts at one moment, the one that would worry a parent counts. */
const concernOf = (fact: Fact) =>
  fact.kind === 'marked' ? ['present', '', 'permitted', 'sick', 'absent'].indexOf(fact.record.status) : 1;

/**
 * Where a student is, from recorded facts only: a state that lasts, or else today's newest fact. It takes the
 * time as an argument, so that a cached profile turns overdue, and stops claiming "at school" after midnight,
 * without the network.
 */
export function whereaboutsOf(
  { status, spells, marks }: WhereaboutsFacts,
  now: string,
  school: SchoolSettings,
): Whereabouts {
  const lasting = lastingState(spells, now);
  if (status !== 'active') return (status === 'on_leave' && lasting) || { kind: 'not_enrolled', status };
  if (lasting) return lasting;

  const today = schoolDate(now, school.timeZone);
  const facts = spells.flatMap(factsIn).filter(({ at }) => schoolDate(at, school.timeZone) === today);
  const lastTapFirst = marks
    .filter(({ date }) => date === today)
    .sort((a, b) => Number(a.markedAt < b.markedAt) - Number(a.markedAt > b.markedAt));
  for (const record of lastTapFirst) {
    // No mark describes a moment after its tap, so the rest can't be the newest fact.
    if (facts.some(({ at }) => at > record.markedAt)) break;
    facts.push({ kind: 'marked', at: markMoment(record, school), record });
  }
  return (
    facts.sort((a, b) => Date.parse(b.at) - Date.parse(a.at) || concernOf(b) - concernOf(a))[0] ?? {
      kind: 'unrecorded',
    }
  );
}

export const whereaboutsIn = (
  { student, spells, attendance }: Profile,
  now: string,
  school: SchoolSettings,
): Whereabouts =>
  whereaboutsOf({ status: student.status, spells, marks: attendance?.items ?? [] }, now, school);
