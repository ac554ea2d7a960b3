import { shape } from '@pesantren/contract';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { DatabaseLocation } from '../platform/db/open';
import type { Row } from '../platform/db/tables';
import { validated } from '../platform/errors';
import { phoneAppSettings } from './phoneApp';

const { env } = process;

/** npm runs scripts in the package's folder; a path is meant from where the user typed the command. */
export const userPath = (path: string) => resolve(env.INIT_CWD ?? '.', path);

export const dataDirFor = (kind: Row<'school'>['kind']) =>
  env.DATA_DIR ? userPath(env.DATA_DIR) : resolve(kind === 'demo' ? 'data-demo' : 'data');

export const databaseIn = (dataDir: string): DatabaseLocation =>
  env.DATABASE_URL ? { postgresUrl: env.DATABASE_URL } : { sqlitePath: join(dataDir, 'school.db') };

export function publicWebAddress(): string | undefined {
  if (!env.PUBLIC_URL) return undefined;
  if (!/^https?:/.test(env.PUBLIC_URL))
    throw new Error('PUBLIC_URL must be an address such as https://portal.example.sch.id.');
  return new URL('/app/', env.PUBLIC_URL).href;
}

export function listeningSettings() {
  const webRoot = env.WEB_ROOT ?? fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
  return {
    host: env.HOST ?? '127.0.0.1',
    port: validated(shape.object({ PORT: shape.integer(0, 65_535) }), { PORT: env.PORT ?? 3000 }).PORT,
    phoneApp: phoneAppSettings(),
    trustProxy: env.TRUST_PROXY,
    webRoot: existsSync(join(webRoot, 'index.html')) ? webRoot : undefined,
  };
}

/** Under 30, so that data which a user had deleted leaves the backups within the same deadline. */
export const backupDays = () =>
  validated(shape.object({ BACKUP_DAYS: shape.integer(0, 28) }), { BACKUP_DAYS: env.BACKUP_DAYS ?? 14 })
    .BACKUP_DAYS;
