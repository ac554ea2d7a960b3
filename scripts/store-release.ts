// Stores a small school as this release writes it. Every later release must be able to open it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openServices, storageIn } from '../apps/server/src/cli/school';
import { createDemoSchool } from '../apps/server/src/demo';
import { writeBackup } from '../apps/server/src/platform/backup/archive';
import { version } from '../package.json';

delete process.env.DATABASE_URL;
const dataDir = mkdtempSync(join(tmpdir(), 'pesantren-'));
const services = { ...(await openServices(dataDir)), clock: { now: () => '2027-01-20T03:00:00.000Z' } };
// Long enough to reach back to December's grades and report cards.
await createDemoSchool(services, { students: 4, years: 0.12 });
await services.db.destroy();

const file = `apps/server/test/releases/${version}.backup`;
await writeBackup(storageIn(dataDir), file);
rmSync(dataDir, { recursive: true });
console.log(`Wrote ${file}`);
