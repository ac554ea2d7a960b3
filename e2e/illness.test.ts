import { expect, test } from 'vitest';
import { assignGroups } from '../apps/server/src/features/students/history/assignments';
import { servedFamily } from './harness/family';
import { openPhone } from './harness/phone';

async function inspect(phone, name) {
  await phone.screenshot(`illness-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test('an illness from the allergy and the visit, past its last day, to recovery', async () => {
  const { school, mother, teacher, studentId } = await servedFamily();
  const home = await openPhone(school, { user: mother, path: `students/${studentId}/health` });
  await home.see('Tidak ada catatan sakit saat ini');
  await inspect(home, 'empty');
  await home.tap('Tambah catatan');
  await home.fill({ Catatan: 'Penisilin' });
  await inspect(home, 'note-form');
  await home.tap('Simpan');
  await home.see(/^Alergi, dari keluarga/);

  const nurse = await school.addUser({ name: 'Ns. Dewi Lestari', roles: ['health'] });
  const clinic = await openPhone(school, { user: nurse, path: 'staff/clinic' });
  await clinic.tap('Catat kunjungan', /^Santri: /, 'Ahmad Fauzan');
  await clinic.see('Penisilin');
  await clinic.tap('Istirahat');
  await clinic.fill({
    Keluhan: 'Demam tinggi',
    Tindakan: 'Parasetamol dan kompres hangat.',
    'Hari terakhir': '2027-01-19',
    Waktu: '2027-01-18',
  });
  await inspect(clinic, 'visit-form');
  await clinic.tap('Simpan');
  await home.see(/sampai Selasa, 19 Januari\. Hari itu sudah lewat/);
  await inspect(home, 'lapsed');
  await home.tap('Ringkasan');
  await home.see(/^Kunjungan klinik · Senin, 18 Januari/, 'Belum ada kabar');
  await inspect(home, 'summary');
  await home.tap('Kesehatan');

  const colleague = await openPhone(school, {
    user: await school.addUser({ name: 'dr. Rahmat', roles: ['health'] }),
  });
  await colleague.see('Ahmad Fauzan');
  await inspect(colleague, 'home');
  await colleague.tap(/^Sudah sembuh\?/);
  await colleague.see('Lewat hari');
  await inspect(colleague, 'cases');
  await colleague.tap(/Demam tinggi/);
  await colleague.see('Bagaimana keadaannya?', 'Penisilin');
  await inspect(colleague, 'case');
  await colleague.tap('Catat perkembangan', 'Dirujuk');
  await colleague.fill({
    'Keadaan dan tindakan': 'Suhu belum turun. Dibawa ke puskesmas.',
    'Hari terakhir': '2027-01-22',
  });
  await inspect(colleague, 'follow-up-form');
  await colleague.tap('Simpan');
  await home.see(/Diperkirakan sampai Jumat, 22 Januari/, 'dr. Rahmat');
  await inspect(home, 'referred');

  await colleague.tap('Catat sembuh');
  await inspect(colleague, 'recovery-form');
  await colleague.tap('Simpan');
  await home.see('Sembuh', 'Dinyatakan sembuh');
  await home.text('dr. Rahmat').scrollIntoViewIfNeeded();
  await inspect(home, 'recovered');
  await colleague.tap('Batalkan catatan sembuh', 'Buka lagi');
  await home.see(/Diperkirakan sampai/);
  await colleague.tap('Ubah');
  await colleague.fill({ 'Keadaan dan tindakan': 'Salah santri' });
  await colleague.tap('Hapus perkembangan', 'Ya, hapus');
  await colleague.see('Bagaimana keadaannya?');

  const lead = (role) =>
    school.write((tx) => assignGroups(tx, teacher.id, [{ kind: 'dorm', name: 'Al-Fatih', role }]));
  await lead('lead');
  const musyrif = await openPhone(school, { user: teacher, path: `students/${studentId}/summary` });
  await musyrif.see('Penisilin');
  expect(await musyrif.text(/Demam/).count()).toBe(0);
  await inspect(musyrif, 'lead');
});
