import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { smallDemo, testCli } from '../apps/server/test/cli';
import { demoSignIn } from '../apps/server/test/clients';
import { testFolder } from '../apps/server/test/folders';
import { programs } from '../apps/server/test/programs';
import { linkByTyping, openPhone, signUp } from './harness';

const NEWEST_LTS = 26;

const run = async (program, args, options) =>
  (await promisify(execFile)(program, args, { maxBuffer: 1e8, ...options })).stdout.trim();

const nodes = {
  'this Node': () => process.execPath,
  async 'the newest LTS'(skip) {
    skip(!programs.micromamba, 'micromamba, which fetches that Node, is not installed');
    const prefix = join(testFolder(), 'node');
    await run(programs.micromamba, [
      'create',
      '-y',
      '-p',
      prefix,
      '-c',
      'conda-forge',
      `nodejs=${NEWEST_LTS}`,
    ]);
    return join(prefix, 'bin/node');
  },
};

const sources = {
  // test:long has just built it, and building again would take the web build from under the other tests.
  'a tarball': async (folder) => [
    join(folder, await run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder])),
  ],
  'a git URL': async () => ['--allow-git=root', `git+${pathToFileURL('.')}`],
};

// npm 12 does not run on Node 20.
test.for([
  ['this Node', 11, 'a tarball'],
  ['this Node', 11, 'a git URL'],
  ['the newest LTS', 11, 'a tarball'],
  ['the newest LTS', 12, 'a tarball'],
  ['the newest LTS', 12, 'a git URL'],
])(
  'installed on %s by npm %i from %s, the demo lets a guardian link and read',
  async ([nodeName, npmVersion, source], { skip }) => {
    const node = await nodes[nodeName](skip);
    const folder = testFolder();
    const env = {
      // As in a root shell, which has none of the settings that npm hands to a script.
      ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD)/.test(name))),
      PATH: dirname(node) + delimiter + process.env.PATH,
      npm_config_nodedir: dirname(dirname(node)),
    };
    // The steps of docs/operations.md.
    writeFileSync(join(folder, 'package.json'), '{"allowScripts":{"better-sqlite3":true}}');
    const install = ['install', '--prefix', folder, ...(await sources[source](folder))];
    await run('npx', ['--yes', `npm@${npmVersion}`, ...install], { cwd: folder, env });
    const cli = await testCli(
      { NODE_PATH: '' },
      { node, entry: [join(folder, 'node_modules/.bin/pesantren')], cwd: folder },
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
