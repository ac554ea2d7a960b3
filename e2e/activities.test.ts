import { expect, test } from 'vitest';
import { paint, scenes } from '../apps/server/src/demo/scenes';
import { keptOnPhone, openPhone, servedFamily } from './harness';
import { choosePhoto } from './harness/photos';

const pictures = await Promise.all(Object.values(scenes).map(paint));
const fileOf = (buffer) => ({ name: 'foto.jpg', mimeType: 'image/jpeg', buffer });
const keptPhotos = async (phone) => new Set((await keptOnPhone(phone)).match(/\.activity-[\w-]+/g)).size;

test('a teacher’s photos survive a lost reply, and her correction changes participants and photos', async () => {
  const { school, teacher, mother, studentId } = await servedFamily();
  const bilal = await school.addStudent({ name: 'Bilal Akbar', class: 'VIII-A' });
  const phone = await openPhone(school, { user: teacher, path: 'staff/activities' });
  await phone.tap('Catat kegiatan');
  await phone.fill({ 'Nama kegiatan': 'Juara 1 kemah' });
  await phone.tap('Tandai sebagai prestasi');
  for (const [index, picture] of pictures.slice(0, 2).entries()) {
    await choosePhoto(phone, phone.control('Galeri'), fileOf(picture));
    await phone.control(`Hapus foto ${index + 1}`).waitFor();
  }
  await phone.screenshot('activity-form');
  await phone.tap('Ahmad Fauzan');
  await phone.page.route('**/activities/*/photos*', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.tap('Simpan');
  await phone.see(/Kegiatan sudah tersimpan/);
  await phone.screenshot('activity-form-failed');
  await phone.tap('Simpan', 'Hari ini · Ahmad Fauzan');
  const listed = async () => (await mother.listActivities({ studentId })).items;
  expect(await listed()).toMatchObject([{ isAchievement: true, photoIds: { length: 2 } }]);
  await phone.page.getByAltText('Foto 2 dari 2').waitFor();
  await phone.screenshot('activity-sheet');

  await phone.tap('Ubah', 'Hapus foto 1', 'Bilal Akbar');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Simpan');
  await phone.see('Hari ini · 2 santri');
  expect((await teacher.listActivities({ studentId: bilal.id })).items).toMatchObject([
    { photoIds: { length: 1 } },
  ]);
});

test('thumbnails load when seen, stay without signal, and go with their activity or the student', async () => {
  const { school, admin, teacher, mother, studentId } = await servedFamily();
  async function add(fields, files = []) {
    const { ids } = await teacher.addActivity({ studentIds: [studentId], ...fields });
    for (const file of files) await teacher.addActivityPhoto({ id: ids[0] }, { file });
    return ids;
  }
  const won = { title: 'Juara 2 panahan tingkat kabupaten', note: 'Jarak 20 meter, dengan skor 268.' };
  const ids = await add({ ...won, date: '2027-01-19', isAchievement: true }, pictures.slice(0, 1));
  for (let day = 10; day < 17; day++) await add({ title: `Piket ${day}`, date: `2027-01-${day}` });
  await add({ title: 'Perkemahan', note: 'Mendirikan tenda.', date: '2027-01-05' }, pictures.slice(1));
  await add({ title: 'Kerja bakti', date: '2027-01-02' });
  await add({ title: 'Juara 1 pidato', date: '2026-10-02', isAchievement: true });

  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/activities` });
  const archery = phone.page.getByAltText(/Foto 1 dari 1: Juara 2/).first();
  await archery.waitFor();
  await phone.see('Perkemahan');
  await phone.screenshot('activities-top');
  expect(await keptPhotos(phone)).toBe(1);
  await phone.control('Foto 3 dari 3: Perkemahan').scrollIntoViewIfNeeded();
  await expect.poll(() => keptPhotos(phone)).toBe(4);
  await phone.screenshot('activities-gallery');
  await phone.tap('Foto 1 dari 3: Perkemahan', 'Foto berikutnya');
  await phone.see('Foto 2 dari 3');
  await expect.poll(() => keptPhotos(phone)).toBe(6);
  await phone.screenshot('activities-photo');
  await phone.tap('Tutup', 'Prestasi (2)');
  await phone.see('Juara 1 pidato');
  await phone.seeNo('Perkemahan');
  expect(await phone.accessFaults()).toEqual([]);

  await phone.setNetwork('offline');
  await phone.open(`students/${studentId}/activities`);
  await archery.waitFor();
  await phone.setNetwork('online');
  await teacher.removeActivity({ ids });
  await phone.seeNo(won.title);
  await expect.poll(() => keptPhotos(phone)).toBe(5);
  await admin.unlinkGuardian({ studentId, userId: mother.id });
  await expect.poll(() => keptPhotos(phone)).toBe(0);
});

test('a note that a mentor shares reaches the mother, and leaves her phone when it is taken back', async () => {
  const { school, teacher, mother, studentId } = await servedFamily();
  const note = 'Kini bangun sendiri untuk Subuh, dan sering membantu adik kelas mengaji.';
  await teacher.addMentoringNote({ studentId, date: '2027-01-20', note });
  await teacher.addActivity({ studentIds: [studentId], title: 'Pramuka', date: '2027-01-19' });
  const home = await openPhone(school, { user: mother, path: `students/${studentId}/activities` });
  const phone = await openPhone(school, { user: teacher, path: 'staff/mentoring' });
  await phone.tap('VIII-A · Hari ini', 'Ubah', 'Juga keluarga');
  await phone.screenshot('note-form');
  await phone.tap('Simpan');
  await home.see(note);
  await home.screenshot('activities-note');
  await phone.tap('VIII-A · Hari ini', 'Ubah', 'Pribadi', 'Simpan');
  await home.seeNo(note);

  for (const words of ['Rajin', 'Ramah', 'Rapi'])
    await teacher.addMentoringNote({ studentId, date: '2027-01-20', note: words, sharedWith: 'family' });
  await home.tap('Semua catatan');
  await home.see('Rajin');
});
