import type { Logger } from 'pino';

/** Logs only the stack: a database error's other fields can quote the row, with its health text or phone. */
export function logFailure(log: Logger, where: string, error: unknown): void {
  log.error({ where, stack: error instanceof Error ? error.stack : String(error) }, 'failed');
}
