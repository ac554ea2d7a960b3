import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { testCli } from '../../test/cli';
import { httpClient, refusal } from '../../test/clients';

test("serve refuses an empty folder and the demo's data, whose students can still be listed", async () => {
  const cli = await testCli();
  expect(await cli.run('serve', '--log-codes')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('"init"'),
  });

  const demo = await cli.start('demo', '--students', '4', '--years', '1');
  const api = httpClient(demo.address);
  await api.requestCode({ phone: '081100000010' });
  expect((await api.verifyCode({ phone: '081100000010', code: '000000' })).hasPin).toBe(true);

  const [served, students] = await Promise.all([cli.run('serve', '--log-codes'), cli.run('students')]);
  expect(served).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("demo's data") });
  expect(students.json).toContainEqual({
    studentNo: '0024017',
    name: 'Ahmad Fauzan',
    class: 'VIII-A',
    dorm: 'Al-Fatih',
    status: 'active',
  });
}, 180_000);

const isEmbedded = process.env.TEST_ENGINE !== 'postgres';

/** A real school that is being served, with its admin signed in. */
async function servedSchool() {
  const cli = await testCli();
  const phone = '081234567890';
  await cli.run('init', '--name', 'Pesantren Uji', '--admin-phone', phone);
  const server = await cli.start('serve', '--log-codes');
  await httpClient(server.address).requestCode({ phone });
  await expect.poll(server.log).toMatch(/\b\d{6}\b/);
  const [code] = /\b\d{6}\b/.exec(server.log());
  const tokens = await httpClient(server.address).verifyCode({ phone, code });
  const admin = httpClient(server.address, tokens.accessToken);
  await admin.setFirstPin({ name: 'Ustadz Hasan', pin: '123456' });
  await expect.poll(async () => (await admin.getBackupStatus()).state).toBe('good');
  return { cli, server, admin, tokens };
}

test('a start with the clock a year ahead costs no sign-in or backup, and leaves no lock', async () => {
  const { cli, server, tokens } = await servedSchool();
  await server.stop();
  const backups = () => readdirSync(join(cli.dataDir, 'backups')).filter((name) => name.endsWith('.backup'));
  const [first] = backups();
  async function resume({ address }, { refreshToken }) {
    const renewed = await httpClient(address).refreshTokens({ refreshToken });
    return { ...renewed, ...httpClient(address, renewed.accessToken) };
  }

  cli.env.NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(`
    globalThis.Date = class extends Date {
      static now() { return super.now() + ${365 * DAY_MS}; }
      constructor(...parts) { super(...(parts.length ? parts : [Date.now()])); }
    };`)}`;
  const ahead = await cli.start('serve', '--log-codes');
  const meanwhile = await resume(ahead, tokens);
  for (let guess = 0; guess < 5; guess++) await refusal(meanwhile.checkPin({ pin: '000001' }));
  await expect.poll(backups).toHaveLength(2);
  await ahead.stop();
  expect(ahead.log()).toContain('clock has jumped');

  delete cli.env.NODE_OPTIONS;
  const admin = await resume(await cli.start('serve', '--log-codes'), meanwhile);
  expect(await admin.checkPin({ pin: '123456' })).toHaveProperty('pinToken');
  await expect.poll(backups).toEqual([first, expect.stringContaining('-dated-')]);
});

test.runIf(isEmbedded)(
  'a second server on one folder is refused, and a killed one blocks nothing',
  async () => {
    const cli = await testCli();
    await cli.run('init', '--name', 'Pesantren Uji', '--admin-phone', '081234567890');
    const first = await cli.start('serve', '--log-codes');
    await expect(cli.start('serve', '--log-codes')).rejects.toThrow(`already serving ${cli.dataDir}`);
    await first.stop('SIGKILL');
    const { address } = await cli.start('serve', '--log-codes');

    // Caddy keeps an idle connection for 120 seconds, and must be the one to close it.
    const { headers } = await fetch(`${address}/health`);
    expect(Number(/timeout=(\d+)/.exec(headers.get('keep-alive'))[1])).toBeGreaterThan(120);
  },
);

test.runIf(isEmbedded)('a disk that takes no more gives 503, on /health too, until it does', async () => {
  const { server, admin } = await servedSchool();
  const limitFiles = (size) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
  const outage = { httpStatus: 503, code: 'unavailable', message: expect.stringContaining('disk') };

  limitFiles(1);
  expect(await refusal(admin.updateSchool({ address: 'Jl. Pesantren 1' }))).toMatchObject(outage);
  expect(await refusal(admin.health())).toMatchObject(outage);
  expect(await admin.getSetup()).toMatchObject({ done: [] });
  expect(server.log()).not.toContain('cannot rollback');

  limitFiles('unlimited');
  expect(await admin.health()).toMatchObject({ status: 'ok' });
  await admin.updateSchool({ address: 'Jl. Pesantren 1' });
});
