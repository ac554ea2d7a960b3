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
    readdirSync(join(__dirname, folder), { recursive: true }).map((path) => join(__dirname, folder, path)),
  )
  .filter((path) => /\.test\.tsx?$/.test(path));

/** The other tests take the same steps on both, so `npm run test:long` repeats them on iOS. */
const dependsOnPlatform = (path) => readFileSync(path, 'utf8').includes('Platform.OS');

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/startDemo.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch:
      platform === 'ios' && process.env.TEST_LONG !== 'true' ? tests.filter(dependsOnPlatform) : tests,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
  })),
};
