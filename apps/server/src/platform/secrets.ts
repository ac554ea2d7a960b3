import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Secrets {
  /** A 32-byte key of its own for each purpose. */
  key(purpose: string): Buffer;
}

export const SECRET_FILE = 'secret.key';

export const secretsFrom = (master: Buffer): Secrets => ({
  key: (purpose) => Buffer.from(hkdfSync('sha256', master, '', purpose, 32)),
});

export function loadSecrets(dataDir: string): Secrets {
  const path = join(dataDir, SECRET_FILE);
  if (!existsSync(path)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // Linking a finished file never overwrites, so two processes that start together share one secret.
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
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
