import { DAY_MS, field, later, moneyHeaders, type StudentPermission, validate } from '@pesantren/contract';
import type { Call } from '../../access/handlers';
import { requireStudent, type StudentView, type Viewer } from '../../access/students';
import { Refusal } from '../../platform/errors';
import { hashToken } from '../../platform/ids';
import type { Services } from '../../platform/services';
import type { Work } from '../../platform/work';
import { spendPinToken } from '../auth/pins';

const KEY_LIFETIME_MS = 7 * DAY_MS;

type MoneyCall = Pick<Call<'createPayment'>, 'caller' | 'request' | 'write'> & { input: object };

/**
 * Spends the PIN token and runs the work, once per Idempotency-Key: a repeat gets the first result.
 * A refusal rolls back the key and the token with everything else.
 */
export function onceWithPin<T extends object | void>(
  { caller, request, input, write }: MoneyCall,
  run: (work: Work) => Promise<T>,
): Promise<T> {
  const key = validate(field.token, request.headers[moneyHeaders.idempotencyKey]).value;
  if (!key) throw new Refusal('idempotency_key_needed');
  const claim = { userId: caller.id, key };
  const fingerprint = hashToken(JSON.stringify([request.routeOptions.url, Object.entries(input).sort()]));

  return write(async (work) => {
    // On PostgreSQL this waits for a twin request that is still running, and then sees its result.
    const stored = await work.db
      .insertInto('idempotencyKeys')
      .values({ ...claim, fingerprint, result: '', createdAt: work.now })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (stored.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
    if (stored.result) return JSON.parse(stored.result) as T;

    await spendPinToken(work, caller, String(request.headers[moneyHeaders.pinToken] ?? ''));
    const result = await run(work);
    await work.db
      .updateTable('idempotencyKeys')
      .set({ result: JSON.stringify(result ?? {}) })
      .where((eb) => eb.and(claim))
      .execute();
    return result;
  });
}

/** A family's money call. Unlike the desk's, it needs a verified identity. */
export function onceVerified<T extends object | void>(
  call: MoneyCall,
  run: (work: Work) => Promise<T>,
): Promise<T> {
  if (call.caller.identityStatus !== 'verified') throw new Refusal('identity_not_verified');
  return onceWithPin(call, run);
}

/** The student whose money the desk is handling, who must not be of the clerk's own family. */
export async function requireDeskStudent(
  viewer: Viewer,
  studentId: string,
  permission: StudentPermission,
): Promise<StudentView> {
  const student = await requireStudent(viewer, studentId, permission);
  if (student.roles.some((role) => role === 'guardian' || role === 'student')) throw new Refusal('own_money');
  return student;
}

export async function dropOldIdempotencyKeys({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', later(clock.now(), -KEY_LIFETIME_MS))
    .execute();
}
