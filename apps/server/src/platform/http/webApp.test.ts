import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { testSchool } from '../../../test';

test('hashed files are kept for good and sent as compressed, and those that name a release never are', async () => {
  const webRoot = mkdtempSync(join(tmpdir(), 'pesantren-web-'));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  mkdirSync(join(webRoot, '_expo'));
  for (const name of [
    'index.html',
    'service-worker.js',
    '_expo/a-1.js',
    '_expo/a-1.js.br',
    '_expo/a-1.js.gz',
  ])
    writeFileSync(join(webRoot, name), name);
  const { app } = await testSchool({ webRoot });
  const get = (path, encoding = 'gzip, br') =>
    app.inject({ url: `/app/${path}`, headers: { 'accept-encoding': encoding } });

  const script = await get('_expo/a-1.js');
  expect([script.body, (await get('_expo/a-1.js', 'gzip')).body]).toEqual([
    '_expo/a-1.js.br',
    '_expo/a-1.js.gz',
  ]);
  expect(script.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringMatching(/accept-encoding/i),
  });

  const gone = await get('_expo/a-0.js');
  expect([gone.statusCode, String(gone.headers['cache-control'])]).toEqual([
    404,
    expect.not.stringContaining('immutable'),
  ]);

  for (const path of ['', 'students/1', 'service-worker.js']) {
    const { statusCode, headers } = await get(path);
    expect([statusCode, headers['cache-control'], headers.etag, headers['last-modified']]).toEqual([
      200,
      'no-cache',
      undefined,
      undefined,
    ]);
  }
  expect((await get('service-worker.js')).headers['service-worker-allowed']).toBe('/');
});
