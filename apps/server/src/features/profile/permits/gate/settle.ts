import { inBatches } from '../../../../platform/db/batches';
import type { Transaction } from '../../../../platform/transaction';
import { type RecordChange, recordChanges } from '../../../students/records/changes';
import { factsOf } from '../../../students/records/timelineFacts';
import { refreshSpells } from '../../attendance/spells/refresh';
import { type News, newsOf, tellOfPassings, withdrawOverdueNotice } from './notices';
import { type Entry, inOrder, matchTrips, type PermitRow, statusOf, type Trip } from './trips';

async function readRecords({ db }: Transaction, ids: readonly string[]) {
  const records = new Map(ids.map((id) => [id, { permits: [] as PermitRow[], entries: [] as Entry[] }]));
  for (const row of await inBatches(ids, (batch) =>
    db.selectFrom('permits').selectAll().where('studentId', 'in', batch).execute(),
  ))
    records.get(row.studentId)?.permits.push(row);
  for (const row of await inBatches(ids, (batch) =>
    db.selectFrom('securityLogs').selectAll().where('studentId', 'in', batch).execute(),
  ))
    records.get(row.studentId ?? '')?.entries.push(row);
  return records;
}

async function followTrip(tx: Transaction, before: PermitRow, trip?: Trip): Promise<RecordChange[]> {
  const [leftAt, returnedAt] = [trip?.exit.at ?? null, trip?.back?.at ?? null];
  if (leftAt === before.leftAt && returnedAt === before.returnedAt) return [];
  const status = statusOf(before, trip);
  const wasNeverOverdue = status !== 'out' && status !== 'late';
  if (wasNeverOverdue) await withdrawOverdueNotice(tx, before);
  const overdueNotifiedAt = wasNeverOverdue ? null : before.overdueNotifiedAt;
  const fields = { status, leftAt, returnedAt, overdueNotifiedAt };
  await tx.db.updateTable('permits').set(fields).where('id', '=', before.id).execute();

  const facts = factsOf.permits({ ...before, ...fields });
  const isStep = (leftAt && !before.leftAt) || (returnedAt && !before.returnedAt);
  return [
    {
      studentId: before.studentId,
      id: before.id,
      verb: status,
      facts: status === 'out' && overdueNotifiedAt ? { ...facts, status: 'overdue' } : facts,
      // A correction is audited as the gate entry's.
      isLoggedInBulk: !isStep,
    },
  ];
}

/**
 * Every write to a student's gate entries ends here, so that permits, spells, the timeline and notices follow the
 * log. `gone` are the entries just taken from these students, who must be locked.
 */
export async function settlePassings(
  tx: Transaction,
  studentIds: readonly string[],
  gone: readonly Entry[] = [],
): Promise<void> {
  const ids = [...new Set(studentIds)];
  const changes: RecordChange[] = [];
  const news: News[] = [];
  const goneFrom = new Set(gone.map(({ permitId }) => permitId));
  for (const [studentId, records] of await readRecords(tx, ids)) {
    const entries = inOrder(records.entries);
    const isLogged = ({ id }: PermitRow) => goneFrom.has(id) || entries.some((e) => e.permitId === id);
    // A used permit that the log never knew, such as the demo's past ones, stays as it is.
    const permits = records.permits.filter((permit) =>
      permit.leftAt ? isLogged(permit) : tx.flags.permits?.enabled !== false,
    );
    const { trips, tripOfEntry } = matchTrips(entries, permits, tx.school.timeZone);

    // The database allows a student only one open trip, so that one is written last.
    const isOpen = (permit: PermitRow) => Number(statusOf(permit, trips.get(permit.id)) === 'out');
    for (const permit of permits.sort((a, b) => isOpen(a) - isOpen(b)))
      changes.push(...(await followTrip(tx, permit, trips.get(permit.id))));

    for (const [index, entry] of entries.entries()) {
      const trip = tripOfEntry.get(entry.id);
      const previous = entries[index - 1];
      const kind = newsOf(entry, trip, previous && !tripOfEntry.has(previous.id) ? previous : undefined);
      const fields = { permitId: trip?.permit.id ?? null, toldAs: kind ? `${kind} ${entry.at}` : null };
      if (fields.permitId === entry.permitId && fields.toldAs === entry.toldAs) continue;
      await tx.db.updateTable('securityLogs').set(fields).where('id', '=', entry.id).execute();
      if (fields.toldAs !== entry.toldAs) news.push({ ...entry, ...fields, studentId, kind });
    }
  }
  await recordChanges(tx, 'permits', changes);
  await refreshSpells(tx, ids);
  await tellOfPassings(tx, news, gone);
}
