import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { readSchoolState } from '../../../platform/schoolState';
import type { Services } from '../../../platform/services';
import { pagePaths, publicPage } from './page';

const contentSecurityPolicy = {
  useDefaults: false,
  directives: { 'default-src': ["'none'"], 'style-src': ["'unsafe-inline'"] },
};

/** The two addresses that the app stores ask for. They need no sign-in and no script. */
export function servePrivacyPages(app: FastifyInstance, { db }: Services): void {
  void app.register(async (pages) => {
    await pages.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false });
    for (const name of ['privacy', 'deletion'] as const)
      pages.get<{ Querystring: { lang?: unknown } }>(pagePaths[name], async ({ query }, reply) => {
        const { school } = await readSchoolState(db);
        return reply
          .header('cache-control', 'no-cache')
          .type('text/html; charset=utf-8')
          .send(publicPage(name, query.lang === 'en' ? 'en' : 'id', school));
      });
  });
}
