import { VERSION, VERSION_HEADER } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';
import { connectSocket } from '../../../test/sockets';
import { OLDEST_SERVED_APP } from './appVersion';

const from = (version) => ({ headers: { [VERSION_HEADER]: version } });

test('an app that is too old is told to update before anything else, and its write is not made', async () => {
  const { school, guardian } = await familySchool();
  const outdated = { code: 'app_outdated', httpStatus: 426 };
  expect(await refusal(guardian.updateMe({ name: 'Nama Baru' }, from('0.0.10')))).toMatchObject(outdated);
  expect((await guardian.getMe()).name).not.toBe('Nama Baru');
  // A 401 would sign it out, and a 404 would erase what it has stored.
  expect(await refusal(school.withToken('expired').getMe({}, from('0.0.10')))).toMatchObject(outdated);
  expect((await school.app.inject({ url: '/a-path-that-is-gone', ...from('0.0.10') })).statusCode).toBe(426);
});

test('the oldest served version, this one, a newer one and a caller without any are served', async () => {
  const { guardian } = await familySchool();
  for (const options of [from(OLDEST_SERVED_APP), from(VERSION), from('10.0.0'), {}])
    expect((await guardian.getMe({}, options)).id).toBe(guardian.id);
  expect(await refusal(guardian.getMe({}, from('latest')))).toMatchObject({
    httpStatus: 400,
    message: 'X-App-Version must look like 1.2.3.',
  });
});

test('the socket follows the same rule', async () => {
  const { school, guardian } = await familySchool();
  const address = await school.app.listen({ host: '127.0.0.1', port: 0 });
  const connect = (version) => connectSocket(address, guardian.accessToken, version);
  await expect(connect('0.0.10')).rejects.toThrow('app_outdated');
  await expect(connect({})).rejects.toThrow('bad_request');
  for (const version of [VERSION, undefined]) expect((await connect(version)).socket.connected).toBe(true);
});
