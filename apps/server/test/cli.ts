import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { emptyDatabase } from './database';
import { testFolder } from './folders';

const bundled = [fileURLToPath(new URL('../dist/cli/main.js', import.meta.url))];

export const smallDemo = ['demo', '--students', '4', '--years', '1'];

/** The real command line, in processes of its own, on a data folder and database that last for the current test. */
export async function testCli(extraEnv, { node = process.execPath, entry = bundled, cwd } = {}) {
  const dataDir = testFolder();
  const { postgresUrl = '' } = await emptyDatabase();
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: postgresUrl, PORT: '0', ...extraEnv };

  return {
    dataDir,
    env,
    /** Runs a command with --json, to its end. */
    run: (...args) =>
      new Promise((resolve) =>
        execFile(node, [...entry, ...args, '--json'], { env, cwd, maxBuffer: 1e8 }, (error, stdout, stderr) =>
          resolve({ exitCode: error?.code ?? 0, json: stdout ? JSON.parse(stdout) : undefined, stderr }),
        ),
      ),

    /** Starts `serve` or `demo`, and waits for its address. */
    async start(...args) {
      const child = spawn(node, [...entry, ...args, '--json'], { env, cwd });
      const exited = once(child, 'exit');
      let log = '';
      child.stderr.on('data', (chunk) => (log += chunk));
      const stop = (signal = 'SIGTERM') => (child.kill(signal), exited);
      onTestFinished(() => stop('SIGKILL'));
      const [line] = await Promise.race([
        once(child.stdout, 'data'),
        once(child, 'close').then(() => [JSON.stringify({ message: log })]),
      ]);
      const { address, message } = JSON.parse(line);
      if (!address) throw new Error(message);
      return { address, pid: child.pid, stop, log: () => log };
    },
  };
}
