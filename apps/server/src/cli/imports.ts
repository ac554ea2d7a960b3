import {
  describeRemark,
  endpoints,
  type GradeImport,
  gradeMeanings,
  type ImportSummary,
  limits,
  rosterMeanings,
} from '@pesantren/contract';
import type { Command } from 'commander';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ensureCodes } from '../features/links/codes';
import { drawSlips } from '../features/links/slips';
import { importGrades } from '../features/profile/academic/import';
import { refuseBadRows } from '../features/students/import/remarks';
import { importRoster } from '../features/students/import/roster';
import { importStaff } from '../features/users/import/staff';
import { Refusal, validated } from '../platform/errors';
import { readContext } from '../platform/services';
import { transact } from '../platform/transaction';
import { userPath } from './environment';
import { asTable, report } from './output';
import { commandError, withSchool } from './school';

async function readLimited(path: string): Promise<Buffer> {
  const limitBytes = limits.importBytes;
  const bytes = await buffer(createReadStream(userPath(path), { end: limitBytes })).catch((error: Error) => {
    throw commandError(`Cannot read ${path}: ${error.message}`);
  });
  if (bytes.length > limitBytes)
    throw new Refusal('too_large', {
      limitBytes,
      message: `The limit for an import is ${limitBytes / 2 ** 20} MB.`,
    });
  return bytes;
}

/** A dry run lists its rows. Faults end the command with exit code 1, on a dry run too. */
function reportImport(
  command: Command,
  result: ImportSummary & { usedRoomAsDorm?: boolean },
  what: string,
  rows: Record<string, string>[],
  notes: readonly string[] = [],
): void {
  refuseBadRows(result);
  const { dryRun = false } = command.opts<{ dryRun?: boolean }>();
  const { added, changed, unchanged, usedNisn, ignoredColumns, warnings } = result;
  const lines = [
    dryRun && asTable(rows, ''),
    ...warnings.map(describeRemark),
    usedNisn && 'The file has no student numbers, so the NISN was used.',
    result.usedRoomAsDorm &&
      'Kamar holds the names of dorms, so it was read as the dorm. For rooms, add a column Asrama.',
    ...notes,
    ignoredColumns.length && `Columns not used: ${ignoredColumns.join(', ')}.`,
    `${what}: ${added} new, ${changed} changed, ${unchanged} unchanged.`,
    dryRun && 'This was a dry run. Nothing was stored.',
  ];
  report(command, { dryRun, ...result }, lines.filter(Boolean).join('\n'));
}

interface ImportOptions {
  column?: string[];
  subject?: string[];
  skipSheet?: string[];
}

/** An option that is given several times becomes the lines of the API's field. */
const inputOf = ({ column, subject, skipSheet, ...options }: ImportOptions) => ({
  ...options,
  columns: column?.join('\n'),
  skip: skipSheet?.join('\n'),
  ...(subject && { subjects: subject.join('\n') }),
});

const repeatable = (value: string, earlier: string[] = []) => [...earlier, value];

function gradeNotes({ matches, rules, assessments: { added, changed, unchanged } }: GradeImport): string[] {
  return [
    ...matches.map(({ text, outcome, subject }) => {
      if (outcome === 'new') return `${subject} is a new subject, taken from the file.`;
      return outcome === 'ignored'
        ? `"${text}" was left out.`
        : `"${text || 'The file'}" was read as ${subject}.`;
    }),
    ...rules.map(({ subject, rule, columns, parts }) => {
      const source = {
        column: `the column ${columns.join()}`,
        mean: `the mean of ${columns.join(' and ')}`,
        weights: "worked out by the term's weights",
      }[rule];
      return `${subject || 'Each subject'}: the grade is ${source}. Assessments: ${parts.join(', ')}.`;
    }),
    ...(rules.length ? [`Assessment scores: ${added} new, ${changed} changed, ${unchanged} unchanged.`] : []),
  ];
}

async function importStudentsCommand(path: string, options: ImportOptions, command: Command) {
  const input = validated(endpoints.importStudents.input, inputOf(options));
  const bytes = await readLimited(path);
  const result = await withSchool((services) => importRoster(services, bytes, input));
  reportImport(command, result, 'Students', [
    ...result.newRows.map(({ studentNo, name, nisn, ...fields }) => ({
      studentNo,
      name,
      change: ['new', ...Object.values(fields)].filter(Boolean).join(', '),
    })),
    ...result.changedRows.map(({ changes, ...student }) => ({
      ...student,
      change: changes.map((change) => `${change.field} "${change.from}" to "${change.to}"`).join(', '),
    })),
  ]);
}

async function importGradesCommand(path: string, options: ImportOptions, command: Command) {
  const input = validated(endpoints.importGrades.input, inputOf(options));
  const bytes = await readLimited(path);
  const result = await withSchool((services) => importGrades(services, bytes, input));
  const rows = [result, result.assessments]
    .flatMap(({ newRows, changedRows }) => [...newRows, ...changedRows])
    .map(({ studentNo, name, subject, title, from, to }) => ({
      studentNo,
      name,
      subject: title ? `${subject}, ${title}` : subject,
      score: from === null ? String(to) : `${from} to ${to}`,
    }));
  const what = `Grades for ${result.term} (${result.subjects.join(', ')})`;
  reportImport(command, result, what, rows, gradeNotes(result));
}

async function importStaffCommand(path: string, options: { dryRun?: boolean }, command: Command) {
  const bytes = await readLimited(path);
  const result = await withSchool((services) => importStaff(services, bytes, options));
  const rows = [...result.newRows, ...result.changedRows].map(({ roles, groups, ...person }) => ({
    ...person,
    gains: [
      ...roles,
      ...groups.map(({ role, kind, name, subjects }) =>
        [`${role} of ${kind} ${name}`, ...subjects].join(', '),
      ),
    ].join('; '),
  }));
  reportImport(command, result, 'Staff', rows);
}

async function linkCodesCommand(options: { class?: string; pdf?: string }, command: Command) {
  const codes = await withSchool(async (services) => {
    const issued = await transact(services, null, (tx) => ensureCodes(tx, options));
    if (options.class && !issued.length) throw new Refusal('no_students');
    if (options.pdf) {
      const slips = await drawSlips(await readContext(services), issued, services.webAddress);
      await writeFile(userPath(options.pdf), slips, { mode: 0o600 });
    }
    return issued;
  });
  report(
    command,
    codes.map(({ studentNo, code }) => ({ studentNo, code })),
    asTable(
      codes.map(({ id: _id, ...issued }) => issued),
      'No students yet. Add them with "import students".',
    ),
  );
}

export function addImportCommands(program: Command): void {
  const importing = program
    .command('import')
    .description('read students, grades or staff from a .xlsx, .xls, .csv or .txt file');
  const dryRun = program.createOption('--dry-run', 'show what would change, and store nothing');
  const column = (meanings: readonly string[]) =>
    program
      .createOption(
        '--column <heading=meaning>',
        `say what a column holds, by its heading or a number like #3: ${meanings.join(', ')}`,
      )
      .argParser(repeatable);
  const skipSheet = program.createOption('--skip-sheet <name>', 'leave a sheet out').argParser(repeatable);
  importing
    .command('students <file>')
    .description('add and update students, all or nothing')
    .option('--from <date>', 'the day on which arrivals and moves take effect, such as 2027-07-12')
    .addOption(column(rosterMeanings))
    .addOption(skipSheet)
    .addOption(dryRun)
    .action(importStudentsCommand);
  importing
    .command('grades <file>')
    .description("enter a term's grades, all or nothing")
    .requiredOption('--term <term>', 'such as 2026/2027-1')
    .option(
      '--subject <name=subject>',
      'match a name in the file to a subject, "new" or "ignore"; a subject alone is for a file that names none',
      repeatable,
    )
    .option('--remember', 'keep the matched names as spellings of their subjects')
    .addOption(column(gradeMeanings))
    .addOption(skipSheet)
    .addOption(dryRun)
    .action(importGradesCommand);
  importing
    .command('staff <file>')
    .description('add staff with their roles and groups, all or nothing')
    .addOption(dryRun)
    .action(importStaffCommand);

  program
    .command('link-codes')
    .description('issue the missing link codes, and list them all')
    .option('--class <class>', 'only this class')
    .option('--pdf <file>', 'also write slips to print')
    .action(linkCodesCommand);
}
