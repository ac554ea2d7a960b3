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
  studentGrants,
} from '@pesantren/contract';
import contentDisposition from 'content-disposition';
import buildSerializer from 'fast-json-stringify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, validated } from '../platform/errors';
import type { FileReply } from '../platform/files';
import { FileTraffic, type Turn } from '../platform/http/fileTraffic';
import { writeIdempotently } from '../platform/idempotency';
import { readContext, type RequestContext, type Services } from '../platform/services';
import { transact, type Transaction } from '../platform/transaction';
import { withinAllowance } from './allowance';
import { announce, isSchoolTopic } from './announce';
import { authenticate, type Caller, requireGrant } from './caller';
import type { Handlers } from './handlers';
import { requireStudent, type StudentView } from './students';

type Authorisation = RequestContext & { caller?: Caller; student?: StudentView };

const namedStudent = shape.object({ studentId: field.id });

async function authorise(
  services: Services,
  { method, access, feature }: Endpoint,
  request: FastifyRequest,
): Promise<Authorisation> {
  if (access === 'public') return readContext(services);

  const { caller, context } = await authenticate(
    services,
    request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
  );
  if (context.rosterDay !== context.today) {
    await services.turnDay(services, { forReader: method === 'GET' });
    Object.assign(context, await readContext(services));
  }
  if (access !== 'beforePin' && !caller.unlocked) throw new Refusal('pin_required');
  const roles = typeof access === 'object' && 'roles' in access ? access.roles : caller.roles;
  requireGrant({ roles, feature }, caller.roles, context.flags);

  const viewer = Object.assign(context, { caller });
  if (typeof access === 'string' || 'roles' in access) return viewer;
  if (access.formerTeachers && caller.roles.includes('teacher')) {
    requireGrant(studentGrants[access.student], caller.roles, context.flags);
    return viewer;
  }
  const { studentId } = validated(namedStudent, {
    studentId: (request.params as { studentId?: string }).studentId,
  });
  return Object.assign(viewer, { student: await requireStudent(viewer, studentId, access.student) });
}

/** Counts a call that sends or gets a file. One that makes heavy work gets a turn in the queue. */
function admitFile(
  traffic: FileTraffic,
  { upload, heavy, output }: Endpoint,
  { id, roles }: Caller,
  request: FastifyRequest,
  reply: FastifyReply,
): Turn | undefined {
  const sender = { id, isStranger: roles.includes('applicant') };
  if (output === 'file') traffic.startDownload(sender, request, reply);
  if (!upload && !heavy) return undefined;
  const bytes = Math.min(Number(request.headers['content-length'] ?? Infinity), upload?.maxBytes ?? 0);
  return traffic.joinLine(sender, bytes, request, reply);
}

function inputOf(endpoint: Endpoint, request: FastifyRequest): object {
  const fields: unknown = hasJsonBody(endpoint) ? (request.body ?? {}) : request.query;
  if (typeof fields !== 'object' || Array.isArray(fields) || Buffer.isBuffer(fields)) {
    throw new Refusal('bad_request', { message: 'The body must be a JSON object.' });
  }
  return validated(endpoint.input, { ...fields, ...(request.params as object) }) as object;
}

function uploadOf({ body }: FastifyRequest): Buffer {
  if (!Buffer.isBuffer(body))
    throw new Refusal('bad_request', {
      message: "The body must be the file's bytes, sent as application/octet-stream.",
    });
  if (!body.length) throw new Refusal('empty_file');
  return body;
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
  traffic: FileTraffic,
  endpoint: Endpoint,
  handler: (call: object) => Promise<unknown>,
) {
  const authorisations = new WeakMap<FastifyRequest, Authorisation>();
  const turns = new WeakMap<FastifyRequest, Turn>();

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.upload?.maxBytes ?? limits.jsonBytes,
    // Before the body is read, so that a stranger can't make the server buffer an upload.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      const authorisation = await authorise(services, endpoint, request);
      authorisations.set(request, authorisation);
      const turn = authorisation.caller && admitFile(traffic, endpoint, authorisation.caller, request, reply);
      if (turn) turns.set(request, turn);
    },
    async handler(request, reply) {
      const authorisation = authorisations.get(request);
      const caller = authorisation?.caller;
      const transaction = <T>(run: (tx: Transaction) => Promise<T>) =>
        transact(services, caller?.id ?? null, run);
      const call = {
        services,
        request,
        reply,
        input: inputOf(endpoint, request),
        file: endpoint.upload && uploadOf(request),
        write: caller ? withinAllowance(transaction, endpoint, caller, reply) : transaction,
        ...authorisation,
      };
      const write: typeof call.write =
        endpoint.idempotent && caller && idempotencyHeaders.key in request.headers
          ? (run) => writeIdempotently('entry', { ...call, caller }, run)
          : call.write;
      const handle = () => handler({ ...call, write });
      const result = await (turns.get(request)?.(handle) ?? handle());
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
  const traffic = new FileTraffic();
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    mountEndpoint(
      app,
      services,
      traffic,
      endpoints[name],
      handlers[name] as (call: object) => Promise<unknown>,
    );
  }
}
