import { BEGINNING, normalisePhone } from '@pesantren/contract';
import { pino } from 'pino';
import { buildApp } from '../src/app';
import { assembleServices } from '../src/assemble';
import { createDemoSchool } from '../src/demo';
import { DEMO_CODE, DEMO_PIN } from '../src/demo/people';
import { jobs } from '../src/features';
import { addGuardian } from '../src/features/links/guardians';
import { createSchool } from '../src/features/school/createSchool';
import { enrolStudents } from '../src/features/students/history/arrivals';
import { assignGroups } from '../src/features/students/history/assignments';
import { newStudent } from '../src/features/students/queries';
import { newUser } from '../src/features/users/accounts';
import { fixedCodeSender } from '../src/features/users/auth/otpSender';
import { hashPin } from '../src/features/users/auth/pins';
import { startSignIn } from '../src/features/users/auth/signIns';
import { hashToken } from '../src/platform/ids';
import { secretsFrom } from '../src/platform/secrets';
import { transact } from '../src/platform/transaction';
import { inProcessClient } from './clients';
import { testClock } from './clock';
import { migratedDatabase } from './database';

const secrets = secretsFrom(Buffer.alloc(32, 7));
let sharedPinHash;

/**
 * The real server on an empty database, with a clock that the test moves. Every user's PIN is 123456
 * and every one-time code 000000. `demo: {students, years}` fills it with the demo school, and
 * `isStored` opens the school that `location` holds.
 */
export async function startSchool({ demo, now, settings, webRoot, location, isStored, ...parts } = {}) {
  const clock = parts.clock ?? testClock(now);
  const log = pino({ level: 'error' });
  const { remove, ...place } = location ?? (await migratedDatabase());
  const services = await assembleServices(place, {
    secrets,
    clock,
    log,
    otpSender: fixedCodeSender(DEMO_CODE),
    ...parts,
  });
  const seeded = demo
    ? await createDemoSchool(services, demo)
    : !isStored &&
      (await createSchool(
        services,
        'real',
        { name: 'Pesantren Uji', timeZone: 'Asia/Jakarta', ...settings },
        async () => {},
      ));
  const app = await buildApp(services, { webRoot });
  const { db } = services;
  const write = (run) => transact(services, null, run);
  let serial = 0;

  /** The API as this user, on an unlocked sign-in that lasts however far the clock moves. */
  async function signIn(id) {
    const tokens = await write((tx) => startSignIn(tx, id));
    const forever = { unlocked: 1, accessExpiresAt: '2999-01-01T00:00:00.000Z' };
    await db
      .updateTable('signIns')
      .set(forever)
      .where('accessHash', '=', hashToken(tokens.accessToken))
      .execute();
    const { phone } = await db.selectFrom('users').select('phone').where('id', '=', id).executeTakeFirst();
    return { ...inProcessClient(app, tokens.accessToken), id, phone, ...tokens };
  }

  return {
    app,
    services,
    db,
    clock,
    write,
    signIn,
    demo: seeded,
    anonymous: inProcessClient(app),
    withToken: (accessToken) => inProcessClient(app, accessToken),

    /** The API on a new sign-in with this number, before its PIN is set or entered. */
    async verifyPhone(phone) {
      await inProcessClient(app).requestCode({ phone });
      const verified = await inProcessClient(app).verifyCode({ phone, code: DEMO_CODE });
      return { ...inProcessClient(app, verified.accessToken), ...verified };
    },

    async addStudent(fields) {
      const student = newStudent({
        studentNo: `T${++serial}`,
        name: `Santri ${serial}`,
        class: 'VIII-A',
        ...fields,
      });
      return (await write((tx) => enrolStudents(tx, [{ firstDay: BEGINNING, ...student }])))[0];
    },

    /** `teaches` lists classes and `children` students. Other fields are columns of `users`. */
    async addUser({
      roles = [],
      teaches = [],
      children = [],
      phone = `0812000${String(++serial).padStart(5, '0')}`,
      ...fields
    } = {}) {
      const pinHash = await (sharedPinHash ??= hashPin({ secrets }, DEMO_PIN));
      const user = {
        ...newUser(normalisePhone(phone), clock.now()),
        name: `Pengguna ${serial}`,
        pinHash,
        roles: JSON.stringify(roles),
        ...fields,
      };
      await db.insertInto('users').values(user).execute();
      if (teaches.length)
        await write((tx) =>
          assignGroups(
            tx,
            user.id,
            teaches.map((name) => ({ kind: 'class', name })),
          ),
        );
      for (const child of children) await write((tx) => addGuardian(tx, child, user.id, 'mother'));
      return signIn(user.id);
    },

    async runJobs() {
      for (const job of jobs) await job(services);
    },

    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
      remove?.();
    },
  };
}
