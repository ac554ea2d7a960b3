import { type NamedFile, type FileMatch, type FileOutcome, recipientOf } from '@pesantren/contract';
import type { Command } from 'commander';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { matchPhotos } from '../features/students/photos/matching';
import { savePhoto } from '../features/students/photos/photos';
import { portraitFrom } from '../features/students/photos/portrait';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { userPath } from './environment';
import { asTable, report } from './output';
import { commandError, withSchool } from './school';

const explanations: Record<FileOutcome, string> = {
  new: 'new',
  replaces: 'replaces the photo',
  unchanged: 'stored already',
  ambiguous: 'left out: name it with the whole student number',
  repeated: 'left out: another file is for the same student',
  unmatched: 'left out: no student has this number',
  wrong_type: 'ignored: not a JPEG, PNG or WebP file',
  too_large: 'left out: larger than 10 MB',
};

const faults: readonly FileOutcome[] = ['ambiguous', 'repeated', 'unmatched', 'too_large'];

async function filesIn(folder: string): Promise<NamedFile[]> {
  const files: NamedFile[] = [];
  for (const name of (await readdir(folder)).sort()) {
    // A Mac leaves a hidden `._` twin beside each file on a memory card.
    if (name.startsWith('.')) continue;
    const entry = await stat(join(folder, name));
    if (entry.isFile()) files.push({ name, sizeBytes: entry.size });
  }
  return files;
}

/** Each photo is stored by itself, so that a run which was cut short goes on where it stopped. */
async function importPhoto(services: Services, folder: string, match: FileMatch, dryRun: boolean) {
  const student = recipientOf(match);
  if (!student) return undefined;
  const portrait = await readFile(join(folder, match.name))
    .then(portraitFrom)
    .catch((error: Error) => error);
  if (portrait instanceof Error) return portrait.message;
  if (!dryRun) await transact(services, null, (tx) => savePhoto(tx, student.id, portrait, match.source));
  return undefined;
}

async function importPhotosCommand(path: string, { dryRun }: { dryRun: boolean }, command: Command) {
  const folder = userPath(path);
  const listed = await filesIn(folder).catch((error: Error) => {
    throw commandError(`Cannot read the folder ${path}: ${error.message}`);
  });
  if (!listed.length) throw commandError(`The folder ${path} has no files. Folders inside it are not read.`);

  const files = await withSchool(async (services) => {
    const results = [];
    for (const match of await matchPhotos(services.db, listed))
      results.push({
        name: match.name,
        outcome: match.outcome,
        students: match.students.map(({ studentNo, name }) => ({ studentNo, name })),
        error: await importPhoto(services, folder, match, dryRun),
      });
    return results;
  });

  const count = (wanted: FileOutcome) =>
    files.filter(({ outcome, error }) => outcome === wanted && !error).length;
  const [added, replaced, unchanged] = [count('new'), count('replaces'), count('unchanged')];
  const leftOut = files.filter(({ outcome, error }) => error ?? faults.includes(outcome)).length;
  const rows = files.map(({ name, outcome, students, error }) => ({
    file: name,
    student: students.map((student) => `${student.studentNo} ${student.name}`).join(' or '),
    result: error ? `left out: ${error}` : explanations[outcome],
  }));
  const lines = [
    asTable(rows, ''),
    `Photos: ${added} new, ${replaced} replaced, ${unchanged} unchanged, ${leftOut} left out.`,
    dryRun && 'This was a dry run. Nothing was stored.',
  ];
  report(command, { dryRun, added, replaced, unchanged, leftOut, files }, lines.filter(Boolean).join('\n'));
  if (leftOut) process.exitCode = 1;
}

export function addPhotoCommand(program: Command): void {
  found(program.commands.find((command) => command.name() === 'import'))
    .command('photos <folder>')
    .description('store photos that are named by student number, and list those left out')
    .option('--dry-run', 'show what would change, and store nothing', false)
    .action(importPhotosCommand);
}
