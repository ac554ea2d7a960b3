import { DAY_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../apps/server/test';
import { openPhone, servedFamily } from './harness';
import { servedClassroom } from './harness/classroom';

/** Stops the page's clock, so that what follows falls inside a double tap however slow the machine is. */
const freeze = async ({ page }) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2_000);

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2] as const;
}

/** The name of the control that a tap at this point would press. */
const pressedAt = ({ page }, point) =>
  page.evaluate(
    ([x, y]) => document.elementFromPoint(x, y).closest('[role=button], [role=radio]')?.textContent ?? null,
    point,
  );

/** Lets the page work, in steps far shorter than a double tap, until the text has gone or come. */
const runUntil = (phone, words, count) =>
  expect
    .poll(async () => {
      await phone.page.clock.runFor(10);
      return phone.text(words).count();
    })
    .toBe(count);

async function expectBriefHold(phone, point, name) {
  await phone.page.clock.runFor(100);
  expect(await pressedAt(phone, point)).toBeNull();
  await phone.page.clock.resume();
  await expect.poll(() => pressedAt(phone, point), { timeout: 10_000 }).toMatch(name);
}

test('a card that slides up in a list takes no tap for a moment', async () => {
  const { students, hire, openStaffTab, school } = await servedClassroom({ size: 2 });
  const admin = await hire('admin');
  const permits = [];
  for (const student of students) {
    const guardian = await school.addUser({ children: [student] });
    const period = { from: later(TEST_NOW, DAY_MS + permits.length), to: later(TEST_NOW, 2 * DAY_MS) };
    permits.push(
      await guardian.requestPermit({
        studentId: student.id,
        reason: 'Pulang',
        collectedBy: 'Ayah',
        ...period,
      }),
    );
  }
  const phone = await openStaffTab(await hire('permits'));
  await phone.tap('Meja perizinan');
  await phone.see('Ahmad Fauzan', 'Bilal Akbar');
  const point = await centreOf(phone.control('Setujui'));
  await freeze(phone);
  await admin.approvePermit({ studentId: students[0].id, id: permits[0].id });
  await runUntil(phone, 'Ahmad Fauzan', 0);
  await expectBriefHold(phone, point, 'Setujui');
});

test('what was under a sheet takes no tap for a moment where the finger was, and does elsewhere', async () => {
  const { school, ahmad, mother } = await servedFamily();
  const phone = await openPhone(school, { user: mother, path: `students/${ahmad.id}` });
  const point = await centreOf(phone.control('Rata-rata nilai'));
  const elsewhere = await centreOf(phone.control('Ganti santri'));
  await phone.tap('Ganti santri');
  await phone.see('Aisyah Zahra');
  await freeze(phone);
  await phone.page.mouse.click(...point);
  await runUntil(phone, 'Aisyah Zahra', 0);
  expect(await pressedAt(phone, elsewhere)).not.toBeNull();
  await expectBriefHold(phone, point, /Rata-rata nilai/);
});

test('a card that is pushed down a plain screen takes no tap for a moment', async () => {
  const { school, ahmad, admin, mother } = await servedFamily();
  const mark = (session, status, time) => ({
    marks: [
      { studentId: ahmad.id, date: '2027-01-20', session, status, markedAt: `2027-01-20T${time}:00+07:00` },
    ],
  });
  await admin.markAttendance(mark('madrasah', 'present', '07:05'));
  const phone = await openPhone(school, { user: mother, path: `students/${ahmad.id}` });
  await phone.see('Rata-rata nilai', 'Wali yang terhubung');
  await freeze(phone);
  await admin.markAttendance(mark('subuh', 'absent', '04:35'));
  await runUntil(phone, 'Tidak hadir tanpa keterangan hari ini', 1);
  await expectBriefHold(phone, await centreOf(phone.control('Rata-rata nilai')), /Rata-rata/);
});
