import { expect, test } from 'vitest';
import { servedSchool } from './harness';

test('the page and its scripts leave room in 320 kB for headers and the icon', async () => {
  const { app } = await servedSchool();
  const page = (await app.inject('/app/')).body;
  const scripts = Array.from(page.matchAll(/<script src="(.*?)"/g), ([, url]) => url);
  const replies = await Promise.all(
    scripts.map((url) => app.inject({ url, headers: { 'accept-encoding': 'br' } })),
  );
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(replies.reduce((sum, { rawPayload }) => sum + rawPayload.length, page.length)).toBeLessThan(315_000);
});
