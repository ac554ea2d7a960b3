import { activeTerm, previousTerm, schoolDate } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { testCli } from '../../../../test/cli';
import { httpClient } from '../../../../test/clients';

const STUDENTS = 300;

test(
  'a run survives SIGKILL, and is finished, on PostgreSQL by two processes, with each card published once',
  { timeout: 600_000 },
  async () => {
    const cli = await testCli();
    const first = await cli.start('demo', '--students', String(STUDENTS), '--years', '1');
    const phone = '081100000001';
    await httpClient(first.address).requestCode({ phone });
    const { accessToken } = await httpClient(first.address).verifyCode({ phone, code: '000000' });
    const adminOn = ({ address }) => httpClient(address, accessToken);
    await adminOn(first).checkPin({ pin: '123456' });

    const { school } = await adminOn(first).getMe();
    const term = previousTerm(activeTerm(school, schoolDate(Date.now(), 'Asia/Jakarta')));
    const outcomesOn = async (server) => (await adminOn(server).listReportRuns({ term })).items[0].outcomes;
    async function revisionsOn(server, cursor) {
      const { items, nextCursor } = await adminOn(server).listCardStatuses({ term, cursor, limit: 100 });
      const later = nextCursor ? await revisionsOn(server, nextCursor) : 0;
      return items.reduce((total, { report }) => total + (report?.revision ?? 0), later);
    }
    const before = await revisionsOn(first);

    await adminOn(first).startReportRun({ term });
    await expect
      .poll(async () => (await outcomesOn(first)).published, { timeout: 60_000 })
      .toBeGreaterThan(20);
    await first.stop('SIGKILL');

    // A SQLite folder takes one server.
    const servers = await Promise.all((cli.env.DATABASE_URL ? [1, 2] : [1]).map(() => cli.start('demo')));
    await expect.poll(() => outcomesOn(servers[0]), { timeout: 300_000 }).toMatchObject({ waiting: 0 });
    const { published, unchanged } = await outcomesOn(servers.at(-1));
    // Depending on the date, the term also has the demo's graduates or its newcomer.
    expect(published + unchanged).toBeGreaterThanOrEqual(STUDENTS);
    expect(await revisionsOn(servers.at(-1))).toBe(before + published);
    expect(servers.map(({ log }) => log()).join('')).not.toContain('failed');
  },
);
