import { execSync } from 'node:child_process';

const platforms = process.argv.slice(2);
const isWeb = platforms.includes('web');
const options = [
  ...platforms.map((platform) => `--platform ${platform}`),
  `--output-dir ${isWeb ? 'dist' : '.expo/phones'}`,
  // Hermes ships no compiler for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
];

execSync(`npx expo export ${options.join(' ')}`, {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
