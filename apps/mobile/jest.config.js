const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const compiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'adhan',
  'uuid',
];

const tests = ['src', 'test']
  .flatMap((folder) =>
    readdirSync(join(__dirname, folder), { recursive: true }).map((path) => `${folder}/${path}`),
  )
  .filter((path) => /\.test\.tsx?$/.test(path));

const dependsOnPlatform = (path) => readFileSync(join(__dirname, path), 'utf8').includes('Platform.OS');

const testsOn = {
  android: tests,
  // The others take the same steps on both, and are repeated only by `npm run test:long`.
  ios: process.env.TEST_LONG === 'true' ? tests : tests.filter(dependsOnPlatform),
};

module.exports = {
  // Each worker would compile the app for itself.
  maxWorkers: 1,
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/startDemo.js',
  projects: Object.entries(testsOn).map(([platform, paths]) => {
    const babel = ['<rootDir>/test/compileOnce.js', { caller: { name: 'metro', bundler: 'jest', platform } }];
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: paths.map((path) => `<rootDir>/${path}`),
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device.ts'],
      transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
      transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
    };
  }),
};
