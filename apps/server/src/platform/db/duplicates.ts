import type { ErrorCode } from '@pesantren/contract';
import { Refusal } from '../errors';

const refusing =
  (violations: readonly string[]) =>
  (code: ErrorCode) =>
  (error: { code?: string }): never => {
    throw violations.includes(error.code ?? '') ? new Refusal(code) : error;
  };

/** For a statement's `catch`: turns a broken unique constraint into this refusal. */
export const onDuplicate = refusing(['SQLITE_CONSTRAINT_UNIQUE', '23505']);

/** The same for deleting a row that another refers to. */
export const onReferenced = refusing(['SQLITE_CONSTRAINT_FOREIGNKEY', '23503']);
