import { waitBriefly } from '../../../platform/pace';
import { readSchoolState, touchSchool } from '../../../platform/schoolState';
import { readContext, type Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { announceRosterChanges, lockRoster } from '../changes';
import { readHistories, showToday } from './history';

/** Lets the arrivals, moves and leavings that are due take effect, or undoes them if the clock was ahead. */
export async function turnDay(services: Services): Promise<void> {
  const context = await readContext(services);
  if (context.rosterDay === context.today) return;
  await transact(services, null, async (tx) => {
    const { db, today } = tx;
    await lockRoster(tx);
    const { rosterDay } = await readSchoolState(db);
    if (rosterDay === today) return;
    await touchSchool(db);
    await db.updateTable('school').set({ rosterDay: today }).execute();
    const [earlier, later] = rosterDay < today ? [rosterDay, today] : [today, rosterDay];
    const changing = (table: 'enrolments' | 'memberships') =>
      db
        .selectFrom(table)
        .select('studentId')
        .where((eb) => eb.between('firstDay', earlier, later).or(eb.between('lastDay', earlier, later)));
    const students = await changing('enrolments').union(changing('memberships')).execute();
    const changed = await showToday(
      tx,
      await readHistories(
        db,
        students.map(({ studentId }) => studentId),
      ),
    );
    await announceRosterChanges(tx, changed);
  });
}

const turns = new WeakMap<Services, { since: string; done: Promise<void> }>();

/**
 * A write always waits for the turn. A reader who would wait long, as behind an import, gets yesterday's groups
 * under yesterday's ETag, and hears of the changes when they are made.
 */
export async function turnDayForRequest(services: Services, { forReader }: { forReader: boolean }) {
  if (!forReader) return turnDay(services);
  let turn = turns.get(services);
  if (!turn) {
    turn = { since: services.clock.now(), done: turnDay(services).finally(() => turns.delete(services)) };
    turns.set(services, turn);
  }
  await waitBriefly(services.clock, turn.done, turn.since);
}
