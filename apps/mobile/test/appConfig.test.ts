import { APP_SCHEME, VERSION } from '@pesantren/contract';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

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
  expect(expoConfig.ios.associatedDomains).toEqual(['applinks:portal.example.sch.id']);
  expect(expoConfig.android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'portal.example.sch.id', pathPrefix: '/app/' }] },
  ]);
  expect(expoConfig.version).toBe(VERSION);
});

test('an address without its scheme stops the build', () => {
  expect(() => configWith('portal.example.sch.id:3000')).toThrow('SERVER_URL must look like');
});

if (process.env.EXPO_OS === 'android')
  describe('the Android project', () => {
    const env = { ...process.env, SERVER_URL: 'https://portal.example.sch.id', EXPO_OFFLINE: '1' };
    const ask = (command) =>
      JSON.parse(execFileSync('npx', [...command.split(' '), '--json'], { cwd: join(__dirname, '..'), env }));

    test('turns the scanner off and keeps Google Play from downloading it; iOS gets its scenes', () => {
      const { android, ios } = ask('expo config --type introspect')._internal.modResults;
      expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
      const { gradleProperties, manifest } = android;
      expect(gradleProperties).toContainEqual({
        type: 'property',
        key: 'expo.camera.barcode-scanner-enabled',
        value: 'false',
      });
      expect(manifest.manifest.application[0]['meta-data']).toContainEqual({
        $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
      });
    });

    test('links no library that brings a vendor’s SDK', () => {
      const { modules, configuration } = ask('expo-modules-autolinking resolve --platform android');
      const { dependencies } = ask('expo-modules-autolinking react-native-config --platform android');
      const folders = [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android),
      ].map(({ sourceDir }) => sourceDir);
      const vendorLines = folders.flatMap((folder) =>
        readdirSync(folder)
          .filter((name) => name.startsWith('build.gradle'))
          .flatMap((name) => readFileSync(join(folder, name), 'utf8').split('\n'))
          .filter((line) => /android\.(gms|play)|mlkit|firebase/.test(line)),
      );
      // Those of expo-camera follow the property, but only in a build from source.
      expect(vendorLines).toEqual(
        Array(3).fill(expect.stringContaining('add(barcodeDependencyConfiguration')),
      );
      expect(configuration.buildFromSource).toContain('expo-camera');
    });
  });
