import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrations } from '../src/migrations';
import { migrate } from '../src/platform/db/migrate';
import { withDatabase } from '../src/platform/db/open';
import { programs } from './programs';

/** A throwaway cluster that listens only on a socket in its own folder. */
export function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'pesantren-pg-'));
  const data = join(folder, 'data');
  // PostgreSQL won't run as root.
  const asNobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (asNobody) chmodSync(folder, 0o777);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(String(programs.postgres), program), args, {
      ...asNobody,
      cwd: folder,
      stdio: 'ignore',
    });

  run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-w',
      '-D',
      data,
      '-o',
      `-k ${folder} -c listen_addresses='' -c max_connections=200 -c fsync=off -c full_page_writes=off -c autovacuum=off`,
    );
  const stop = () => run('pg_ctl', 'stop', '-w', '-D', data, '-m', 'immediate');
  start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`,
    start,
    stop,
    async remove() {
      stop();
      // Hundreds of files for each test. Vitest times its last worker's exit meanwhile, and must be able to hear of it.
      await rm(folder, { recursive: true });
    },
  };
}

export default async function setup(project: { provide(key: 'postgresUrl', value: string): void }) {
  const cluster = startPostgres();
  project.provide('postgresUrl', cluster.url);
  const postgresUrl = cluster.url.replace('/postgres?', '/template1?');
  await withDatabase({ postgresUrl }, (database) => migrate(database, migrations));
  return cluster.remove;
}
