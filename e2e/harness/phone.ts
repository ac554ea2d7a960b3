import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { programs } from '../../apps/server/test/programs';
import { switchableNetwork } from './network';

const TAPPABLE = ['button', 'tab', 'radio', 'checkbox', 'switch'];

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

let browser;

export async function closeBrowser() {
  await (await browser)?.close();
  browser = undefined;
}

export const launchChromium = (args = []) =>
  chromium.launch({
    executablePath: programs.chromium,
    // A page lives for seconds, too short for optimised code to repay its compiling.
    args: ['--js-flags=--no-opt --no-maglev', ...args],
  });

function storageOf(user, language) {
  const entries = { preferences: { state: { language }, version: 0 } };
  if (user)
    entries['secret/credentials'] = {
      userId: user.id,
      accessToken: user.accessToken,
      refreshToken: user.refreshToken,
    };
  return Object.entries(entries).map(([name, value]) => [name, JSON.stringify(value)]);
}

function fillEmptyStorage(entries) {
  if (location.pathname.startsWith('/app') && !localStorage.length)
    for (const [name, value] of entries) localStorage.setItem(name, value);
}

/**
 * The app in Chromium at phone size, for the current test, signed in as `user` if one is given.
 * A string matches a whole text or name, and a regular expression part of one.
 */
export async function openPhone(
  { address },
  { user, path = '', language = 'id', width = 390, network, ownBrowser, ...options } = {},
) {
  const context = await (ownBrowser ?? (await (browser ??= launchChromium()))).newContext({
    viewport: { width, height: 844 },
    // Far from the school's zone, so that a screen which leans on the phone's own fails.
    timezoneId: 'America/Los_Angeles',
    // It would take over a page's requests in the middle of a test.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(45_000);
  await context.addInitScript(fillEmptyStorage, storageOf(user, language));
  const setNetwork = await switchableNetwork(context, network);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.stack));

  // A tab that was left stays laid out behind the current one. XPath runs natively, and Playwright's CSS in script.
  const shown = (locator) =>
    locator.locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]').filter({ visible: true });
  const text = (words) => shown(page.getByText(words, { exact: true }));
  const input = (label) => shown(page.getByLabel(label, { exact: true })).last();
  const shoot = (name) => page.screenshot({ path: `e2e/screenshots/${name}.png` });

  onTestFinished(async ({ task }) => {
    if (task.result.state === 'fail') await shoot(`failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}`);
    await context.close();
    expect(crashes).toEqual([]);
  });

  /** The control with this name, or else this text. A sheet's controls come before the screen's. */
  const control = (name) => {
    const context = page.locator('xpath=(//body | //*[@aria-modal])[last()]');
    return shown(
      TAPPABLE.reduce(
        (any, role) => any.or(context.getByRole(role, { name, exact: true })),
        context.locator(TAPPABLE.map((role) => `[role=${role}]`).join()).getByText(name, { exact: true }),
      ),
    ).first();
  };

  const phone = {
    page,
    text,
    input,
    control,
    open: (link) => page.goto(`${address}/app/${link}`),
    see: (...texts) => Promise.all(texts.map((words) => text(words).first().waitFor())),
    seeNo: (words) => text(words).first().waitFor({ state: 'detached' }),
    async tap(...names) {
      for (const name of names) await control(name).click();
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await input(label).fill(value);
    },
    select: (label, choice) => input(label).selectOption({ label: choice }),
    enterPin: (pin = '123456') => phone.tap(...pin),
    /** `online`, `offline` (the API is unreachable), `stalled` (it never answers) or `failing` (it answers 500). */
    async setNetwork(state) {
      await setNetwork(state);
      // A phone hears that its signal is back.
      if (state === 'online')
        await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },
    /** The next request to this address reaches the server, and its reply never arrives. */
    loseNextReply: (url) => page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 }),
    /** Saves a picture under e2e/screenshots, when SCREENSHOTS is set. */
    screenshot: (name) => process.env.SCREENSHOTS && shoot(name),
    /** What axe calls serious or critical on the screen. */
    async accessFaults() {
      if (await page.evaluate(() => !window.axe)) await page.evaluate(axeSource);
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
        );
    },
  };
  await phone.open(path);
  return phone;
}
