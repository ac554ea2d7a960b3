import { existsSync } from 'node:fs';
import { assembleServices } from '../assemble';
import type { OtpSender } from '../features/auth/otpSender';
import { Refusal } from '../platform/errors';
import { findSchoolState } from '../platform/schoolState';
import { loadSecrets } from '../platform/secrets';
import type { Services } from '../platform/services';
import { databaseIn, dataDirFor } from './environment';

export const commandError = (message: string) => new Refusal('bad_request', { message });

const noSender: OtpSender = { send: () => Promise.reject(new Error('This command sends no codes.')) };

export function openServices(dataDir: string, otpSender = noSender): Promise<Services> {
  const secrets = loadSecrets(dataDir);
  return assembleServices(databaseIn(dataDir), { secrets, otpSender });
}

export async function openExistingSchool(otpSender?: OtpSender): Promise<Services> {
  const dataDir = dataDirFor('real');
  const missing = commandError(
    `There is no school in ${process.env.DATABASE_URL ? 'that database' : dataDir}. Create one with "init", or set DATA_DIR.`,
  );
  const location = databaseIn(dataDir);
  if ('sqlitePath' in location && !existsSync(location.sqlitePath)) throw missing;

  const services = await openServices(dataDir, otpSender);
  if (await findSchoolState(services.db)) return services;
  await services.db.destroy();
  throw missing;
}

export async function withSchool<T>(run: (services: Services) => Promise<T>): Promise<T> {
  const services = await openExistingSchool();
  try {
    return await run(services);
  } finally {
    await services.db.destroy();
  }
}
