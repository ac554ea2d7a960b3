const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Serves a small demo school until jest exits. */
module.exports = async function startDemo() {
  const dataDir = mkdtempSync(join(tmpdir(), 'pesantren-'));
  const command = [
    join(__dirname, '../../server/src/cli/main.ts'),
    'demo',
    '--students',
    '30',
    '--years',
    '1',
    '--json',
  ];
  const server = spawn(process.execPath, ['--import', 'tsx', ...command], {
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: '', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => {
    server.kill('SIGKILL');
    rmSync(dataDir, { recursive: true });
  });
  const [line] = await once(server.stdout, 'data');
  process.env.DEMO_ADDRESS = JSON.parse(line).address;
  server.stdout.unref();
  server.unref();
};
