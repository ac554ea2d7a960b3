import type { ErrorCode, ErrorDetails } from '@pesantren/contract';
import { Refusal } from './errors';

/** An error on its way to another thread. Sent as it is, it would lose its class and its code. */
export type ThreadFailure =
  | { refusal: ErrorCode; details: ErrorDetails }
  | Pick<NodeJS.ErrnoException, 'message' | 'stack' | 'code' | 'syscall'>;

export function packFailure(error: unknown): ThreadFailure {
  if (error instanceof Refusal) return { refusal: error.code, details: error.details };
  const { message, stack, code, syscall } = error as NodeJS.ErrnoException;
  return { message, stack, code, syscall };
}

export const unpackFailure = (failure: ThreadFailure): Error =>
  'refusal' in failure ? new Refusal(failure.refusal, failure.details) : Object.assign(new Error(), failure);
