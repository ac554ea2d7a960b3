import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { assembleServices } from '../assemble';
import type { OtpSender } from '../features/users/auth/otpSender';
import { migrations } from '../migrations';
import { holdsSchool, type Storage } from '../platform/backup/archive';
import { backUpBeforeUpgrade } from '../platform/backup/automatic';
import { systemClock } from '../platform/clock';
import { withDatabase } from '../platform/db/open';
import { Refusal } from '../platform/errors';
import { loadSecrets, SECRET_FILE } from '../platform/secrets';
import type { Services } from '../platform/services';
import { databaseIn, dataDirFor, publicWebAddress } from './environment';

export const commandError = (message: string) => new Refusal('bad_request', { message });

const noSender: OtpSender = { send: () => Promise.reject(new Error('This command sends no codes.')) };

export const storageIn = (dataDir: string): Storage => ({
  dataDir,
  location: databaseIn(dataDir),
  migrations,
});

/** Looks without creating or migrating anything, and refuses a school that this server can't run. */
async function inspectStorage({ dataDir, location }: Storage): Promise<'empty' | 'school'> {
  if ('sqlitePath' in location && !existsSync(location.sqlitePath)) return 'empty';
  if (!(await withDatabase(location, (database) => holdsSchool(database, migrations)))) return 'empty';
  // A new secret would make every PIN wrong and every ID number unreadable.
  if (!existsSync(join(dataDir, SECRET_FILE)))
    throw commandError(
      `This school's ${SECRET_FILE} is not in ${dataDir}. Copy it from the first server, or restore a backup.`,
    );
  return 'school';
}

function servicesOn(storage: Storage, otpSender = noSender): Promise<Services> {
  const parts = { secrets: loadSecrets(storage.dataDir), otpSender, webAddress: publicWebAddress() };
  return assembleServices(storage.location, parts, () => backUpBeforeUpgrade(storage, systemClock.now()));
}

/** For a command that may create the school. */
export async function openServices(dataDir: string, otpSender?: OtpSender): Promise<Services> {
  const storage = storageIn(dataDir);
  await inspectStorage(storage);
  return servicesOn(storage, otpSender);
}

export async function existingStorage(): Promise<Storage> {
  const storage = storageIn(dataDirFor('real'));
  if ((await inspectStorage(storage)) === 'school') return storage;
  throw commandError(
    `There is no school in ${process.env.DATABASE_URL ? 'that database' : storage.dataDir}. Create one with "init", or set DATA_DIR.`,
  );
}

export const openExistingSchool = async (otpSender?: OtpSender): Promise<Services> =>
  servicesOn(await existingStorage(), otpSender);

export async function withSchool<T>(run: (services: Services) => Promise<T>): Promise<T> {
  const services = await openExistingSchool();
  try {
    return await run(services);
  } finally {
    await services.db.destroy();
  }
}
