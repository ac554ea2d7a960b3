import type { FeatureKey } from '../rules/features';
import type { Role, StudentPermission } from '../rules/roles';
import type { Schema } from './schema';
import { type Topic } from './topics';

type Access =
  /** No sign-in. */
  | 'public'
  /** A verified phone whose PIN has not been set or entered yet. */
  | 'beforePin'
  | 'signedIn'
  /** Any of these roles. Admins always pass. */
  | { roles: readonly Role[] }
  /**
   * This permission over the student named by the `studentId` input. With `formerTeachers`, any teacher reaches
   * the handler, which checks her against the record's author or term.
   */
  | { student: StudentPermission; formerTeachers?: true };

export const adminsOnly = { roles: ['admin'] } as const;

export interface Endpoint<Input = unknown, Output = unknown> {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` is a field of the input. The other fields travel in the query or the JSON body. */
  path: string;
  access: Access;
  /** A student permission brings its own feature. */
  feature?: FeatureKey;
  /** What the answer of a GET depends on. */
  reads?: readonly Topic[];
  /** What any other call can change. */
  changes?: readonly Topic[];
  /** The phone keeps this answer longest. */
  neededOffline?: true;
  input: Schema<Input>;
  output: Schema<Output> | 'file';
  /** The body is a file's raw bytes, and the input travels in the query. */
  upload?: { maxBytes: number };
  /** It makes a workbook or a PDF, and so takes its turn in the queue, as every upload does. */
  heavy?: true;
  /** A money call, which carries both `moneyHeaders`. */
  money?: true;
  /** Sent again with the same Idempotency-Key, it gets its first answer. Its handler makes one `write`. */
  idempotent?: true;
}

export const idempotencyHeaders = { key: 'idempotency-key', replayed: 'idempotent-replayed' } as const;
export const moneyHeaders = { pinToken: 'x-pin-token', idempotencyKey: idempotencyHeaders.key } as const;

type Declared =
  | { method: 'GET'; reads: unknown; changes?: never }
  | { method: Exclude<Endpoint['method'], 'GET'>; changes: unknown; reads?: never };

export const endpoint = <const E extends Endpoint & Declared>(declaration: E): E => declaration;

export const hasJsonBody = ({ method, upload }: Endpoint): boolean =>
  method !== 'GET' && method !== 'DELETE' && !upload;

export const pathFields = ({ path }: Endpoint): string[] =>
  path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));
