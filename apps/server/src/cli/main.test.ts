import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { version } from '../../../../package.json';

const run = (...args) => String(execFileSync(process.execPath, ['apps/server/dist/cli/main.js', ...args]));

test('--version prints the package’s version', () => {
  expect(run('--version')).toBe(`${version}\n`);
  expect(JSON.parse(run('--version', '--json'))).toEqual({ version });
});
