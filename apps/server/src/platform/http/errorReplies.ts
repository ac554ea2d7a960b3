import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';
import { logFailure } from '../logging';
import type { Services } from '../services';

/** Socket errors, and PostgreSQL's classes for a broken connection, exhausted resources and a shutdown. */
const DATABASE_AWAY =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|08|53|57P|SQLITE_BUSY)|Connection terminated|timeout exceeded when trying to connect|is not queryable/;

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const limitBytes = request.routeOptions.bodyLimit;
    return new Refusal('too_large', { limitBytes, message: `The limit is ${limitBytes / 1024 / 1024} MB.` });
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('bad_request', { message: error.message });
  return new Refusal(DATABASE_AWAY.test(error.code ?? error.message) ? 'unavailable' : 'server_error');
}

export function replyToErrors(app: FastifyInstance, { log }: Services): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = toRefusal(error, request);
    if (refusal.status >= 500) logFailure(log, `${request.method} ${request.routeOptions.url}`, error);
    return reply.code(refusal.status).type('application/json').send(refusal.body);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}
