import { expect, test, vi } from 'vitest';
import { smallDemo, testCli } from '../../test/cli';
import { phoneAppSettings } from './phoneApp';

const APP_ID = 'id.sch.example.portal';
const fingerprint = Array(32).fill('A7').join(':');

test('the server vouches for the school’s app in the files that Android and iOS ask for', async () => {
  const cli = await testCli({
    APP_ID,
    ANDROID_CERT_SHA256: `${fingerprint}, ${'0b'.repeat(32)}`,
    APPLE_TEAM_ID: 'AB12CD34EF',
  });
  const { address } = await cli.start(...smallDemo);
  const read = async (name) => {
    const reply = await fetch(`${address}/.well-known/${name}`, { redirect: 'error' });
    expect(reply.headers.get('content-type')).toMatch(/^application\/json/);
    return reply.json();
  };
  expect((await read('assetlinks.json'))[0].target).toEqual({
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: [fingerprint, Array(32).fill('0B').join(':')],
  });
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [`AB12CD34EF.${APP_ID}`], components: [{ '/': '/app/*' }] },
  ]);
});

test.each([
  ['ANDROID_CERT_SHA256', { APP_ID, ANDROID_CERT_SHA256: fingerprint.slice(0, 59) }],
  ['APPLE_TEAM_ID', { APP_ID, APPLE_TEAM_ID: 'Yayasan' }],
  ['APP_ID', { ANDROID_CERT_SHA256: fingerprint }],
])('a wrong %s is named', (name, settings) => {
  for (const [setting, value] of Object.entries(settings)) vi.stubEnv(setting, value);
  try {
    expect(phoneAppSettings).toThrow(`${name} must be`);
  } finally {
    vi.unstubAllEnvs();
  }
});
