import { instantAt, schoolDate } from '@pesantren/contract';
import type { ExpressionBuilder } from 'kysely';
import { inBatches, insertMany } from '../../../../platform/db/batches';
import { dateOfEpochDay, epochDay } from '../../../../platform/db/epoch';
import type { Db, Row, Tables } from '../../../../platform/db/tables';
import type { Transaction } from '../../../../platform/transaction';
import { recordChanges, touchStudents } from '../../../students/records/changes';
import { idOf, ofStudent } from '../../../students/records/keys';
import { factsOf } from '../../../students/records/timelineFacts';
import { markId, markOf, selectMarks } from '../rows';
import { bulkRule } from './bulk';
import { deriveSpells, type SpellSources } from './derive';
import { readFollowUps } from './illness';
import { selectSpells } from './read';

export async function readSpellSources(db: Db, ids: readonly string[]): Promise<Map<string, SpellSources>> {
  const sources = new Map<string, SpellSources>(
    ids.map((id) => [
      id,
      {
        permits: [],
        visits: [],
        entries: [],
        async nextSeenAfter(date) {
          const seen = await db
            .selectFrom('attendance')
            .select('day')
            .where(ofStudent(id))
            .where('day', '>', epochDay(date))
            .where('status', '=', 'present')
            .where('bulkStatus', 'is', null)
            .orderBy('day')
            .limit(1)
            .executeTakeFirst();
          return seen && dateOfEpochDay(seen.day);
        },
      },
    ]),
  );
  const permits = db
    .selectFrom('permits')
    .select(['studentId', 'id', 'status', 'from', 'to', 'leftAt', 'returnedAt']);
  for (const row of await inBatches(ids, (batch) => permits.where('studentId', 'in', batch).execute()))
    sources.get(row.studentId)?.permits.push(row);
  const visits = db
    .selectFrom('healthVisits')
    .select(['studentId', 'id', 'date', 'outcome', 'until', 'recoveredAt']);
  for (const row of await inBatches(ids, (batch) => visits.where('studentId', 'in', batch).execute()))
    sources.get(row.studentId)?.visits.push(row);
  const entries = db
    .selectFrom('securityLogs')
    .select(['studentId', 'id', 'direction', 'at', 'permitId'])
    .orderBy('at')
    .orderBy('id');
  for (const row of await inBatches(ids, (batch) => entries.where('studentId', 'in', batch).execute()))
    sources.get(row.studentId ?? '')?.entries.push(row);
  return sources;
}

const textOf = ({ recordId, kind, from, to, due, isEnded }: Row<'spells'>) =>
  [recordId, kind, from, to, due, isEnded].join();

/** The bulk marks of these students follow their spells, from the earliest one that changed. */
async function followSpells(tx: Transaction, changed: readonly Row<'spells'>[]): Promise<void> {
  const { db } = tx;
  const since = changed.reduce((first, { from }) => (from < first ? from : first), tx.now);
  const rows = await inBatches([...new Set(changed.map(({ studentId }) => studentId))], (ids) =>
    selectMarks(db)
      .select(idOf('studentKeys', 'studentKey').as('studentId'))
      .where('studentKey', 'in', db.selectFrom('studentKeys').select('key').where('id', 'in', ids))
      .where('day', '>=', epochDay(schoolDate(since, tx.school.timeZone)) - 1)
      .where('bulkStatus', 'is not', null)
      .execute(),
  );
  const marks = rows.map((row) => ({
    stored: row.status,
    sent: { ...markOf(row.studentId, row, () => ''), status: row.bulkStatus ?? row.status },
  }));
  const statusOf = await bulkRule(
    tx,
    marks.map(({ sent }) => sent),
  );
  const changes = [];
  for (const { stored, sent } of marks) {
    const status = statusOf(sent);
    if (status === stored) continue;
    const { studentId, date, session } = sent;
    const slot = { day: epochDay(date), session };
    if (status)
      await db
        .updateTable('attendance')
        .set({ status })
        .where(ofStudent(studentId))
        .where((eb) => eb.and(slot))
        .execute();
    else
      await db
        .deleteFrom('attendance')
        .where(ofStudent(studentId))
        .where((eb) => eb.and(slot))
        .execute();
    changes.push({
      studentId,
      id: markId(sent),
      verb: status ? 'corrected' : 'removed',
      facts: status && factsOf.attendance({ ...sent, status }),
      detail: { from: stored, to: status },
    });
  }
  await recordChanges(tx, 'attendance', changes);
}

const ofRecords =
  (keys: readonly Pick<Row<'spells'>, 'studentId' | 'recordId'>[]) =>
  (eb: ExpressionBuilder<Tables, 'spells'>) =>
    eb.and(
      (['studentId', 'recordId'] as const).map((column) =>
        eb(
          column,
          'in',
          keys.map((key) => key[column]),
        ),
      ),
    );

/** Every write to a permit, a clinic visit or a student's gate entry ends here. The students must be locked. */
export async function refreshSpells(tx: Transaction, studentIds: readonly string[]): Promise<void> {
  const { db } = tx;
  const ids = [...new Set(studentIds)];
  const derived: Row<'spells'>[] = [];
  const followUps = await readFollowUps(db, ids);
  for (const [id, sources] of await readSpellSources(db, ids))
    derived.push(
      ...(await deriveSpells(id, { ...sources, followUps: followUps.get(id) }, tx.school.timeZone)),
    );
  const stored = await inBatches(ids, (batch) =>
    db.selectFrom('spells').selectAll().where('studentId', 'in', batch).execute(),
  );
  await replaceSpells(tx, stored, derived);
}

/** `refreshSpells` for a write to thousands of permits alone. A permit's spell depends on nothing else, so no history is read. */
export async function refreshPermitSpells(
  tx: Transaction,
  permits: readonly Row<'permits'>[],
): Promise<void> {
  const derived: Row<'spells'>[] = [];
  for (const permit of permits) {
    const sources = { permits: [permit], visits: [], entries: [], nextSeenAfter: async () => undefined };
    derived.push(...(await deriveSpells(permit.studentId, sources, tx.school.timeZone)));
  }
  const keys = permits.map(({ studentId, id }) => ({ studentId, recordId: id }));
  const stored = await inBatches(keys, (batch) =>
    tx.db.selectFrom('spells').selectAll().where(ofRecords(batch)).execute(),
  );
  await replaceSpells(tx, stored, derived);
}

async function replaceSpells(
  tx: Transaction,
  stored: Row<'spells'>[],
  derived: Row<'spells'>[],
): Promise<void> {
  const { db } = tx;
  const [derivedTexts, storedTexts] = [new Set(derived.map(textOf)), new Set(stored.map(textOf))];
  const gone = stored.filter((spell) => !derivedTexts.has(textOf(spell)));
  // A record's spells are deleted together, and an illness has one for each stage.
  const cleared = new Set(gone.map(({ recordId }) => recordId));
  const added = derived.filter((spell) => cleared.has(spell.recordId) || !storedTexts.has(textOf(spell)));
  if (!gone.length && !added.length) return;

  await inBatches(gone, (batch) => db.deleteFrom('spells').where(ofRecords(batch)).execute());
  await insertMany(db, 'spells', added);
  const changed = [...gone, ...added];
  await touchStudents(
    tx,
    changed.map(({ studentId }) => studentId),
    'attendance',
  );
  await followSpells(tx, changed);
}

/** A person's mark can show that a student who was logged out of the gate is back, and removing it undoes that. */
export async function refreshExits(
  tx: Transaction,
  marks: readonly { studentId: string; date: string }[],
): Promise<void> {
  const since = marks.reduce((first, { date }) => (date < first ? date : first), tx.today);
  const exits = await inBatches([...new Set(marks.map(({ studentId }) => studentId))], (ids) =>
    selectSpells(tx.db, instantAt(since, '00:00', tx.school.timeZone))
      .where('studentId', 'in', ids)
      .where('kind', '=', 'gate')
      .execute(),
  );
  if (exits.length)
    await refreshSpells(
      tx,
      exits.map(({ studentId }) => studentId),
    );
}
