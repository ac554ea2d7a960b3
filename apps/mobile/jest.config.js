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

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/startDemo.js',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
  })),
};
