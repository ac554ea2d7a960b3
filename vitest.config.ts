import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';
import { dependsOnEngine } from './apps/server/test/engineRule.ts';
import { programs } from './apps/server/test/programs.ts';

function isInstalled(program: keyof typeof programs): boolean {
  if (programs[program]) return true;
  if (process.env.CI === 'true')
    throw new Error(`${program} is not installed, and CI may not skip its tests.`);
  console.warn(`${program} is not installed: the tests that need it are skipped.`);
  return false;
}

const testsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.test.ts'))
    .map((path) => `${folder}/${path}`);
const serverTests = testsIn('apps/server/src');
const browserTests = testsIn('e2e');

export default defineConfig(({ mode }) => {
  const isLong = mode === 'long';
  const project = (name: string, folder: string, env = {}) => ({
    name,
    // The long mode tries more bad input and more seeds.
    include: (isLong ? ['*.long', 'badInput', 'agreement'] : ['*']).map(
      (stem) => `${folder}/**/${stem}.test.ts`,
    ),
    exclude: [
      '**/node_modules',
      ...(isLong ? [] : ['**/*.long.test.ts']),
      ...(name === 'sqlite' ? ['**/postgres.*'] : []),
    ],
    // The process's own zone is far from the school's, so that code which leans on it fails.
    env: { TZ: 'America/Los_Angeles', TEST_LONG: String(isLong), ...env },
    testTimeout: isLong ? 1_200_000 : 120_000,
    // Loading the server anew for each file would take longer than its tests.
    isolate: false,
    restoreMocks: true,
    hookTimeout: 120_000,
    expect: { poll: { timeout: isLong ? 120_000 : 15_000 } },
  });
  const postgres = {
    ...project('postgres', 'apps/server', { TEST_ENGINE: 'postgres' }),
    globalSetup: 'apps/server/test/postgres.ts',
    ...(isLong
      ? { include: serverTests }
      : {
          include: serverTests.filter((path) => dependsOnEngine(path)),
          setupFiles: 'apps/server/test/skipRepeats.ts',
          includeTaskLocation: true,
        }),
  };
  const browser = {
    ...project('browser', 'e2e'),
    ...(isLong || mode === 'browser'
      ? { include: browserTests, setupFiles: 'e2e/harness/setup.ts' }
      : {
          include: browserTests.filter((path) => readFileSync(path, 'utf8').includes("'acceptance check")),
          setupFiles: ['e2e/harness/setup.ts', 'e2e/harness/onlyChecks.ts'],
        }),
  };
  const projects = [
    project('packages', 'packages/*/src'),
    project('sqlite', 'apps/server'),
    ...(isInstalled('postgres') ? [postgres] : []),
    ...(isInstalled('chromium') ? [browser] : []),
  ];
  return {
    test: {
      maxWorkers: '100%',
      globalSetup: 'apps/server/test/bundle.ts',
      projects: projects.map((test) => ({ test })),
    },
  };
});
