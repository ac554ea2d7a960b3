import { existsSync } from 'node:fs';
import { assembleServices } from '../assemble';
import type { OtpSender } from '../features/users/auth/otpSender';
import { migrations } from '../migrations';
import { holdsSchool, type Storage } from '../platform/backup/archive';
import { backUpBeforeUpgrade } from '../platform/backup/automatic';
import { dropAbandonedDrafts } from '../platform/backup/drafts';
import { systemClock } from '../platform/clock';
import { withDatabase } from '../platform/db/open';
import { Refusal } from '../platform/errors';
import {
  loadSecrets,
  noteSecret,
  SECRET_BYTES,
  SECRET_FILE,
  secretIn,
  WrongSecret,
} from '../platform/secrets';
import type { Services } from '../platform/services';
import { databaseIn, dataDirFor, publicWebAddress } from './environment';
import { isSchoolsSecret } from './secretCheck';

export const commandError = (message: string) => new Refusal('bad_request', { message });

const noSender: OtpSender = { send: () => Promise.reject(new Error('This command sends no codes.')) };

export const storageIn = (dataDir: string): Storage => ({
  dataDir,
  location: databaseIn(dataDir),
  migrations,
});

/** Looks without creating or migrating anything, and refuses a school that this server can't run. */
async function inspectStorage(storage: Storage): Promise<'empty' | 'school'> {
  const { dataDir, location } = storage;
  await dropAbandonedDrafts(dataDir);
  if ('sqlitePath' in location && !existsSync(location.sqlitePath)) return 'empty';
  return withDatabase(location, async (database) => {
    if (!(await holdsSchool(database, migrations))) return 'empty';
    // Another secret would make every PIN wrong and every ID number unreadable.
    const secret = secretIn(dataDir);
    if (!secret)
      throw commandError(
        `This school's ${SECRET_FILE} is not in ${dataDir}. Copy it from the first server, or restore a backup.`,
      );
    if (!(await isSchoolsSecret(database.db, storage, secret))) throw new WrongSecret(dataDir, secret);
    return 'school';
  });
}

async function servicesOn(storage: Storage, otpSender = noSender): Promise<Services> {
  const parts = { secrets: loadSecrets(storage.dataDir), otpSender, webAddress: publicWebAddress() };
  const services = await assembleServices(storage.location, parts, () =>
    backUpBeforeUpgrade(storage, systemClock.now()),
  );
  await noteSecret(services.db, services.secrets);
  return services;
}

/** For a command that may create the school. */
export async function openServices(dataDir: string, otpSender?: OtpSender): Promise<Services> {
  const storage = storageIn(dataDir);
  const secret = secretIn(dataDir);
  if ((await inspectStorage(storage)) === 'empty' && secret && secret.length !== SECRET_BYTES)
    throw commandError(
      `${SECRET_FILE} in ${dataDir} is not a key. Delete it, and a new school makes its own.`,
    );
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
