import Sqlite from 'better-sqlite3';
import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { testCli } from '../../test/cli';

const release = readFileSync(join(import.meta.dirname, '../../test/releases/0.1.0.backup'));
const isEmbedded = process.env.TEST_ENGINE !== 'postgres';

const setKey = (cli, bytes) => writeFileSync(join(cli.dataDir, 'secret.key'), bytes);

async function expectRefusal(cli, key, words, ...command) {
  setKey(cli, key);
  expect(await cli.run(...command)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`secret.key ${words}`),
  });
}

async function expectAccepted(cli, key) {
  setKey(cli, key);
  expect(await cli.run('students')).toMatchObject({ exitCode: 0 });
}

/** A data folder as release 0.1.0 left it, after `statements`. */
async function releasedSchool(statements) {
  const cli = await testCli();
  const path = join(cli.dataDir, 'school.db');
  writeFileSync(path, gunzipSync(release));
  const database = new Sqlite(path);
  const key = database.prepare('select secret from backupSecret').pluck().get();
  // The demo's payments have no checkout, whose address that release made like this.
  const checkoutKey = Buffer.from(hkdfSync('sha256', key, '', 'checkout', 32));
  database.function('checkoutRef', (id) => createHmac('sha256', checkoutKey).update(id).digest('base64url'));
  database.exec("update payments set providerRef = checkoutRef(id) where method <> 'cash'");
  database.exec(`drop table backupSecret; ${statements}`).close();
  return { cli, key };
}

const noPayments = 'update payments set providerRef = null;';
const noIdNumbers = 'delete from identityClaims;';

test('a wrong, empty or re-saved key is refused by name', async () => {
  const cli = await testCli();
  await cli.run('init', '--name', 'Pesantren Uji', '--admin-phone', '081234567890');
  const key = readFileSync(join(cli.dataDir, 'secret.key'));
  await expectRefusal(cli, randomBytes(32), "is not this school's key", 'verify');
  await expectRefusal(cli, '', 'is empty', 'backup', join(cli.dataDir, 'by-hand.backup'));
  await expectRefusal(cli, Buffer.concat([key, Buffer.from('\n')]), 'has 33 bytes', 'students');
  await expectAccepted(cli, key);
});

test.runIf(isEmbedded).each([
  ['ID numbers', noPayments],
  ['payments', noIdNumbers],
])('a school of release 0.1.0 is not upgraded under a key that its %s deny', async (_kind, statements) => {
  const { cli, key } = await releasedSchool(statements);
  await expectRefusal(cli, randomBytes(32), "is not this school's key", 'students');
  expect(existsSync(join(cli.dataDir, 'backups'))).toBe(false);
  await expectAccepted(cli, key);
  expect(readdirSync(join(cli.dataDir, 'backups'))).toEqual([expect.stringContaining('-before-')]);
});

test.runIf(isEmbedded)(
  'where no record can tell, a backup does, even against a key that was noted',
  async () => {
    const { cli, key } = await releasedSchool(noPayments + noIdNumbers);
    await expectAccepted(cli, randomBytes(32));
    writeFileSync(join(cli.dataDir, 'backups', '2020-01-01-daily.backup'), release);
    await expectRefusal(cli, randomBytes(32), "is not this school's key", 'students');
    await expectAccepted(cli, key);
  },
);
