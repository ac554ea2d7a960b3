import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';
import { noticeFailure, outageOf } from '../health';
import type { Services } from '../services';

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const limitBytes = request.routeOptions.bodyLimit;
    return new Refusal('too_large', { limitBytes, message: `The limit is ${limitBytes / 1024 / 1024} MB.` });
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('bad_request', { message: error.message });
  return outageOf(error) ?? new Refusal('server_error');
}

export const replyWithRefusal =
  (services: Services) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = toRefusal(error, request);
    if (refusal.status >= 500)
      noticeFailure(services, `${request.method} ${request.routeOptions.url}`, error);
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
