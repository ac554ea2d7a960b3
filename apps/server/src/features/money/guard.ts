import { moneyHeaders, type StudentPermission } from '@pesantren/contract';
import type { Call } from '../../access/handlers';
import { requireStudent, type StudentView, type Viewer } from '../../access/students';
import { Refusal } from '../../platform/errors';
import { writeIdempotently } from '../../platform/idempotency';
import type { Transaction } from '../../platform/transaction';
import { spendPinToken } from '../users/auth/pins';

type MoneyCall = Pick<Call<'createPayment'>, 'caller' | 'request' | 'reply' | 'write'> & { input: object };

/** Spends the PIN token and writes, once per Idempotency-Key. A refusal rolls back both with the write. */
export const writeWithPin = <T extends object | void>(
  call: MoneyCall,
  run: (tx: Transaction) => Promise<T>,
): Promise<T> =>
  writeIdempotently('money', call, async (tx) => {
    await spendPinToken(tx, call.caller, String(call.request.headers[moneyHeaders.pinToken] ?? ''));
    return run(tx);
  });

/** A family's money call. Unlike the desk's, it needs a verified identity. */
export function writeIfVerified<T extends object | void>(
  call: MoneyCall,
  run: (tx: Transaction) => Promise<T>,
): Promise<T> {
  if (call.caller.identityStatus !== 'verified') throw new Refusal('identity_not_verified');
  return writeWithPin(call, run);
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
