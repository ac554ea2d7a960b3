import {
  type Endpoint,
  type EndpointName,
  endpoints,
  field,
  hasJsonBody,
  idempotencyHeaders,
  limits,
  type Schema,
  shape,
} from '@pesantren/contract';
import contentDisposition from 'content-disposition';
import buildSerializer from 'fast-json-stringify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal, validated } from '../platform/errors';
import type { FileReply } from '../platform/files';
import { writeIdempotently } from '../platform/idempotency';
import { readContext, type RequestContext, type Services } from '../platform/services';
import { transact, type Transaction } from '../platform/transaction';
import { announce, isSchoolTopic } from './announce';
import { authenticate, type Caller, requireGrant } from './caller';
import type { Handlers } from './handlers';
import { requireStudent, type StudentView } from './students';

type Authorisation = RequestContext & { caller?: Caller; student?: StudentView };

async function authorise(
  services: Services,
  { access, feature }: Endpoint,
  request: FastifyRequest,
): Promise<Authorisation> {
  if (access === 'public') return readContext(services);

  const { caller, context } = await authenticate(
    services,
    request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
  );
  if (access !== 'beforePin' && !caller.unlocked) throw new Refusal('pin_required');
  const roles = typeof access === 'object' && 'roles' in access ? access.roles : caller.roles;
  requireGrant({ roles, feature }, caller.roles, context.flags);

  const viewer = Object.assign(context, { caller });
  if (typeof access === 'string' || 'roles' in access) return viewer;
  const studentId = validated(field.id, (request.params as { studentId?: string }).studentId);
  return Object.assign(viewer, { student: await requireStudent(viewer, studentId, access.student) });
}

function inputOf(endpoint: Endpoint, request: FastifyRequest): object {
  const fields: unknown = hasJsonBody(endpoint) ? (request.body ?? {}) : request.query;
  if (typeof fields !== 'object' || Array.isArray(fields) || Buffer.isBuffer(fields)) {
    throw new Refusal('bad_request', { message: 'The body must be a JSON object.' });
  }
  return validated(endpoint.input, { ...fields, ...(request.params as object) }) as object;
}

function uploadOf({ body }: FastifyRequest): Buffer {
  if (Buffer.isBuffer(body) && body.length) return body;
  throw new Refusal('bad_request', {
    message: "The body must be the file's bytes, sent as application/octet-stream.",
  });
}

const serializers = new Map<Schema<unknown>, (result: unknown) => string>();

/** It writes declared fields only, so a handler can't leak a column by returning a whole row. */
function serializerOf(output: Schema<unknown>) {
  let serialize = serializers.get(output);
  if (!serialize) serializers.set(output, (serialize = buildSerializer(shape.toJsonSchema(output))));
  return serialize;
}

/** What is about single students is announced where it is stored, since only there are they known. */
async function announceChanges(
  { realtime }: Services,
  { db, flags }: RequestContext,
  { changes = [] }: Endpoint,
  caller: Caller,
) {
  for (const topic of changes.filter(isSchoolTopic))
    await announce({ db, flags, emit: realtime.emit.bind(realtime) }, topic, [caller.id]);
}

function mountEndpoint(
  app: FastifyInstance,
  services: Services,
  endpoint: Endpoint,
  handler: (call: object) => Promise<unknown>,
) {
  const authorisations = new WeakMap<FastifyRequest, Authorisation>();

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.upload?.maxBytes ?? limits.jsonBytes,
    // Before the body is read, so that a stranger can't make the server buffer an upload.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      authorisations.set(request, await authorise(services, endpoint, request));
    },
    async handler(request, reply) {
      const authorisation = authorisations.get(request);
      const call = {
        services,
        request,
        reply,
        input: inputOf(endpoint, request),
        file: endpoint.upload && uploadOf(request),
        write: <T>(run: (tx: Transaction) => Promise<T>) =>
          transact(services, authorisation?.caller?.id ?? null, run),
        ...authorisation,
      };
      const { caller } = call;
      const write: typeof call.write =
        endpoint.idempotent && caller && idempotencyHeaders.key in request.headers
          ? (run) => writeIdempotently('entry', { ...call, caller }, run)
          : call.write;
      const result = await handler({ ...call, write });
      if (authorisation && caller) await announceChanges(services, authorisation, endpoint, caller);
      if (reply.sent) return reply;
      if (endpoint.output === 'file') {
        const { bytes, contentType, fileName } = result as FileReply;
        return reply
          .type(contentType)
          .header('content-disposition', contentDisposition(fileName.replace(/[/\\]/g, '-')))
          .send(bytes);
      }
      return reply.type('application/json; charset=utf-8').send(serializerOf(endpoint.output)(result ?? {}));
    },
  });
}

/** Every route comes from a declaration, and so has an access rule. */
export function mountEndpoints(app: FastifyInstance, services: Services, handlers: Handlers): void {
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    mountEndpoint(app, services, endpoints[name], handlers[name] as (call: object) => Promise<unknown>);
  }
}
