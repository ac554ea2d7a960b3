import { later, MINUTE_MS } from '@pesantren/contract';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { familySchool } from '../../test';
import { testCli } from '../../test/cli';
import { httpClient } from '../../test/clients';
import { gatewayEnv, testGateway } from '../../test/gateway';
import { loadSecrets, noteSecret } from '../platform/secrets';

const settings = {
  CONTENT_TYPE: 'application/x-www-form-urlencoded',
  BODY: 'key={{token}}&to={{phone_local}}&text={{message}}',
  AUTH: 'none',
  TOKEN: 'SECRET',
  SUCCESS: '{"status":true}',
};
const accept = () => [200, '{"status":true}'];
const fieldsOf = ({ body }) => Object.fromEntries(new URLSearchParams(body));

test("test-sms shows the gateway's answer, and serve refuses bad settings", async () => {
  const gateway = await testGateway(accept);
  const cli = await testCli(gatewayEnv({ URL: gateway.url, ...settings }));
  const sent = await cli.run('test-sms', '0812-3456-7890');
  expect(sent).toMatchObject({ exitCode: 0, json: { isAccepted: true, answer: '{"status":true}' } });
  expect(JSON.stringify(sent)).not.toContain('SECRET');
  expect(gateway.requests.map(fieldsOf)).toMatchObject([{ key: 'SECRET', to: '081234567890' }]);

  gateway.answer = () => [200, '{"status":false,"reason":"pulsa habis"}'];
  expect(await cli.run('test-sms', '081234567890')).toMatchObject({
    exitCode: 1,
    json: { isAccepted: false, httpStatus: 200, answer: expect.stringContaining('pulsa habis') },
  });
  const refused = (words) => ({ exitCode: 1, json: { message: expect.stringContaining(words) } });
  expect(await cli.run('test-sms', '12')).toMatchObject(refused('phone'));
  gateway.close();
  expect(await cli.run('test-sms', '081234567890')).toMatchObject(refused('ECONNREFUSED'));
  cli.env.SMS_GATEWAY_BODY = 'to={{phone}}';
  expect(await cli.run('serve')).toMatchObject(refused('SMS_GATEWAY_BODY needs {{message}}'));
});

test('served processes text an unread referral once, and send sign-in codes the same way', async () => {
  const gateway = await testGateway(accept);
  const cli = await testCli(gatewayEnv({ URL: gateway.url, ...settings }));
  const postgresUrl = cli.env.DATABASE_URL;
  const secrets = loadSecrets(cli.dataDir);
  const { school, admin, guardian, studentId } = await familySchool({
    location: postgresUrl ? { postgresUrl } : { sqlitePath: join(cli.dataDir, 'school.db') },
    now: later(Date.now(), -16 * MINUTE_MS),
    secrets,
  });
  await noteSecret(school.db, secrets);
  const date = school.clock.now();
  await admin.addHealthVisit({ studentId, date, complaint: 'Demam', action: 'Infus', outcome: 'referred' });

  const start = () => Promise.all(Array.from({ length: postgresUrl ? 2 : 1 }, () => cli.start('serve')));
  const first = await start();
  await expect
    .poll(async () => (await admin.listTexts()).items, { timeout: 30_000 })
    .toMatchObject([{ status: 'sent' }]);
  await Promise.all(first.map(({ stop }) => stop()));
  const second = await start();
  await httpClient(second[0].address).requestCode({ phone: guardian.phone });
  await Promise.all(second.map(({ stop }) => stop()));
  expect(gateway.requests.map((request) => fieldsOf(request).text)).toEqual([
    expect.stringContaining('Ahmad Fauzan dirujuk'),
    expect.stringMatching(/^Kode masuk Anda: \d{6}/),
  ]);
});
