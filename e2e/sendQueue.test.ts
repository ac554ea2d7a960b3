import { VERSION, VERSION_HEADER } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { servedClassroom } from './harness/classroom';

const storedMarks = ({ db }) => db.selectFrom('attendance').select('status').execute();

async function openRoll() {
  const { school, teacher, openStaffTab } = await servedClassroom();
  const phone = await openStaffTab(teacher);
  await phone.tap('Absensi', 'Tandai semua hadir');
  return { school, phone };
}

const setStorageFull = ({ page }, isFull) =>
  page.evaluate((fails) => {
    window.setItem ??= Storage.prototype.setItem;
    Storage.prototype.setItem = fails
      ? () => {
          throw new DOMException('Full', 'QuotaExceededError');
        }
      : window.setItem;
  }, isFull);

test('a full phone calls a roll saved only once it is stored or sent', async () => {
  const { school, phone } = await openRoll();
  await setStorageFull(phone, true);
  await phone.setNetwork('offline');
  await phone.tap(/^Simpan · /);
  await phone.see(
    /HP ini tidak dapat menyimpannya/,
    'Belum terkirim · 4 hadir',
    'Luring · 1 entri menunggu · Tidak tersimpan di HP ini: jangan tutup aplikasi',
  );
  expect(await phone.text(/^Tersimpan/).count()).toBe(0);
  await phone.screenshot('staff-roll-unstored');

  await setStorageFull(phone, false);
  await phone.tap('Kirim');
  await phone.see('Luring · 1 entri menunggu', 'Tersimpan · 4 hadir');
  await phone.open('work');
  await phone.see('Luring · 1 entri menunggu');

  await setStorageFull(phone, true);
  await phone.setNetwork('online');
  await phone.seeNo(/entri menunggu/);
  await phone.tap('Absensi', /Alpa/, /^Simpan · /);
  await phone.see('Tersimpan');
  expect((await storedMarks(school)).map(({ status }) => status).sort()).toEqual([
    'absent',
    'present',
    'present',
    'present',
  ]);
});

test('entries that cannot be read are kept, and the teacher is asked about them', async () => {
  const { phone } = await openRoll();
  await phone.page.evaluate(() => localStorage.setItem('vault/store/outbox', 'AAAA'));
  await phone.open('work');
  await phone.see('Buang data yang tidak terbaca?');
  await phone.screenshot('unreadable-data');
  await phone.tap('Tidak', 'Absensi', 'Tandai semua hadir', /^Simpan · /);
  await phone.see('Tersimpan');
  expect(await phone.page.evaluate(() => localStorage.getItem('vault/store/outbox'))).toBe('AAAA');
});

test('an outdated app asks for an update, shows what it has stored, and its entries wait for the new one', async () => {
  const { school, phone } = await openRoll();
  const versions = new Set();
  const asOldApp = (route) => {
    const headers = route.request().headers();
    versions.add(headers[VERSION_HEADER]);
    return route.fallback({ headers: { ...headers, [VERSION_HEADER]: '0.0.9' } });
  };
  const toApi = (url) => !url.pathname.startsWith('/app/');
  await phone.page.route(toApi, asOldApp);
  await phone.tap(/^Simpan · /);
  await phone.see('Ada versi baru · 1 entri menunggu');

  await phone.open('work');
  await phone.tap('Absensi');
  await phone.see('Ahmad Fauzan', 'Ada versi baru · 1 entri menunggu', 'Belum terkirim');
  await phone.screenshot('outdated-app');
  expect(await phone.text(/ditolak/).count()).toBe(0);
  expect([await storedMarks(school), [...versions]]).toEqual([[], [VERSION]]);

  await phone.page.unroute(toApi, asOldApp);
  await phone.tap('Muat ulang');
  await expect.poll(() => storedMarks(school)).toHaveLength(4);
  await phone.seeNo(/Ada versi baru/);
});
