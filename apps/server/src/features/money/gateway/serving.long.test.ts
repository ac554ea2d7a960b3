import { expect, test } from 'vitest';
import { testCli } from '../../../../test/cli';
import { httpClient, refusal } from '../../../../test/clients';
import { moneyOptions } from '../../../../test/money';

test('under serve, not even an admin confirms their own payment', { timeout: 180_000 }, async () => {
  const phone = '081234567890';
  const cli = await testCli();
  await cli.run('init', '--name', 'Pesantren Uji', '--admin-phone', phone, '--timezone', 'Asia/Jakarta');
  await cli.run('user', phone, '--verify-identity');
  const server = await cli.start('serve', '--log-codes');
  const anonymous = httpClient(server.address);
  await anonymous.requestCode({ phone });
  await expect.poll(server.log, { timeout: 30_000 }).toMatch(/: \d{6}/);
  const [, code] = /: (\d{6})/.exec(server.log());
  const admin = httpClient(server.address, (await anonymous.verifyCode({ phone, code })).accessToken);
  await admin.setFirstPin({ name: 'Abdul Hakim', pin: '123456' });
  const pinned = async () => moneyOptions((await admin.checkPin({ pin: '123456' })).pinToken);

  const student = await admin.addStudent({
    studentNo: '1',
    name: 'Ahmad',
    class: '',
    dorm: '',
    halaqah: '',
    status: 'active',
  });
  const [pocket] = (await admin.listAccounts({ studentId: student.id })).items;
  const order = { purpose: 'topup', amount: 10_000, targetId: pocket.id, method: 'bank_transfer' };
  const { id, checkoutUrl } = await admin.createPayment(order, await pinned());
  expect(checkoutUrl.startsWith(server.address)).toBe(true);

  expect(await (await fetch(checkoutUrl)).text()).not.toContain('<button');
  expect((await fetch(`${checkoutUrl}/paid`, { method: 'POST' })).status).toBe(403);
  expect((await refusal(admin.confirmPayment({ id }, await pinned()))).code).toBe('own_money');
  expect((await admin.getPayment({ id })).status).toBe('pending');
  expect((await cli.run('verify')).exitCode).toBe(0);
});
