import { type AssessmentKind, assessmentKinds, limits, parseScore, titleKey } from '@pesantren/contract';
import { columnKeys } from '../../students/import/columnAnswers';
import { plainWords } from '../../students/import/headings';
import { ambiguousColumns, type Column, type Table } from '../../students/import/table';
import type { SubjectMatcher } from './importSubjects';
import {
  assessmentKindOf,
  isBesideTheSubjects,
  isFiller,
  roleOf,
  splitPart,
  subjectInTitles,
} from './importWords';

export interface Part {
  column: Column;
  title: string;
  kind: AssessmentKind;
}

/** The columns of one subject. */
export interface SubjectColumns {
  /** None where each row names its own, or where the user has yet to say. */
  subject?: string;
  grade?: Column;
  /** The grade's column is a mean, which a sheet seldom rounds. */
  isRounded: boolean;
  parts: Part[];
  /** Without a grade's column, the parts whose mean is the grade. */
  averaged: Part[];
  /** The columns that wait for the user to say whose they are. */
  asked?: Column[];
}

export interface ScoreLayout {
  subjects: SubjectColumns[];
  /** They hold scores under no heading. */
  strays: Column[];
}

/** A column's headings, divided into the one that names its subject and those under it. */
interface Reading {
  column: Column;
  subject?: string;
  isKnown?: boolean;
  /** The subject's text only stands in for a name. */
  isUnnamed?: boolean;
  labels: string[];
}

const holds = ({ rows }: Table, { index }: Column, test: (cell: string) => boolean) =>
  rows.some(({ cells }) => test(cells[index] ?? ''));
const LETTER_GRADE = /^([A-E][+-]?|SB)$/i;
const startsAsNumber = (cell: string) => /^\p{Nd}/u.test(cell);
const mayBeScore = (cell: string) => startsAsNumber(cell) && (parseScore(cell) ?? 0) <= 100;

function readHeadings(columns: readonly Column[], matcher: SubjectMatcher, hasTitle: boolean): Reading[] {
  // Release 0.1.0 stored ID_SISWA and UAS as subjects. That does not make them subjects in the next file.
  const isKnown = (label: string, level = 0) => {
    const subject = matcher.known(label);
    const isMistake = isBesideTheSubjects(label) || ((hasTitle || level > 0) && roleOf(label));
    return subject ? !(subject.isRetired && isMistake) : false;
  };
  const leaves = columns.flatMap(({ path }) => (path.length > 1 ? plainWords(path.at(-1) ?? '') : []));
  const isUnderSeveral = (label: string) => leaves.filter((leaf) => leaf === plainWords(label)).length > 1;

  return columns.map((column) => {
    const path = column.path.flatMap((label) => {
      if (isKnown(label) || matcher.answerFor(label)) return label;
      if (isFiller(label)) return [];
      return roleOf(label) || isBesideTheSubjects(label) ? label : splitPart(label, isKnown);
    });
    const known = path.findLastIndex((label, level) => isKnown(label, level));
    const named = path.findLastIndex(
      (label, level) =>
        !roleOf(label) && !isBesideTheSubjects(label) && !(level > 0 && isUnderSeveral(label)),
    );
    const isAside = path.slice(0, Math.max(0, named)).some(isBesideTheSubjects);
    const level = known < 0 && !isAside ? named : known;
    return { column, subject: path[level], isKnown: known >= 0, labels: path.slice(level + 1) };
  });
}

const rolesOf = ({ labels }: Reading) => labels.map(roleOf).filter((role) => role !== 'plain');

/** How surely a column is the subject's grade: 0 for a part. */
function rankAsGrade(reading: Reading): number {
  const { told } = reading.column;
  if (told) return told === 'score' ? 4 : 0;
  const roles = rolesOf(reading);
  if (!roles.length) return 2;
  if (roles.every((role) => role === 'grade')) return 3;
  return Number(roles.length === 1 && roles[0] === 'mean');
}

function partOf(reading: Reading): Part {
  const { column, labels } = reading;
  const words = labels.filter((label) => roleOf(label) !== 'plain');
  return {
    column,
    title: (words.join(' ') || column.heading || `#${column.index + 1}`).slice(0, limits.nameLength).trim(),
    kind: assessmentKinds.find((kind) => kind === column.told) ?? assessmentKindOf(labels),
  };
}

function arrange(table: Table, readings: readonly Reading[], takesMean: boolean): SubjectColumns {
  const [best, next] = readings
    .filter((reading) => rankAsGrade(reading) > Number(!takesMean))
    .sort((a, b) => rankAsGrade(b) - rankAsGrade(a));
  if (best && next && rankAsGrade(best) === rankAsGrade(next))
    throw ambiguousColumns(table.name, best.column, next.column);

  const others = readings.filter((reading) => !rankAsGrade(reading));
  const parts = others.map(partOf);
  for (const part of parts) {
    const first = parts.find(({ title }) => titleKey(title) === titleKey(part.title));
    if (first && first !== part) throw ambiguousColumns(table.name, first.column, part.column);
  }
  const aspects = others.filter((reading) => {
    const roles = rolesOf(reading);
    const isWhole = roles.every((role) => role === 'aspect' || role === 'grade');
    return !reading.column.told && roles.includes('aspect') && isWhole;
  });
  return {
    grade: best?.column,
    isRounded: Boolean(best && rolesOf(best).includes('mean')),
    parts,
    averaged: best ? [] : parts.filter(({ column }) => aspects.some((aspect) => aspect.column === column)),
  };
}

function holdsScores(table: Table, reading: Reading): boolean {
  const { column, labels, isKnown } = reading;
  if (column.told || (isKnown && !labels.length)) return true;
  if (labels.some(isBesideTheSubjects) && !rankAsGrade(reading)) return false;
  const role = roleOf(labels.at(-1) ?? '');
  if (!role) return holds(table, column, mayBeScore);
  // Letters under P are predicates. A blank P still belongs to the mean, which then can't be made.
  if (holds(table, column, (cell) => LETTER_GRADE.test(cell))) return holds(table, column, startsAsNumber);
  return rolesOf(reading).includes('aspect') || holds(table, column, Boolean);
}

/** In a file with one row for each grade, other columns count only where there is no column of grades. */
function rowWise(table: Table, readings: readonly Reading[]): SubjectColumns[] {
  const hasGrade = readings.some((reading) => !reading.subject && rankAsGrade(reading) > 1);
  const used = readings.filter(
    (reading) => reading.column.told ?? (!reading.subject && (!hasGrade || rankAsGrade(reading) > 1)),
  );
  return used.length ? [arrange(table, used, true)] : [];
}

/** Gives the columns that name no subject the sheet's own, and leaves out a ledger's overall grade and mean. */
function withSheetSubject(table: Table, readings: readonly Reading[], matcher: SubjectMatcher): Reading[] {
  const stated = subjectInTitles(table.titles);
  const title =
    stated ??
    (matcher.known(table.name) ? table.name : undefined) ??
    matcher.mentionedIn([table.name, ...table.titles.flatMap(({ cells }) => cells)]);
  const isOther = ({ subject = '', isKnown }: Reading) =>
    isKnown && matcher.known(subject) !== matcher.known(title ?? '');
  const hasGrade = readings.some((reading) => !reading.subject && rankAsGrade(reading) > 1);
  if (title && !readings.some(isOther) && (stated || hasGrade || readings.every(({ subject }) => !subject)))
    return readings.map((reading) => {
      const { subject, labels, isKnown } = reading;
      if (subject && (isKnown || matcher.answerFor(subject))) return reading;
      return { ...reading, subject: title, labels: subject ? [subject, ...labels] : labels };
    });

  const isPart = ({ column }: Reading) => assessmentKinds.some((kind) => kind === column.told);
  const isLedger =
    readings.filter(({ column }) => column.told === 'score').length > 1 ||
    readings.some(
      (reading) => reading.subject && !isPart(reading) && matcher.answerFor(reading.subject) !== 'ignore',
    );
  const keyOf = columnKeys(table);
  return readings.flatMap((reading): Reading | [] => {
    const { column, subject, labels } = reading;
    if (subject && (isLedger || !isPart(reading))) return reading;
    if (!isLedger) return { ...reading, subject: table.sheet ?? '', isUnnamed: true };
    if (rankAsGrade(reading) && !column.told) return [];
    return { column, subject: keyOf(column), isUnnamed: true, labels: isPart(reading) ? labels : [] };
  });
}

/** Which columns hold scores, whose subject's, and whether as the grade or as a part of it. */
export function readScoreLayout(table: Table, matcher: SubjectMatcher): ScoreLayout {
  const open = table.columns.filter(({ kind, told }) => told !== 'ignore' && (!kind || kind === 'score'));
  const isStray = (column: Column) => !column.path.length && !column.told;
  const readings = readHeadings(
    open.filter((column) => !isStray(column)),
    matcher,
    subjectInTitles(table.titles) !== undefined,
  ).filter((reading) => holdsScores(table, reading));
  if (table.byKind.subject) return { subjects: rowWise(table, readings), strays: [] };

  const place = { sheet: table.sheet, row: table.headerRows.at(-1)?.number ?? 1 };
  const groups = new Map<string, { subject?: string; readings: Reading[] }>();
  // A mean alone is no sheet of grades.
  const hasScores = readings.some((reading) => reading.subject || rankAsGrade(reading) !== 1);
  for (const reading of hasScores ? withSheetSubject(table, readings, matcher) : []) {
    const text = reading.subject ?? '';
    const subject = matcher.resolve(text, place, !reading.isUnnamed);
    const key = subject ?? `?${plainWords(text)}`;
    groups.set(key, { subject, readings: [...(groups.get(key)?.readings ?? []), reading] });
  }
  // In a text file, a ledger's overall mean seems to stand under the last subject.
  const takesMean = [...groups.values()].every((group) =>
    group.readings.some((one) => rankAsGrade(one) === 1),
  );
  return {
    subjects: [...groups.values()].map(({ subject, readings: own }) =>
      subject
        ? { ...arrange(table, own, takesMean), subject }
        : {
            isRounded: false,
            parts: [],
            averaged: [],
            asked: own.flatMap(({ column, subject: text = '' }) =>
              matcher.answerFor(text) === 'ignore' ? [] : column,
            ),
          },
    ),
    strays: open.filter(
      (column) => isStray(column) && column.index > table.key.index && holds(table, column, startsAsNumber),
    ),
  };
}

export const columnsOf = ({ grade, parts }: SubjectColumns): Column[] => [
  ...(grade ? [grade] : []),
  ...parts.map(({ column }) => column),
];
