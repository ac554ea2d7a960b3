import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { refusal } from '../../test';
import { testCli } from '../../test/cli';
import { httpClient } from '../../test/clients';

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
  const admin = httpClient(server.address, (await anonymous.verifyCode({ phone, code })).accessToken);
  await admin.setFirstPin({ name: 'Abdul Hakim', pin: '123456' });
  expect(await admin.getMe()).toMatchObject({
    roles: ['admin'],
    isDemo: false,
    school: { timeZone: 'Asia/Makassar' },
  });

  const [rescued, deputy] = await Promise.all([
    cli.run('user', phone, '--reset-pin', '--verify-identity'),
    cli.run('user', '081200000002', '--make-admin'),
  ]);
  expect(rescued.json).toMatchObject({ name: 'Abdul Hakim', hasPin: false, identityStatus: 'verified' });
  expect(deputy.json).toMatchObject({ phone: '+6281200000002', roles: ['admin'] });
  expect((await refusal(admin.getMe())).httpStatus).toBe(401);
  expect(await server.stop()).toEqual([0, null]);
}, 180_000);
