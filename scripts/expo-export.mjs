import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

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

// Every visitor waits for the start-up script, so it is compressed once, harder than a request could afford.
if (isWeb) {
  const folder = 'apps/mobile/dist/_expo/static/js/web';
  for (const name of readdirSync(folder).filter((script) => script.startsWith('index-')))
    writeFileSync(`${folder}/${name}.br`, brotliCompressSync(readFileSync(`${folder}/${name}`)));
}
