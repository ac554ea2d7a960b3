import { APP_SCHEME } from '@pesantren/contract';

function configWith(address) {
  process.env.SERVER_URL = address;
  jest.resetModules();
  return require('../app.config').default;
}

jest.mock('expo/config-plugins', () => ({ withAndroidManifest: (app) => app, withInfoPlist: (app) => app }));

test('the app calls the server that its build was given, and opens the links that slips carry', () => {
  const expoConfig = configWith('https://Portal.example.sch.id/app/');
  jest.doMock('expo-constants', () => ({ expoConfig }));
  expect(jest.requireActual('../src/config/server').serverUrl).toBe('https://portal.example.sch.id');
  expect(expoConfig.scheme).toBe(APP_SCHEME);
});

test('an address without its scheme stops the build', () => {
  expect(() => configWith('portal.example.sch.id:3000')).toThrow('SERVER_URL must look like');
});
