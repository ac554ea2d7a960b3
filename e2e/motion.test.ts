import { expect, test } from 'vitest';
import { openPhone, servedFamily } from './harness';

/** A real finger's events, which the browser may take for a scroll. Returns the function that lifts it. */
async function dragFinger({ page }, [x, y], [dx, dy]) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= 8; step++)
    await touch('touchMove', { x: x + (dx * step) / 8, y: y + (dy * step) / 8 });
  return () => touch('touchEnd');
}
const swipe = async (...drag) => (await dragFinger(...drag))();

const openTab = ({ page }) => page.getByRole('tab', { selected: true }).last().textContent();
const placeOf = async (locator) => {
  await locator.hover();
  const { x, y } = await locator.boundingBox();
  return [x + 10, y + 10];
};

async function openProfile(options) {
  const { school, ahmad, mother } = await servedFamily();
  const phone = await openPhone(school, {
    user: mother,
    path: `students/${ahmad.id}`,
    hasTouch: true,
    ...options,
  });
  await phone.see('Rata-rata nilai');
  return phone;
}

test('a swipe turns the profile’s tabs, a scroll does not, and a reload keeps the tab', async () => {
  const phone = await openProfile({ reducedMotion: 'no-preference' });
  await swipe(phone, [60, 500], [250, 0]);
  await swipe(phone, [300, 600], [-10, -200]);
  expect(await openTab(phone)).toBe('Ringkasan');
  await swipe(phone, [340, 500], [-250, 8]);
  await expect.poll(() => openTab(phone)).toBe('Akademik');
  await swipe(phone, [340, 500], [-250, 0]);
  await expect.poll(() => openTab(phone)).toBe('Kehadiran');
  await expect.poll(() => phone.page.url()).toMatch(/\/attendance$/);
  await phone.page.reload();
  await phone.see('Akademik');
  expect(await openTab(phone)).toBe('Kehadiran');
  await swipe(phone, [60, 500], [250, 0]);
  await expect.poll(() => openTab(phone)).toBe('Akademik');
});

test.each([
  ['no-preference', true],
  ['reduce', false],
])('a sheet can be dragged shut, and under %s follows the finger: %s', async (reducedMotion, follows) => {
  const phone = await openProfile({ reducedMotion });
  await phone.tap('Ganti santri');
  const title = phone.page.getByRole('heading', { name: 'Ganti santri' });
  const rest = await placeOf(title);
  await phone.screenshot(`sheet-${reducedMotion}`);
  const lift = await dragFinger(phone, rest, [0, 130]);
  await expect.poll(async () => (await title.boundingBox()).y > rest[1] + 50).toBe(follows);
  await phone.screenshot(`sheet-dragged-${reducedMotion}`);
  await lift();
  await phone.seeNo('Aisyah Zahra');
  await phone.tap('Akademik');
});

test.each([
  ['no-preference', true],
  ['reduce', false],
])('under %s a skeleton pulses: %s', async (reducedMotion, pulses) => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school, { user: mother, reducedMotion });
  await phone.see('Profil santri');
  await phone.setNetwork('stalled');
  await phone.tap('Donasi');
  await phone.page.getByRole('heading', { name: 'Donasi' }).waitFor();
  const opacities = await phone.page
    .getByRole('progressbar')
    .last()
    .evaluate(async (skeleton) => {
      const seen = new Set();
      for (let frame = 0; frame < 90; frame++) {
        await new Promise(requestAnimationFrame);
        seen.add(getComputedStyle(skeleton).opacity);
      }
      return seen.size;
    });
  expect(opacities > 1).toBe(pulses);
});
