import { type Caller, requireAuthor } from '../../../../access/caller';
import { audit } from '../../../../platform/audit';
import { found, Refusal } from '../../../../platform/errors';
import type { Transaction } from '../../../../platform/transaction';
import type { Entry } from './trips';

type Given = Pick<Entry, 'id' | 'studentId' | 'direction' | 'at'> & Partial<Entry>;

export const newEntry = ({ actorId }: Transaction, given: Given): Entry => ({
  visitorName: null,
  permitId: null,
  namedPermitId: null,
  note: '',
  recordedBy: found(actorId),
  revisedAt: null,
  toldAs: null,
  standsAlone: 0,
  ...given,
});

/** A phone's clock may run ahead, and a time in the future would sort after the next passing. */
export const atLatestNow = ({ now }: Transaction, at: string): string => (at < now ? at : now);

export const auditOf = (verb: string, { id, studentId }: Entry, detail?: Record<string, string>) => ({
  action: `gate.${verb}`,
  recordId: id,
  studentId: studentId ?? undefined,
  detail,
});

/** A passing on a permit is the next shift's to put right too. Any other entry is its author's. */
export function requireMayChange(caller: Caller, entry: Entry): void {
  if (!entry.permitId && !entry.namedPermitId) requireAuthor(caller, entry.recordedBy);
}

/** After a correction: a slip in a time must not turn a child who is back into one who is out. */
export async function refuseCrossing({ db }: Transaction, { permitId, studentId }: Entry): Promise<void> {
  if (!permitId || !studentId) return;
  const entries = await db
    .selectFrom('securityLogs')
    .select(['direction', 'at'])
    .where((eb) => eb.and({ studentId, permitId }))
    .orderBy('at')
    .orderBy('direction', 'desc')
    .execute();
  if (entries[0]?.direction === 'in' && entries.some(({ direction }) => direction === 'out'))
    throw new Refusal('return_before_exit', { studentId });
}

export async function correctEntry(tx: Transaction, stored: Entry, fields: Partial<Entry>): Promise<void> {
  const { at = stored.at } = fields;
  await tx.db.updateTable('securityLogs').set(fields).where('id', '=', stored.id).execute();
  await audit(tx, auditOf('corrected', stored, at === stored.at ? undefined : { from: stored.at, to: at }));
}

/** The id is remembered, so that a tap which is sent again, or arrives late, stays undone. */
export async function undoEntry(tx: Transaction, entry: Entry): Promise<void> {
  const { id, direction, at } = entry;
  await tx.db.deleteFrom('securityLogs').where('id', '=', id).execute();
  await tx.db
    .insertInto('undonePassings')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await audit(tx, auditOf('removed', entry, { direction, at }));
}
