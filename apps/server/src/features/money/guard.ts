import { moneyHeaders, type StudentPermission } from '@pesantren/contract';
import type { Call } from '../../access/handlers';
import { requireStudent, type StudentView, type Viewer } from '../../access/students';
import { Refusal } from '../../platform/errors';
import { writeOnce } from '../../platform/resends';
import type { Work } from '../../platform/work';
import { spendPinToken } from '../auth/pins';

type MoneyCall = Pick<Call<'createPayment'>, 'caller' | 'request' | 'reply' | 'write'> & { input: object };

/** Spends the PIN token and runs the work, once per Idempotency-Key. A refusal rolls back both with the work. */
export const onceWithPin = <T extends object | void>(
  call: MoneyCall,
  run: (work: Work) => Promise<T>,
): Promise<T> =>
  writeOnce('money', call, async (work) => {
    await spendPinToken(work, call.caller, String(call.request.headers[moneyHeaders.pinToken] ?? ''));
    return run(work);
  });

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
