import type { ErrorCode } from '@pesantren/contract';
import { Refusal } from '../errors';

const UNIQUE_VIOLATIONS = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** For a statement's `catch`: turns a broken unique constraint into this refusal. */
export const onDuplicate =
  (code: ErrorCode) =>
  (error: { code?: string }): never => {
    throw UNIQUE_VIOLATIONS.includes(error.code ?? '') ? new Refusal(code) : error;
  };
