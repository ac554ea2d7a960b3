import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { finishWebBuild } from './finish-web-build.mjs';

// A quick build, for tests, is the same code without the work of making it small.
const {
  positionals: platforms,
  values: { quick },
} = parseArgs({ allowPositionals: true, options: { quick: { type: 'boolean' } } });
const isWeb = platforms.includes('web');
const options = [
  ...platforms.map((platform) => `--platform ${platform}`),
  `--output-dir ${isWeb ? 'dist' : '.expo/phones'}`,
  ...(quick ? ['--no-minify'] : []),
  // Hermes ships no compiler for Linux on Arm.
  ...(quick || (process.platform === 'linux' && process.arch === 'arm64') ? ['--no-bytecode'] : []),
];

execSync(`npx expo export ${options.join(' ')}`, {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

if (isWeb) await finishWebBuild('apps/mobile/dist', { quick });
