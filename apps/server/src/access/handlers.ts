import type { EndpointName, Endpoints, InputOf, OutputOf } from '@pesantren/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FileReply } from '../platform/files';
import type { RequestContext, Services } from '../platform/services';
import type { Transaction } from '../platform/transaction';
import type { Caller } from './caller';
import type { StudentView } from './students';

interface Exchange<Input> extends RequestContext {
  input: Input;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
  /** Runs a transaction with the caller as its actor. */
  write<T>(run: (tx: Transaction) => Promise<T>): Promise<T>;
}

/** What a handler gets. The endpoint's access rule and input schema have been applied already. */
export type Call<N extends EndpointName> = Exchange<InputOf<N>> &
  (Endpoints[N]['access'] extends 'public' ? unknown : { caller: Caller }) &
  (Endpoints[N]['access'] extends { student: string; formerTeachers?: never }
    ? { student: StudentView }
    : unknown) &
  (Endpoints[N] extends { upload: object } ? { file: Buffer } : unknown);

type Result<N extends EndpointName> = Endpoints[N]['output'] extends 'file'
  ? FileReply
  : keyof OutputOf<N> extends never
    ? unknown
    : OutputOf<N>;

/** A handler that has sent its own answer, such as a 304, returns the reply. */
export type Handlers = { [N in EndpointName]: (call: Call<N>) => Promise<Result<N> | FastifyReply> };

/** The handlers for one area's endpoints. */
export type HandlersFor<Area> = Pick<Handlers, keyof Area & EndpointName>;
