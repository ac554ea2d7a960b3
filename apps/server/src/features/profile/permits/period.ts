import { DAY_MS, later, type PermitStatus } from '@pesantren/contract';
import type { Db } from '../../../platform/db/tables';
import { invalidField } from '../../../platform/errors';

export interface Period {
  from: string;
  to: string;
}

export const openStatuses: readonly PermitStatus[] = ['requested', 'approved', 'out'];

/** The paperwork of an emergency can follow the departure. */
const BACKDATING_MS = DAY_MS;

/** A time that is stored already may stay, so that the rest of a running or overdue permit can be corrected. */
export function refusePastPeriod(now: string, { from, to }: Period, stored?: Period): void {
  if (to !== stored?.to && to <= now) throw invalidField('to', 'in_past');
  if (from !== stored?.from && from < later(now, -BACKDATING_MS)) throw invalidField('from', 'in_past');
}

/** Permits that hold part of a period. A lapsed one holds none. */
export const selectOverlapping = (db: Db, now: string, { from, to }: Period) =>
  db
    .selectFrom('permits')
    .where('permits.status', 'in', openStatuses)
    .where('from', '<', to)
    .where('to', '>', from)
    .where((eb) => eb('permits.status', '=', 'out').or('to', '>=', now));
