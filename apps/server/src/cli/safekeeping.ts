import type { Command } from 'commander';
import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { ledgerFaults } from '../features/money/verify';
import { restoreBackup, writeBackup } from '../platform/backup/archive';
import { checkDatabase } from '../platform/db/check';
import { isCorruption } from '../platform/db/pages';
import { readSchoolState } from '../platform/schoolState';
import type { Services } from '../platform/services';
import { dataDirFor, userPath } from './environment';
import { report } from './output';
import { commandError, existingStorage, storageIn, withSchool } from './school';

async function problemsOf(services: Services): Promise<string[]> {
  const problems = await checkDatabase(services);
  const ledger = await ledgerFaults(services.db).catch((error: unknown) => {
    if (!isCorruption(error)) throw error;
    return ['The ledger could not be read.'];
  });
  return [...problems, ...ledger];
}

export function addSafekeepingCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the whole school, with its files and secret, to a new file')
    .action(async (typed: string, _options: unknown, command: Command) => {
      const file = userPath(typed);
      if (existsSync(file)) throw commandError(`${file} exists already. Choose another name.`);
      if (!existsSync(dirname(file))) throw commandError(`There is no folder ${dirname(file)}.`);
      await writeBackup(await existingStorage(), file);
      const sizeBytes = statSync(file).size;
      report(command, { file, sizeBytes }, `Wrote ${file}. It holds every family's data: keep it private.`);
    });

  program
    .command('restore <file>')
    .description('fill an empty data folder or database from a backup')
    .action(async (typed: string, _options: unknown, command: Command) => {
      const file = userPath(typed);
      if (!statSync(file, { throwIfNoEntry: false })?.isFile())
        throw commandError(`There is no file ${file}.`);
      await restoreBackup(storageIn(dataDirFor('real')), file);
      const { name } = (await withSchool(({ db }) => readSchoolState(db))).school;
      report(command, { name }, `Restored ${name}.`);
    });

  program
    .command('verify')
    .description('check the database, its files and the ledger')
    .action(async (_options: unknown, command: Command) => {
      const problems = await withSchool(problemsOf);
      report(command, { ok: !problems.length, problems }, problems.join('\n') || 'Nothing is wrong.');
      if (problems.length) process.exitCode = 1;
    });
}
