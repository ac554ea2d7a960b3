import { type Application, type ApplicationMove, canMoveApplication } from '@pesantren/contract';
import { audit } from '../../platform/audit';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { updateApplication } from './queries';

/** The field that keeps each move's time, for the tracker. */
const timeFields = {
  submitted: 'submittedAt',
  in_selection: 'selectionAt',
  accepted: 'decidedAt',
  rejected: 'decidedAt',
  re_registered: 'reRegisteredAt',
} as const satisfies Record<ApplicationMove, keyof Application>;

export async function moveApplication(
  tx: Transaction,
  { id, userId, status, feePaidAt, period }: Application,
  to: ApplicationMove,
  changes: Partial<Row<'applications'>> = {},
): Promise<void> {
  if (!canMoveApplication(status, to)) throw new Refusal('wrong_status', { status });
  // Whoever moves on while the fee is 0 is done with it, also if it is raised later.
  const waiver = !feePaidAt && !period.fee && to !== 'rejected' && { feePaidAt: tx.now };
  await updateApplication(tx, id, { note: '', ...changes, ...waiver, status: to, [timeFields[to]]: tx.now });
  await audit(tx, { action: `application.${to}`, userId, recordId: id });
}
