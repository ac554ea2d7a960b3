import { defineConfig } from 'vitest/config';
import { programs } from './apps/server/test/programs.ts';

function isInstalled(program: keyof typeof programs): boolean {
  if (programs[program]) return true;
  if (process.env.CI === 'true')
    throw new Error(`${program} is not installed, and CI may not skip its tests.`);
  console.warn(`${program} is not installed: the tests that need it are skipped.`);
  return false;
}

// The process's own zone is far from the school's, so that code which leans on it fails.
const common = { env: { TZ: 'America/Los_Angeles' }, testTimeout: 60_000, hookTimeout: 120_000 };
const server = {
  ...common,
  include: ['apps/server/**/*.test.ts'],
  exclude: ['**/*.long.test.ts', '**/node_modules'],
};

const postgres = {
  ...server,
  name: 'postgres',
  env: { ...common.env, TEST_ENGINE: 'postgres' },
  globalSetup: 'apps/server/test/postgres.ts',
};
const browser = {
  ...common,
  name: 'browser',
  include: ['e2e/**/*.test.ts'],
  testTimeout: 120_000,
  expect: { poll: { timeout: 15_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { ...common, name: 'packages', include: ['packages/*/src/**/*.test.ts'] },
      { ...server, name: 'sqlite' },
      ...(isInstalled('postgres') ? [postgres] : []),
      ...(isInstalled('chromium') ? [browser] : []),
    ].map((test) => ({ test })),
  },
});
