import type { NoticeKind, PermitChangeKind } from '@pesantren/contract';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Row } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { groupBy } from '../../../platform/groupBy';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';
import { refreshPermitSpells } from '../attendance/spells/refresh';

type PermitRow = Row<'permits'>;
export type PermitTerms = Pick<PermitRow, 'reason' | 'collectedBy' | 'from' | 'to'>;

export interface Change {
  kind: PermitChangeKind;
  before?: string;
  after?: string;
}

/** A permit as it is stored, what to set on it, and the lines that this adds to its card. */
export interface Amendment {
  permit: PermitRow;
  set: Partial<PermitRow>;
  changes: Change[];
}

export function correction(permit: PermitRow, terms: Partial<PermitTerms>): Amendment {
  const kinds = {
    to: (terms.to ?? permit.to) < permit.to ? 'shortened' : 'extended',
    from: 'rescheduled',
    collectedBy: 'collector',
    reason: 'reason',
  } as const;
  const amendment: Amendment = { permit, set: {}, changes: [] };
  for (const field of ['to', 'from', 'collectedBy', 'reason'] as const) {
    const [before, after] = [permit[field], terms[field] ?? permit[field]];
    if (before === after) continue;
    amendment.set[field] = after;
    amendment.changes.push({ kind: kinds[field], before, after });
  }
  // With a new deadline it can become overdue, or lapse, again.
  if (amendment.set.to) Object.assign(amendment.set, { overdueNotifiedAt: null, lapseNotedAt: null });
  return amendment;
}

export const cancellation = (now: string, permit: PermitRow, kind: 'cancelled' | 'replaced'): Amendment => ({
  permit,
  set: { status: 'cancelled', cancelledAt: now },
  changes: [{ kind }],
});

const noticeOfChange: Partial<Record<PermitChangeKind, NoticeKind>> = {
  shortened: 'permit_shortened',
  extended: 'permit_extended',
  collector: 'permit_collector_changed',
};

/** A correction makes one notice. It names a new deadline or collector, where nothing else of weight came with it. */
export function noticeOfCorrection({ changes }: Amendment): NoticeKind {
  const [first, second] = changes.filter(({ kind }) => kind !== 'reason');
  return (first && !second && noticeOfChange[first.kind]) || 'permit_changed';
}

export async function logChanges(
  tx: Transaction,
  changed: readonly Pick<Amendment, 'permit' | 'changes'>[],
  note: string,
): Promise<void> {
  await insertMany(
    tx.db,
    'permitChanges',
    changed.flatMap(({ permit, changes }) =>
      changes.map(({ kind, before = null, after = null }, index) => ({
        studentId: permit.studentId,
        permitId: permit.id,
        id: newId(),
        kind,
        at: tx.now,
        actorId: found(tx.actorId),
        note: index ? '' : note,
        before,
        after,
      })),
    ),
  );
}

/** Stores the amendments with few statements, and returns the permits as they are now. The students must be locked. */
export async function amendPermits(
  tx: Transaction,
  amendments: readonly Amendment[],
  note: string,
): Promise<PermitRow[]> {
  for (const alike of groupBy(amendments, ({ set }) => JSON.stringify(set)).values())
    await inBatches(
      alike.map(({ permit }) => permit.id),
      (ids) => tx.db.updateTable('permits').set(found(alike[0]).set).where('id', 'in', ids).execute(),
    );
  await logChanges(tx, amendments, note);
  return amendments.map(({ permit, set }) => ({ ...permit, ...set }));
}

/** For a group leave, which has one audit entry of its own. */
export async function recordInBulk(
  tx: Transaction,
  permitsByVerb: Record<string, readonly PermitRow[]>,
): Promise<void> {
  const changes = Object.entries(permitsByVerb).flatMap(([verb, permits]) =>
    permits.map((permit) => ({
      studentId: permit.studentId,
      id: permit.id,
      verb,
      facts: factsOf.permits(permit),
      isLoggedInBulk: true,
    })),
  );
  await recordChanges(tx, 'permits', changes);
  await refreshPermitSpells(tx, Object.values(permitsByVerb).flat());
}
