import { expect, test } from 'vitest';
import { linkByTyping, openPhone, servedFamily } from './harness';

test('the fifth wrong code announces the block, and the office finds it on Home and lifts it', async () => {
  const { school, admin } = await servedFamily();
  const [father, stranger] = [await school.addUser({ name: 'Budi Santoso' }), await school.addUser()];
  const link = (user, studentNo, code) =>
    user.linkStudent({ studentNo, code, relation: 'father', consent: true });
  async function guess(user, studentNo, times) {
    for (let count = 0; count < times; count++)
      await expect(link(user, studentNo, 'WRONG')).rejects.toThrow();
  }
  await guess(father, '24071', 5);
  await guess(father, '0024017', 4);
  for (let count = 0; count < 2; count++) await guess(stranger, (await school.addStudent()).studentNo, 5);

  const office = await openPhone(school, { user: admin });
  await office.see('2 santri · 1 akun');
  const fathers = await openPhone(school, { user: father });
  await linkByTyping(fathers, '0024017', 'AAAA-AAAA');
  await fathers.see(/diblokir selama 24 jam.*Besok, 10.00\sWIB.*Kantor pesantren dapat membukanya/);
  await fathers.screenshot('link-fifth-wrong');

  await office.see('3 santri · 2 akun');
  await office.screenshot('link-blocks-home');
  await office.tap('Blokir penghubungan');
  await office.see('Budi Santoso');
  await office.screenshot('link-blocks-students');
  expect(await office.accessFaults()).toEqual([]);
  await office.tap('Ahmad Fauzan');
  await office.see('Penghubungan diblokir', 'Akun diblokir');
  await office.screenshot('link-blocks-student');
  await office.tap('Buka blokir');
  await office.seeNo('Penghubungan diblokir');
  await link(father, '0024017', 'K7MP-4XRA');

  await office.tap('Kembali', 'Buka blokir semua santri', 'Buka blokir');
  await office.see('Tidak ada nomor induk yang diblokir');
  await office.tap('Akun');
  await office.see(/^Nomor yang dicoba/);
  await office.screenshot('link-blocks-accounts');
  await office.tap('Buka blokir');
  await office.see('Tidak ada akun yang diblokir');
});
