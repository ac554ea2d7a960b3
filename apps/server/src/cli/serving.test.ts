import { expect, test } from 'vitest';
import { testCli } from '../../test/cli';
import { httpClient } from '../../test/clients';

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
