import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testCli } from '../../test/cli';
import { testFolder } from '../../test/folders';
import { withDatabase } from '../platform/db/open';

const init = ['init', '--name', 'Pesantren Uji', '--admin-phone', '081234567890'];

test('a served school is backed up, stops cleanly, and is restored and verified elsewhere', async () => {
  const [first, second] = [await testCli(), await testCli()];
  await first.run(...init);
  const server = await first.start('serve', '--log-codes');
  const file = join(first.dataDir, 'by-hand.backup');
  expect(await first.run('backup', file)).toMatchObject({ exitCode: 0, json: { file } });
  await expect
    .poll(() => readdirSync(join(first.dataDir, 'backups')))
    .toEqual([expect.stringMatching(/-daily\.backup$/)]);

  // The server has begun this request, and gets its body only after SIGTERM has closed the port.
  const inFlight = request(`${server.address}/auth/otp`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(inFlight, 'continue');
  const stopped = server.stop('SIGTERM');
  await expect.poll(() => fetch(`${server.address}/health`).catch(() => 'closed')).toBe('closed');
  const [response] = await once(inFlight.end('{"phone": "081234567890"}'), 'response');
  expect(response.statusCode).toBe(200);
  expect(await stopped).toEqual([0, null]);

  expect(await second.run('restore', file)).toMatchObject({ exitCode: 0, json: { name: 'Pesantren Uji' } });
  const { DATABASE_URL: postgresUrl } = second.env;
  await withDatabase(
    postgresUrl ? { postgresUrl } : { sqlitePath: join(second.dataDir, 'school.db') },
    ({ db }) =>
      db
        .insertInto('files')
        .values({
          id: 'cut',
          contentType: 'image/jpeg',
          sizeBytes: 9,
          createdAt: '',
          bytes: Buffer.alloc(3),
        })
        .execute(),
  );
  rmSync(join(first.dataDir, 'secret.key'));
  const [damaged, keyless] = await Promise.all([second.run('verify'), first.run('verify')]);
  expect(damaged).toMatchObject({
    exitCode: 1,
    json: { ok: false, problems: [expect.stringContaining('File cut')] },
  });
  expect(keyless).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('secret.key is not in') });
});

test('a killed backup or restore leaves no copy of the school, and can be run again', async () => {
  const [first, second] = [await testCli(), await testCli()];
  await first.run(...init);
  const { DATABASE_URL: postgresUrl } = first.env;
  const bytes = randomBytes(20_000_000);
  await withDatabase(
    postgresUrl ? { postgresUrl } : { sqlitePath: join(first.dataDir, 'school.db') },
    ({ db }) =>
      db
        .insertInto('files')
        .values({ id: 'large', contentType: 'image/jpeg', sizeBytes: bytes.length, createdAt: '', bytes })
        .execute(),
  );
  const folder = testFolder();
  const file = join(folder, 'school.backup');

  for (const [cli, command, place] of [
    [first, 'backup', folder],
    [second, 'restore', second.dataDir],
  ]) {
    const child = spawn(process.execPath, ['apps/server/dist/cli/main.js', command, file], { env: cli.env });
    await expect
      .poll(() => readdirSync(place, { recursive: true }), { interval: 5 })
      .toContainEqual(expect.stringMatching(/draft$/));
    child.kill('SIGKILL');
    await expect.poll(() => readdirSync(place)).toEqual([]);
    expect(await cli.run(command, file)).toMatchObject({ exitCode: 0 });
  }
});
