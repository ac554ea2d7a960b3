import { normalisePhone } from '@pesantren/contract';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { startSchool } from '../../apps/server/test';

export const webRoot = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

/** `startSchool`, listening on loopback and serving the web build, for the current test. */
export async function servedSchool(options) {
  const school = await startSchool({ webRoot, ...options });
  onTestFinished(school.close);
  return {
    ...school,
    address: await school.app.listen({ port: 0, host: '127.0.0.1' }),

    /** The demo account whose phone ends in this number. */
    async demoUser(number) {
      const phone = normalisePhone(`0811000000${String(number).padStart(2, '0')}`);
      const { id } = await school.db
        .selectFrom('users')
        .select('id')
        .where('phone', '=', phone)
        .executeTakeFirstOrThrow();
      return school.signIn(id);
    },
  };
}

export const servedDemo = (options) => servedSchool({ demo: { students: 30, years: 1 }, ...options });
