import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';
import { logFailure } from '../logging';
import type { Services } from '../services';

/** Socket errors; PostgreSQL's broken connection, exhausted resources and shutdown; SQLite's lock and disk. */
const DATABASE_AWAY =
  /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P|SQLITE_(BUSY|FULL|IOERR))|Connection terminated|timeout exceeded when trying to connect|is not queryable/;

const isDatabaseAway = ({ syscall, code, message }: NodeJS.ErrnoException) =>
  syscall === 'connect' || syscall === 'getaddrinfo' || DATABASE_AWAY.test(code ?? message);

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const limitBytes = request.routeOptions.bodyLimit;
    return new Refusal('too_large', { limitBytes, message: `The limit is ${limitBytes / 1024 / 1024} MB.` });
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('bad_request', { message: error.message });
  return new Refusal(isDatabaseAway(error) ? 'unavailable' : 'server_error');
}

export const replyWithRefusal =
  ({ log }: Services) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = toRefusal(error, request);
    if (refusal.status >= 500) logFailure(log, `${request.method} ${request.routeOptions.url}`, error);
    // Fastify would hang up on a sender who is still uploading, who then sees a network error and not the limit.
    if (refusal.code === 'too_large') reply.removeHeader('connection');
    return reply.code(refusal.status).type('application/json').send(refusal.body);
  };

export function replyToErrors(app: FastifyInstance, services: Services): void {
  app.setErrorHandler(replyWithRefusal(services));
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}
