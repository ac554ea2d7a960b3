import type { ErrorCode, ErrorDetails } from '@pesantren/contract';

export class CallError extends Error {
  isUnconfirmedWrite = false;

  constructor(
    readonly code: ErrorCode | 'unreachable' | 'recorded_earlier',
    /** The HTTP status, or 0 when no answer came. */
    readonly status = 0,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export const codeOf = (error: unknown) => (error instanceof CallError ? error.code : undefined);

/** The caller may not see this, or no longer. */
export const isDenial = (error: unknown): boolean =>
  error instanceof CallError && (error.status === 403 || error.status === 404);

/** The server may have done it all the same. */
export const isOutcomeUnknown = (error: unknown): boolean =>
  ['unreachable', 'unavailable', 'server_error'].includes(codeOf(error) ?? '');
