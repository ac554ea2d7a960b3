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

const platforms = process.env.TEST_LONG === 'true' ? ['android', 'ios'] : ['android'];

module.exports = {
  // Each worker would compile the app for itself.
  maxWorkers: 1,
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/startDemo.js',
  projects: platforms.map((platform) => {
    const babel = ['<rootDir>/test/compileOnce.js', { caller: { name: 'metro', bundler: 'jest', platform } }];
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device.ts'],
      transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
      transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
    };
  }),
};
