import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { brotliCompressSync, constants } from 'node:zlib';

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

// Every visitor waits for the start-up script, so it is compressed once, harder than a request could afford.
if (isWeb) {
  const folder = 'apps/mobile/dist/_expo/static/js/web';
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 1 : constants.BROTLI_MAX_QUALITY };
  for (const name of readdirSync(folder).filter((script) => script.startsWith('index-')))
    writeFileSync(`${folder}/${name}.br`, brotliCompressSync(readFileSync(`${folder}/${name}`), { params }));
}
