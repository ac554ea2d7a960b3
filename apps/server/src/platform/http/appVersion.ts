import { VERSION_HEADER } from '@pesantren/contract';
import { compare, validate } from 'compare-versions';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';

/** Raise it in the release whose API an older app can no longer use. */
export const OLDEST_SERVED_APP = '0.1.0';

/** A caller that names no version is release 0.1.0 of the app or another program, and is served. */
export function requireServedApp(version: unknown): void {
  if (version === undefined) return;
  if (typeof version !== 'string' || !validate(version))
    throw new Refusal('bad_request', { message: 'X-App-Version must look like 1.2.3.' });
  if (compare(version, OLDEST_SERVED_APP, '<'))
    throw new Refusal('app_outdated', {
      message: `This server needs version ${OLDEST_SERVED_APP} of the app or a newer one. Update the app.`,
    });
}

/** Comes before every other check, since an old app may call a path that is gone, and erases its copy on a 404. */
export function refuseOutdatedApps(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ headers }) => requireServedApp(headers[VERSION_HEADER]));
}
