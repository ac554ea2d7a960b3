import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { blankImage } from '../../test/admission';
import { testCli } from '../../test/cli';
import { testFolder } from '../../test/folders';

test(
  'a folder of photos is stored past a damaged one, and a second run does only the rest',
  { timeout: 180_000 },
  async () => {
    const { run, dataDir } = await testCli();
    const [folder, roster] = [testFolder(), join(dataDir, 'roster.csv')];
    writeFileSync(roster, 'NIS,Nama,Kelas\n001,Ahmad Fauzan,VII-A\n002,Bilal Akbar,VII-A');
    await run('init', '--name', 'Pesantren Uji', '--admin-phone', '081234567890');
    await run('import', 'students', roster);
    const photo = await blankImage(300, 400).jpeg().toBuffer();
    const put = (name, bytes) => writeFileSync(join(folder, name), bytes);
    put('001.jpg', photo.subarray(0, 200));
    put('002.jpg', photo);
    put('Thumbs.db', 'x');

    const [dry, missing] = await Promise.all([
      run('import', 'photos', folder, '--dry-run'),
      run('import', 'photos', join(folder, 'none')),
    ]);
    expect(dry).toMatchObject({ exitCode: 1, json: { dryRun: true, added: 1, leftOut: 1 } });
    expect(dry.json.files[0].error).toContain('damaged');
    expect(missing).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Cannot read the folder') });

    expect(await run('import', 'photos', folder)).toMatchObject({
      exitCode: 1,
      json: { added: 1, leftOut: 1 },
    });
    put('001.jpg', photo);
    expect(await run('import', 'photos', folder)).toMatchObject({
      exitCode: 0,
      json: { added: 1, unchanged: 1, leftOut: 0 },
    });
  },
);
