import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../apps/server/test';
import { untouchedPermit } from '../apps/server/src/features/profile/permits/requests';
import { insertMany } from '../apps/server/src/platform/db/batches';
import { newId } from '../apps/server/src/platform/ids';
import { servedClassroom } from './harness/classroom';

/** Every student has an approved permit until tomorrow. */
async function holiday(size) {
  const served = await servedClassroom({ size });
  const { school, students, hire } = served;
  const [desk, guard] = [await hire('permits'), await hire('security')];
  const permit = {
    ...untouchedPermit,
    status: 'approved',
    reason: 'Libur semester',
    collectedBy: 'Wali',
    from: later(TEST_NOW, -HOUR_MS),
    to: later(TEST_NOW, DAY_MS),
    requestedBy: desk.id,
    requestedAt: TEST_NOW,
    approvedBy: desk.id,
    decidedAt: TEST_NOW,
  };
  await insertMany(
    school.db,
    'permits',
    students.map(({ id }) => ({ ...permit, id: newId(), studentId: id })),
  );
  const statuses = async () =>
    (await school.db.selectFrom('permits').select('status').orderBy('id').execute()).map((row) => row.status);
  return { ...served, desk, guard, statuses };
}

async function restartOffline(phone) {
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('getGateList')),
  );
  await phone.setNetwork('offline');
  await phone.open('work');
  await phone.tap('Jaga gerbang');
}

test('without signal and across restarts, the gate moves several, corrects a time and undoes a tap', async () => {
  const { school, students, guard, statuses, openStaffTab, openProfile } = await holiday();
  const admin = await school.addUser({ roles: ['admin'] });
  for (const [seat, { id }] of students.entries())
    await admin.updateStudent({ studentId: id, room: seat < 3 ? 'Kamar 1' : 'Kamar 2' });
  const phone = await openStaffTab(guard, { width: 320 });
  await restartOffline(phone);
  await phone.tap(/^Seluruh Kamar 1/);
  await phone.seeNo(/Libur semester/);
  await phone.screenshot('gate-due-out');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.control('Catat keluar · 3 santri').dblclick({ delay: 150 });
  await phone.see('Keluar 1', 'Kembali 3');

  await phone.open('staff/passings');
  await phone.tap('Kembali 3', /^Ahmad Fauzan/, 'Catat kembali · 1 santri');
  await phone.screenshot('gate-due-back');
  await phone.tap('Tercatat 3');
  await phone.screenshot('gate-passed');
  await phone.tap('Bilal Akbar', 'Urungkan keluar', 'Ya, urungkan', 'Daffa Hidayat');
  await phone.screenshot('gate-trip');
  await phone.page.locator('input[type=time]').fill('08:30');
  await phone.tap('Simpan');
  await phone.see('Keluar 2', 'Kembali 1', /Keluar hari ini, 08.30/);
  await phone.open('staff/unsent');
  await phone.see(/Koreksi waktu/, /Urungkan keluar/);
  await phone.screenshot('gate-unsent');
  expect(await statuses()).toEqual(['approved', 'approved', 'approved', 'approved']);

  school.clock.advance(2 * DAY_MS);
  await phone.setNetwork('online');
  await phone.see('Semua sudah terkirim');
  expect(await statuses()).toEqual(['returned', 'approved', 'out', 'approved']);
  expect((await guard.listGateEntries({ search: 'daffa' })).items[0].at).toBe('2027-01-20T01:30:00.000Z');
  await (await openProfile('permits')).see('Libur semester');
});

test(
  'a holiday of 3,000 is on the phone without signal, and leaves in one step',
  { timeout: 120_000 },
  async () => {
    const { guard, statuses, openStaffTab } = await holiday(3000);
    const phone = await openStaffTab(guard);
    await restartOffline(phone);
    await phone.tap(/^Seluruh /, /^Catat keluar · 3\.?000 santri/);
    await phone.see('Keluar 0', /^Kembali 3\.?000$/);
    await phone.setNetwork('online');
    await expect.poll(async () => new Set(await statuses()), { timeout: 30_000 }).toEqual(new Set(['out']));
  },
);
