import { test } from 'vitest';
import { openPhone, servedDemo } from './harness';
test('look', async () => {
  const school = await servedDemo({ demo: { students: 30, years: 2 } });
  const p = await openPhone(school);
  p.page.on('console', (m) => ['error','warning'].includes(m.type()) && console.log(m.text()));
  await p.see('Pesantren demo'); await p.screenshot('a1');
  await p.fill({ 'Nomor HP': '081100000010' }); await p.tap('Kirim kode');
  await p.fill({ 'Kode SMS': '000000' }); await p.screenshot('a2'); await p.tap('Lanjut');
  await p.see('Masukkan PIN'); await p.screenshot('a3'); await p.enterPin();
  await p.see('Profil santri'); await p.page.waitForTimeout(1000); await p.screenshot('a4'); console.log(p.page.url());
  await p.tap('Hubungkan santri', 'Hubungkan'); await p.screenshot('a5'); console.log(p.page.url()); await p.tap('Kembali', 'Profil santri');
  let i = 0;
  for (const tab of [/^Ringkasan/, /^Akademik/, /^Kehadiran/, /^Hafalan/, /^Perizinan/, /^Kesehatan/, /^Kegiatan/, /^Rapor/]) { await p.tap(tab); await p.page.waitForTimeout(600); await p.screenshot('b' + ++i); console.log(await p.accessFaults()); }
  await p.tap(/^Perizinan/, 'Ajukan izin'); await p.screenshot('b9'); console.log(p.page.url());
});
