import {
  type EnrolmentStatus,
  FOREVER,
  type GroupKind,
  groupKinds,
  groupNameKey,
  isEnrolled,
} from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { invalidField } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { lockRoster } from '../changes';
import { followYearEnd } from '../yearEnd/settle';
import { GroupDirectory } from './groups';
import { type History, readHistories, standingOn, storeHistories } from './history';
import { overlay, spanOn, untilNextChange, without } from './spans';

/** What changes for one student. A group that is left out stays, and a blank name takes the student out of it. */
export interface Placement extends Partial<Record<GroupKind, string>> {
  studentId: string;
  status?: EnrolmentStatus;
  /** By default today. An earlier day corrects the days since; a change that is planned for later stays. */
  from?: string;
  /** Corrects the day on which the student first arrived. */
  firstDay?: string;
}

function moveFirstDay(history: History, firstDay: string): void {
  const [arrival] = history.enrolments;
  if (!arrival || !isEnrolled(arrival)) return;
  const lastDay = history.enrolments.filter(isEnrolled).at(-1)?.lastDay ?? FOREVER;
  if (firstDay > lastDay) throw invalidField('firstDay', 'too_large', lastDay);
  const moved = <Span extends { firstDay: string; lastDay: string }>(spans: Span[]) =>
    spans
      .filter((span) => span.lastDay >= firstDay)
      .map((span) =>
        span.firstDay < firstDay || span.firstDay === arrival.firstDay ? { ...span, firstDay } : span,
      );
  history.enrolments = moved(history.enrolments);
  for (const kind of groupKinds) history[kind] = moved(history[kind]);
}

/** A change to one who has yet to arrive, or has left, is about their first or their last days. */
function effectiveDay({ enrolments }: History, from: string, today: string): string | undefined {
  const enrolled = enrolments.filter(isEnrolled);
  if (spanOn(enrolled, from)) return from;
  return (
    enrolled.find(({ firstDay }) => firstDay > from)?.firstDay ??
    (from <= today ? enrolled.at(-1)?.lastDay : undefined)
  );
}

function setStatus(
  history: History,
  studentId: string,
  status: EnrolmentStatus,
  from: string,
  today: string,
): void {
  const isLeaving = !isEnrolled({ status });
  const arrival = history.enrolments[0]?.firstDay ?? from;
  const firstDay = isLeaving || from > arrival ? from : arrival;
  const days = {
    firstDay,
    lastDay: isLeaving ? FOREVER : untilNextChange(history.enrolments, firstDay > today ? firstDay : today),
  };
  history.enrolments = overlay(history.enrolments, { studentId, status, ...days });
  if (isLeaving) for (const kind of groupKinds) history[kind] = without(history[kind], days);
}

function setGroup(
  history: History,
  directory: GroupDirectory,
  { studentId, kind, name }: { studentId: string; kind: GroupKind; name: string },
  from: string,
  today: string,
): void {
  const spans = history[kind];
  const days = {
    // A first class was the student's all along: the office had only not entered it.
    firstDay:
      kind === 'class' && !spans.length && from <= today ? (history.enrolments[0]?.firstDay ?? from) : from,
    lastDay: untilNextChange(spans, from > today ? from : today),
  };
  const group = name ? directory.groupFor(kind, name, from, spanOn(spans, from)) : undefined;
  history[kind] = group
    ? overlay(spans, { studentId, kind, groupId: group.id, name: group.name, year: group.year, ...days })
    : without(spans, days);
  for (const absence of history.enrolments)
    if (!isEnrolled(absence)) history[kind] = without(history[kind], absence);
}

/** Changes a history in memory. */
export function place(
  history: History,
  directory: GroupDirectory,
  { studentId, status, firstDay, ...placement }: Placement,
  today: string,
): void {
  const { from = today } = placement;
  if (firstDay) moveFirstDay(history, firstDay);
  const before = standingOn(history, from);
  const isReturning =
    status && isEnrolled({ status }) && before && before.status !== 'incoming' && !isEnrolled(before);
  if (status) setStatus(history, studentId, status, from, today);
  // Without another class, a return only undoes the leaving.
  const resumes = isReturning && groupNameKey(placement.class ?? before.class) === groupNameKey(before.class);
  // An arrival that is put off may fall in another school year, whose classes are other groups.
  const isPostponed = firstDay !== undefined && firstDay > today;
  const day = effectiveDay(history, from, today);
  for (const kind of groupKinds) {
    const name = placement[kind] ?? (resumes || isPostponed ? before?.[kind] : undefined);
    if (day && name !== undefined) setGroup(history, directory, { studentId, kind, name }, day, today);
  }
}

/** Every change of a student's status or groups goes through here. Returns the students whose history changed. */
export async function placeStudents(tx: Transaction, placements: readonly Placement[]): Promise<string[]> {
  await lockRoster(tx);
  const directory = await GroupDirectory.read(tx);
  const stored = await readHistories(
    tx.db,
    placements.map(({ studentId }) => studentId),
  );
  const histories = structuredClone(stored);
  for (const placement of placements) {
    const history = histories.get(placement.studentId);
    if (history) place(history, directory, placement, tx.today);
  }
  const changed = new Map(
    [...histories].filter(([id, history]) => !isDeepStrictEqual(history, stored.get(id))),
  );
  await directory.store(tx);
  await storeHistories(tx, changed);
  await followYearEnd(tx, [...changed.keys()]);
  return [...changed.keys()];
}
