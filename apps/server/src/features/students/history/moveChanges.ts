import { BEGINNING, groupKinds, isEnrolled } from '@pesantren/contract';
import { insertMany } from '../../../platform/db/batches';
import type { Transaction } from '../../../platform/transaction';
import type { Dated } from '../../../tables/history';
import { announceRosterChanges } from '../changes';
import { type History, readHistories, storeHistories } from './history';
import { dayBefore, overlay, spanOn, without } from './spans';

/** A change on the day `from` happens on `to` instead. Changes that it passes are overtaken by it. */
function withChangeMoved<Span extends Dated>(spans: Span[], from: string, to: string): Span[] {
  const [before, after] = [spanOn(spans, dayBefore(from)), spanOn(spans, from)];
  if (before === after) return spans;
  const [stretched, days] =
    to < from
      ? [after, { firstDay: to, lastDay: dayBefore(from) }]
      : [before, { firstDay: from, lastDay: dayBefore(to) }];
  return stretched ? overlay(spans, { ...stretched, ...days }) : without(spans, days);
}

function moveInHistory(history: History, from: string, to: string): void {
  history.enrolments = withChangeMoved(history.enrolments, from, to);
  const away: Dated[] = history.enrolments.filter((enrolment) => !isEnrolled(enrolment));
  const arrival = history.enrolments[0]?.firstDay ?? BEGINNING;
  if (arrival > BEGINNING) away.push({ firstDay: BEGINNING, lastDay: dayBefore(arrival) });
  for (const kind of groupKinds)
    history[kind] = away.reduce(
      (spans, days) => without(spans, days),
      withChangeMoved(history[kind], from, to),
    );
}

const changingOn = ({ db }: Transaction, table: 'enrolments' | 'memberships' | 'assignments', day: string) =>
  db.selectFrom(table).where((eb) => eb('firstDay', '=', day).or('lastDay', '=', dayBefore(day)));

async function moveAssignments(tx: Transaction, from: string, to: string): Promise<void> {
  const { db } = tx;
  for (const key of await changingOn(tx, 'assignments', from)
    .select(['userId', 'groupId'])
    .distinct()
    .execute()) {
    const held = await db
      .deleteFrom('assignments')
      .where((eb) => eb.and(key))
      .returningAll()
      .execute();
    await insertMany(db, 'assignments', withChangeMoved(held, from, to));
  }
}

/** Moves every arrival, leaving, change of group and of teacher from one day to another. The roster must be locked. */
export async function moveChanges(tx: Transaction, from: string, to: string): Promise<void> {
  const students = await changingOn(tx, 'enrolments', from)
    .select('studentId')
    .union(changingOn(tx, 'memberships', from).select('studentId'))
    .execute();
  const histories = await readHistories(
    tx.db,
    students.map(({ studentId }) => studentId),
  );
  for (const history of histories.values()) moveInHistory(history, from, to);
  await storeHistories(tx, histories);
  await moveAssignments(tx, from, to);
  await announceRosterChanges(tx, [...histories.keys()]);
}
