import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from './db/tables';
import { Refusal } from './errors';
import { readNote, writeNote } from './upkeep';

export interface Secrets {
  /** A 32-byte key of its own for each purpose. */
  key(purpose: string): Buffer;
}

declare module './upkeep' {
  interface UpkeepNotes {
    secretFingerprint: string;
  }
}

export const SECRET_FILE = 'secret.key';
export const SECRET_BYTES = 32;

export const secretsFrom = (master: Buffer): Secrets => ({
  key: (purpose) => Buffer.from(hkdfSync('sha256', master, '', purpose, 32)),
});

export class WrongSecret extends Refusal {
  constructor(dataDir: string, { length }: Buffer) {
    const fault =
      length === SECRET_BYTES
        ? "is not this school's key"
        : length
          ? `has ${length} bytes where a key has ${SECRET_BYTES}, as happens when an editor saves it`
          : 'is empty';
    super('bad_request', {
      message: `${join(dataDir, SECRET_FILE)} ${fault}. Copy the right one from the first server, or from a backup restored into an empty folder.`,
    });
  }
}

const fingerprintOf = (secrets: Secrets) => secrets.key('fingerprint').toString('base64url');

/** Whether this is the secret that the database has noted as its own. Release 0.1.0 noted none. */
export async function isNotedSecret(db: Db, secrets: Secrets): Promise<boolean | undefined> {
  const canNote = (await db.introspection.getTables()).some(({ name }) => name === 'upkeep');
  const noted = canNote ? await readNote(db, 'secretFingerprint') : undefined;
  return noted === undefined ? undefined : noted === fingerprintOf(secrets);
}

export async function noteSecret(db: Db, secrets: Secrets): Promise<void> {
  if (!(await isNotedSecret(db, secrets))) await writeNote(db, 'secretFingerprint', fingerprintOf(secrets));
}

export function secretIn(dataDir: string): Buffer | undefined {
  const path = join(dataDir, SECRET_FILE);
  return existsSync(path) ? readFileSync(path) : undefined;
}

export function loadSecrets(dataDir: string): Secrets {
  const path = join(dataDir, SECRET_FILE);
  if (!existsSync(path)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // Linking a finished file never overwrites, so two processes that start together share one secret.
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, randomBytes(SECRET_BYTES), { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return secretsFrom(readFileSync(path));
}
