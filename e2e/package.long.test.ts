import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { smallDemo, testCli } from '../apps/server/test/cli';
import { demoSignIn } from '../apps/server/test/clients';
import { testFolder } from '../apps/server/test/folders';
import { linkByTyping, openPhone, signUp } from './harness';

const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 })).stdout.trim();

const sources = {
  // test:long has just built it, and building again would take the web build from under the other tests.
  'a tarball': async (folder) =>
    join(folder, await npm('.', 'pack', '--ignore-scripts', '--pack-destination', folder)),
  'a git URL': async () => `git+${pathToFileURL('.')}`,
};

test.each(Object.keys(sources))(
  'installed from %s, the demo lets a guardian link and read',
  async (source) => {
    const folder = testFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--no-audit', await sources[source](folder));
    const cli = await testCli(
      { NODE_PATH: '' },
      { entry: [join(folder, 'node_modules/.bin/pesantren')], cwd: folder },
    );
    const server = await cli.start(...smallDemo);

    const phone = await openPhone(server);
    await signUp(phone);
    await linkByTyping(phone, '0024099', 'K7MP-4XRA');
    await phone.tap('Profil santri', 'Hafalan');
    await phone.see('Peta 30 juz');

    // A workbook is written by a chunk, and read by a worker, that the bundle must find beside itself.
    const admin = await demoSignIn(server.address, 'admin');
    expect(await admin.importStudents({}, { file: await admin.exportStudents() })).toMatchObject({
      unchanged: 4,
    });
  },
);
