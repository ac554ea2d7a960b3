import type { FileMatch, FileOutcome, NamedFile } from '@pesantren/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { batchesOf } from '../../platform/db/batches';
import { hashToken } from '../../platform/ids';
import { plainWords } from './import/headings';
import { namesAgree } from './import/names';
import { bareDigits } from './import/studentIndex';

export type Candidate = FileMatch['students'][number] & {
  nisn: string | null;
  /** Whether a file would replace one, and that one's `source` if it is known. */
  hasFile: boolean;
  source: string | null;
  /** Gets no file, but their number still makes another's doubtful. */
  isExcluded?: boolean;
};

interface FileKind {
  extension: RegExp;
  maxBytes: number;
  /** A global pattern for the words that may stand around the number, such as "Rapor". Without it, none may. */
  labels?: RegExp;
}

type Alike = (number: string) => Candidate[];

/** What a computer adds to the name of a second copy. */
const COPY_NUMBER = /\s*\(\d+\)$/;
const NUMBER_AND_NAME = /^(.*\d)[\s._-]+(\D+)$/;
const WORD = /[\p{L}\p{N}]+/gu;
/** Beside a label, these may be a page, a class or a year. */
const COMMON_NUMBER = /^(\d{1,3}|20\d\d|14\d\d)$/;
const CANDIDATES_NAMED = 5;
const FILES_PER_TURN = 50;

const numbersOf = ({ studentNo, nisn }: Candidate) => (nisn ? [studentNo, nisn] : [studentNo]);
const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** Each run of neighbouring words, since a number or a class can be several: 2025-007, VIII-A. */
const runsOf = (words: readonly string[]) =>
  words.flatMap((_, start) =>
    words.slice(start, start + 4).map((_word, more) => ({
      start,
      length: more + 1,
      text: plainWords(words.slice(start, start + more + 1).join('')),
    })),
  );

function without(words: readonly string[], phrase: string): readonly string[] {
  const run = runsOf(words).find(({ text }) => text === plainWords(phrase));
  return run ? words.toSpliced(run.start, run.length) : words;
}

/** Every word must be accounted for: as a label, or as the student's whole number, class or name. */
function describes(words: readonly string[], labels: RegExp, student: Candidate): boolean {
  const own = numbersOf(student).filter((number) => without(words, number) !== words);
  const rest = [...own, student.class].reduce(without, words).join(' ').replace(labels, '').trim();
  if (!own.length || /\d/.test(rest)) return false;
  return rest ? namesAgree(rest, student.name) : own.some((number) => !COMMON_NUMBER.test(number));
}

/**
 * Another child's file must never reach a family, so a file is sure only with the whole number, or
 * with a number and a name that agree. Punctuation is free, since a file's name can't hold a slash.
 */
function studentsNamedBy(stem: string, alike: Alike, labels?: RegExp) {
  const [, number = '', name = ''] = NUMBER_AND_NAME.exec(stem) ?? [];
  const words = labels ? wordsOf(stem) : [];
  const mentioned = [...new Set(runsOf(words).flatMap(({ text }) => alike(text)))];
  const sure = [
    alike(stem).filter((student) => numbersOf(student).includes(stem)),
    alike(stem).filter((student) => numbersOf(student).map(plainWords).includes(plainWords(stem))),
    alike(number).filter((student) => namesAgree(name.replace(/[_-]/g, ' '), student.name)),
    mentioned.filter((student) => labels && describes(words, labels, student)),
  ].find(({ length }) => length);
  const students = sure ?? [...new Set([...alike(stem), ...alike(number), ...mentioned])];
  return { students, owner: sure?.length === 1 ? sure[0] : undefined };
}

function indexByDigits(candidates: readonly Candidate[]): Alike {
  const byDigits = new Map<string, Candidate[]>();
  for (const student of candidates)
    for (const key of new Set(numbersOf(student).map(bareDigits)))
      byDigits.set(key, [...(byDigits.get(key) ?? []), student]);
  return (number) => (number && byDigits.get(bareDigits(number))) || [];
}

/** What would become of each file, by the NIS or NISN in its name, in the order given. */
export async function matchFiles(
  files: readonly NamedFile[],
  candidates: readonly Candidate[],
  { extension, maxBytes, labels }: FileKind,
): Promise<FileMatch[]> {
  const alike = indexByDigits(candidates);
  const claims = new Map<string, number>();

  function claim(file: NamedFile) {
    const isOfKind = extension.test(file.name);
    const stem = file.name.replace(extension, '').replace(COPY_NUMBER, '').trim();
    const { students, owner } = studentsNamedBy(isOfKind ? stem : '', alike, labels);
    if (owner) claims.set(owner.id, (claims.get(owner.id) ?? 0) + 1);
    const source = file.digest ?? hashToken(`${file.name}/${file.sizeBytes}`);
    return { ...file, isOfKind, students, owner, source };
  }

  function outcomeOf({
    isOfKind,
    sizeBytes,
    students,
    owner,
    source,
  }: ReturnType<typeof claim>): FileOutcome {
    if (!isOfKind || !sizeBytes) return 'wrong_type';
    if (!owner) return students.length ? 'ambiguous' : 'unmatched';
    if (owner.isExcluded) return 'unmatched';
    if (claims.get(owner.id) !== 1) return 'repeated';
    if (sizeBytes > maxBytes) return 'too_large';
    if (owner.source === source) return 'unchanged';
    return owner.hasFile ? 'replaces' : 'new';
  }

  const claimed = [];
  for (const batch of batchesOf(files, FILES_PER_TURN)) {
    claimed.push(...batch.map(claim));
    await yieldToEventLoop();
  }
  return claimed.map((file) => ({
    name: file.name,
    outcome: outcomeOf(file),
    students: file.students.slice(0, CANDIDATES_NAMED),
    source: file.source,
  }));
}
