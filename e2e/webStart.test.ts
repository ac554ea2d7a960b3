import { VERSION_HEADER } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { openPhone, recordEverything, servedFamily, servedSchool, signUp } from './harness';
import { servedClassroom } from './harness/classroom';
import { replaceableWebBuild } from './harness/releases';

const installable = { serviceWorkers: 'allow' };
const UNREACHABLE = 'Server tidak terjangkau. Periksa sinyal Anda, lalu coba lagi.';

const appIsStored = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

const answersAreStored = ({ page }, ...names) =>
  page.waitForFunction(
    (wanted) => wanted.every((name) => Object.keys(localStorage).some((key) => key.includes(name))),
    names,
  );

/** Nothing reaches the server, and the browser's own cache can't help. */
async function loseSignal(phone) {
  const context = phone.page.context();
  await (await context.newCDPSession(phone.page)).send('Network.clearBrowserCache');
  await phone.setNetwork('offline');
  await context.setOffline(true);
}

const comeBackToApp = ({ page }) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('the sign-in steps need only the start-up script, and a script that fails loses nothing typed', async () => {
  const phone = await openPhone(await servedSchool());
  const [validators, shared] = [/ruleLibraries-/, /(__common|SignedIn)-/];
  for (const script of [validators, shared]) await phone.page.route(script, (route) => route.abort());
  await phone.open('link');
  await phone.fill({ 'Nomor HP': '0812' });
  // A word that loads only after sign-in would show as its key.
  expect(await phone.page.innerText('body')).not.toMatch(/\b[a-z][a-zA-Z]+\.[a-z]/);
  await phone.tap('Kirim kode');
  await phone.see(UNREACHABLE);
  expect(await phone.input('Nomor HP').inputValue()).toBe('0812');

  await phone.page.unroute(validators);
  await phone.tap('Coba lagi');
  await phone.see(/^Nomor telepon tidak sah/);
  await signUp(phone);
  await phone.see('Tidak ada sambungan');
  await phone.screenshot('web-shared-code-failed');

  await phone.page.unroute(shared);
  await phone.tap('Coba lagi');
  await phone.input('Nomor induk santri').waitFor();
});

test("a screen's code is fetched when it is opened, and can be tried again", async () => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school, { user: mother, width: 320, language: 'en' });
  await phone.see('Student profile');
  const scripts = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(scripts.filter((name) => /\/(staff|money|ruleLibraries)-/.test(name))).toEqual([]);

  await phone.page.route(/\/money-/, (route) => route.abort());
  await phone.tap('Bills');
  await phone.see('No connection');
  await phone.screenshot('web-screen-code-failed');
  await phone.page.unroute(/\/money-/);
  await phone.tap('Try again');
  await phone.see('Bills');
  await phone.seeNo('No connection');
});

test("without signal the app starts from the school's address, and shows Home and the profile", async () => {
  const family = await servedFamily();
  await recordEverything(family);
  const phone = await openPhone(family.school, { user: family.mother, ...installable });
  await appIsStored(phone);

  const devTools = await phone.page.context().newCDPSession(phone.page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito')).toEqual(
    [],
  );
  expect((await devTools.send('Page.getAppManifest')).errors).toEqual([]);

  const health = await phone.page.goto(`${family.school.address}/health`);
  expect([health.fromServiceWorker(), await health.json()]).toMatchObject([false, { isDemo: false }]);
  await phone.open(`students/${family.studentId}`);
  await phone.see('Rata-rata nilai');
  await answersAreStored(phone, 'getMe', 'getProfile');
  const stored = await phone.page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(stored.filter((path) => !/^\/app\/(_expo|assets)\//.test(path))).toEqual([]);

  await loseSignal(phone);
  await phone.page.goto(family.school.address);
  await phone.tap('Profil santri');
  await phone.see('Rata-rata nilai', /^Luring/);
  await phone.open(`students/${family.studentId}/health`);
  await phone.see('Demam ringan');
});

test('a teacher who never opened the roll, the recitations or the gate opens them without signal', async () => {
  const { school } = await servedClassroom();
  const user = await school.addUser({ roles: ['teacher', 'security'], teaches: ['VIII-A'] });
  const phone = await openPhone(school, { user, ...installable });
  await appIsStored(phone);
  await answersAreStored(phone, 'getRollSheet', 'listReciters', 'getGateList');
  await loseSignal(phone);

  await phone.open('staff/roll');
  await phone.tap('Tandai semua hadir', /^Simpan · /);
  await phone.see('Luring · 1 entri menunggu');
  await phone.open('staff/recitations');
  await phone.tap('Ahmad Fauzan');
  await phone.see('Halaman', 'Luring · 1 entri menunggu');
  await phone.open('staff/passings');
  await phone.see('Keluar 0');
});

test('an open app goes on with the old release, whole, until its user takes the new one', async () => {
  const { webRoot, release } = replaceableWebBuild();
  const { school, mother } = await servedFamily({ webRoot });
  const phone = await openPhone(school, { user: mother, ...installable });
  await appIsStored(phone);
  release('Profil santri', 'Profil baru');
  await comeBackToApp(phone);
  await phone.see(/^Ada versi baru/);
  await phone.screenshot('web-new-release');
  await phone.tap('Pengaturan');
  await phone.see('Bahasa');
  await phone.tap('Kembali');
  await phone.see('Profil santri');

  await phone.tap('Muat ulang');
  await phone.see('Profil baru');
  await phone.seeNo(/^Ada versi baru/);

  release('Profil baru', 'Profil terbaru');
  await comeBackToApp(phone);
  await phone.see(/^Ada versi baru/);
  await loseSignal(phone);
  await phone.page.reload({ waitUntil: 'commit' });
  await phone.see('Profil terbaru');
});

test('when the server turns the app away as outdated, "reload" fetches the new release', async () => {
  const { webRoot, release } = replaceableWebBuild();
  const { school, mother } = await servedFamily({ webRoot });
  const phone = await openPhone(school, { user: mother, ...installable });
  await appIsStored(phone);
  await phone.page.setExtraHTTPHeaders({ [VERSION_HEADER]: '0.0.9' });
  await phone.tap('Donasi');
  await phone.see(/^Ada versi baru/);

  await phone.tap('Kembali');
  release('Beranda', 'Serambi');
  await phone.tap('Muat ulang');
  await phone.see('Serambi');
});

test('without a service worker, a screen whose code went with the old release offers the new one', async () => {
  const { webRoot, release } = replaceableWebBuild();
  const { school, mother } = await servedFamily({ webRoot });
  const phone = await openPhone(school, { user: mother });
  await phone.see('Profil santri');
  release('Bahasa', 'Bahasa baru');
  await phone.tap('Pengaturan');
  await phone.see('Ada versi baru');
  await phone.screenshot('web-screen-code-gone');
  await phone.tap('Muat ulang');
  await phone.see('Bahasa baru');
});
