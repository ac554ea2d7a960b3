import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { outcomesOf, refusal } from '../../test';
import { smallDemo, testCli } from '../../test/cli';
import { demoSignIn, httpClient } from '../../test/clients';
import { pdfText } from '../../test/documents';
import { startPostgres } from '../../test/postgres';
import { connectSocket } from '../../test/sockets';
import { withDatabase } from '../platform/db/open';

const activityFor = (studentId) => ({ studentIds: [studentId], title: 'Pramuka', date: '2026-01-01' });

test('two processes on one PostgreSQL behave as one', async () => {
  const cli = await testCli();
  const servers = [await cli.start(...smallDemo), await cli.start(...smallDemo)];
  const [admin, father] = [
    await demoSignIn(servers[0].address, 'admin'),
    await demoSignIn(servers[0].address, 'father'),
  ];
  const { accessToken } = await demoSignIn(servers[0].address, 'mother');
  const mother = servers.map(({ address }) => httpClient(address, accessToken));
  const studentId = (await mother[1].listOwnStudents()).items[0].id;
  const { next } = await connectSocket(servers[1].address, accessToken);

  const changed = next('student:changed');
  await admin.addActivity(activityFor(studentId));
  expect(await changed).toEqual({ studentId, topic: 'activities' });

  await admin.setFlag({ key: 'activities', enabled: false });
  expect((await refusal(mother[1].listActivities({ studentId }))).code).toBe('feature_off');

  const [published] = (await mother[0].listReports({ studentId })).items;
  const file = await mother[0].getReportFile({ id: published.id });
  const uploaded = await admin.uploadReport({ studentId, term: '2020/2021-1' }, { file });
  expect(await pdfText(await mother[1].getReportFile({ id: uploaded.id }))).toBe(await pdfText(file));

  const guesses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      refusal(httpClient(servers[index % 2].address, father.accessToken).checkPin({ pin: '000001' })),
    ),
  );
  expect(guesses.map(({ code }) => code).sort()).toEqual([
    ...Array(16).fill('pin_locked'),
    ...Array(4).fill('wrong_pin'),
  ]);

  const ended = next('disconnect');
  await mother[0].signOut();
  expect(await ended).toBe('io server disconnect');
});

test('a job that two processes run at the same moment takes effect once', async () => {
  const cli = await testCli();
  await (await cli.start(...smallDemo)).stop();
  await withDatabase({ postgresUrl: cli.env.DATABASE_URL }, async ({ db }) => {
    const { id, studentId } = await db.selectFrom('permits').selectAll().orderBy('id').executeTakeFirst();
    await db.updateTable('permits').set({ status: 'out', returnedAt: null }).where('id', '=', id).execute();

    // Jobs run at start. Both find the permit overdue, and then wait for the student that is locked here.
    const servers = await db.transaction().execute(async (trx) => {
      await trx.selectFrom('students').select('id').where('id', '=', studentId).forUpdate().execute();
      const started = await Promise.all([cli.start('demo'), cli.start('demo')]);
      const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(2);
      return started;
    });
    await Promise.all(servers.map(({ stop }) => stop()));
    const announced = db.selectFrom('audit').select('action').where('recordId', '=', id);
    expect(await announced.execute()).toEqual([{ action: 'permits.overdue' }]);
  });
});

test('a database that goes away gives 503, and the server recovers by itself', async () => {
  const cluster = startPostgres();
  onTestFinished(cluster.remove);
  const cli = await testCli({ DATABASE_URL: cluster.url });
  const servers = [await cli.start(...smallDemo), await cli.start(...smallDemo)];
  const admin = await demoSignIn(servers[0].address, 'admin');
  const mother = await demoSignIn(servers[1].address, 'mother');
  const studentId = (await mother.listOwnStudents()).items[0].id;
  const { events } = await connectSocket(servers[1].address, mother.accessToken);
  const calls = [
    () => mother.health(),
    () => mother.getProfile({ studentId }),
    () => admin.addActivity(activityFor(studentId)),
  ];

  for (let outage = 0; outage < 3; outage++) {
    cluster.stop();
    for (const call of calls)
      expect(await refusal(call())).toMatchObject({ httpStatus: 503, code: 'unavailable' });
    await expect(connectSocket(servers[1].address, mother.accessToken)).rejects.toThrow('unavailable');

    cluster.start();
    events.length = 0;
    await expect
      .poll(async () => {
        for (const call of calls) await call();
        return events;
      })
      .toContainEqual({ name: 'student:changed', payload: expect.objectContaining({ studentId }) });
  }
  for (const { stop } of servers) expect(await stop()).toEqual([0, null]);
});

test('a frozen database gives 503 where it would hang, and the server recovers by itself', async () => {
  const cluster = startPostgres();
  onTestFinished(cluster.remove);
  const cli = await testCli({ DATABASE_URL: cluster.url });
  const server = await cli.start(...smallDemo);
  const admin = await demoSignIn(server.address, 'admin');
  const studentId = (await admin.searchDirectory()).items[0].id;
  const calls = [() => admin.health(), () => admin.addActivity(activityFor(studentId))];

  const pids = await withDatabase({ postgresUrl: cluster.url }, async ({ db }) => {
    const { rows } = await sql`
      select pid from pg_stat_activity where pid <> pg_backend_pid() and backend_type = 'client backend'
      union select split_part(pg_read_file('postmaster.pid'), chr(10), 1)::int`.execute(db);
    return rows.map(({ pid }) => pid);
  });
  const signal = (name) => pids.forEach((pid) => process.kill(pid, name));
  signal('SIGSTOP');
  try {
    // More than the pool has connections, so that some wait for one.
    const outcomes = await outcomesOf(30, (index) => calls[index % 2]());
    expect(outcomes).toEqual({ unavailable: 30 });
  } finally {
    signal('SIGCONT');
  }
  await expect.poll(() => outcomesOf(30, (index) => calls[index % 2]())).toEqual({ ok: 30 });
  expect(await server.stop()).toEqual([0, null]);
});

test('a slow query is not taken for a frozen database', async () => {
  const { env } = await testCli();
  await withDatabase({ postgresUrl: env.DATABASE_URL }, async ({ db }) => {
    expect((await sql`select pg_sleep(8), 1 as one`.execute(db)).rows).toMatchObject([{ one: 1 }]);
  });
});
