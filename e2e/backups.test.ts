import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { dailyBackups } from '../apps/server/src/platform/backup/automatic';
import { loadSecrets, noteSecret } from '../apps/server/src/platform/secrets';
import { embeddedStorage } from '../apps/server/test/storage';
import { openPhone, servedSchool } from './harness';

test('a failed backup reaches the admin on Home, until one succeeds', async () => {
  const storage = embeddedStorage();
  const school = await servedSchool({ location: storage.location, now: '2027-01-19T00:01:00+07:00' });
  await noteSecret(school.db, loadSecrets(storage.dataDir));
  const backUp = () => dailyBackups(storage, 14)(school.services);
  await backUp();

  const keyPath = join(storage.dataDir, 'secret.key');
  const key = readFileSync(keyPath);
  writeFileSync(keyPath, randomBytes(32));
  school.clock.set('2027-01-20T09:00:00+07:00');
  await expect(backUp()).rejects.toThrow('secret.key');
  const user = await school.addUser({ roles: ['admin'] });
  const office = await openPhone(school, { user });
  await office.see(/Cadangan baik terakhir: kemarin, 00\.01/);
  await office.screenshot('backup-card');
  await office.tap('Pencadangan gagal');
  await office.see(/secret\.key di server telah berubah/, /2027-01-19-daily\.backup/);
  await office.screenshot('backup-failed');

  writeFileSync(keyPath, key);
  await backUp();
  const later = await openPhone(school, { user, path: 'work' });
  await later.tap('Cadangan data');
  await later.see('Pencadangan berjalan baik', /2027-01-20-daily\.backup/);
  await later.screenshot('backup-good');
});
