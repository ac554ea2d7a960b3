import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { outcomesOf, refusal } from '../../test';
import { testCli } from '../../test/cli';
import { httpClient } from '../../test/clients';
import { connectSocket } from '../../test/sockets';

const phone = '0812-3456-7890';
const init = ['init', '--name', 'Darul Ulum', '--admin-phone', phone, '--timezone', 'Asia/Makassar'];
const refused = (words) => ({ exitCode: 1, json: { message: expect.stringContaining(words) } });

test('a real school is created once, served with real codes, kept from the demo, and rescued', async () => {
  const cli = await testCli({ SMS_GATEWAY_URL: '' });
  expect(await cli.run(...init)).toMatchObject({ exitCode: 0, json: { adminPhone: '+6281234567890' } });
  expect(statSync(join(cli.dataDir, 'secret.key')).mode & 0o777).toBe(0o600);

  const [server, ...others] = await Promise.all([
    cli.start('serve', '--log-codes'),
    cli.run(...init),
    cli.run('demo'),
    cli.run('serve'),
  ]);
  expect(others).toMatchObject([
    refused('is here already'),
    refused("real school's data"),
    refused('SMS_GATEWAY_URL'),
  ]);

  const anonymous = httpClient(server.address);
  await anonymous.requestCode({ phone });
  await expect.poll(server.log, { timeout: 30_000 }).toMatch(/\+6281234567890: \d{6}/);
  const [, code] = /: (\d{6})/.exec(server.log());
  const { accessToken } = await anonymous.verifyCode({ phone, code });
  const admin = httpClient(server.address, accessToken);
  await admin.setFirstPin({ name: 'Abdul Hakim', pin: '123456' });
  expect(await admin.getMe()).toMatchObject({
    roles: ['admin'],
    isDemo: false,
    school: { timeZone: 'Asia/Makassar' },
  });

  const closed = (await connectSocket(server.address, accessToken)).next('disconnect');
  expect(await outcomesOf(6, () => anonymous.requestCode({ phone }))).toEqual({ ok: 5, too_many_codes: 1 });
  const [rescued, deputy] = await Promise.all([
    cli.run('user', phone, '--reset-pin', '--verify-identity', '--lift-code-limit'),
    cli.run('user', '081200000002', '--make-admin'),
  ]);
  expect(rescued.json).toMatchObject({ name: 'Abdul Hakim', hasPin: false, identityStatus: 'verified' });
  expect(deputy.json).toMatchObject({ phone: '+6281200000002', roles: ['admin'] });
  expect((await refusal(admin.getMe())).httpStatus).toBe(401);
  expect(await closed).toBe('io server disconnect');

  await anonymous.requestCode({ phone });
  const [, laterCode] = [...server.log().matchAll(/7890: (\d{6})/g)][1];
  const again = httpClient(
    server.address,
    (await anonymous.verifyCode({ phone, code: laterCode })).accessToken,
  );
  expect((await refusal(again.setFirstPin({ pin: '246810' }))).code).toBe('reset_code_needed');
  await again.setFirstPin({ pin: '246810', resetCode: rescued.json.resetCode });
  expect(await server.stop()).toEqual([0, null]);
}, 180_000);
