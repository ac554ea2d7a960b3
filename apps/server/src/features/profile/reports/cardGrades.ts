import {
  averageScore,
  formatScore,
  hasPassed,
  predicateOf,
  predicatesFrom,
  type PredicateStarts,
} from '@pesantren/contract';
import { type Flow, type FlowCell, following } from '../../../tools/printing/flow';
import { ink } from '../../../tools/printing/theme';
import type { CardContent, CardScore } from './cardContent';
import { BOXED, footnote, nothingRecorded, type Section, TABLE_HEAD } from './cardSections';

const printed = (score: number) => formatScore(score, 'id');

const startsFor = ({ style, school }: CardContent, { passMark = school.passMark }: CardScore) =>
  style.predicates ?? predicatesFrom(passMark);

const hasPredicates = ({ style }: CardContent) => !style.leftOut.includes('predicates');

function columnsOf(card: CardContent) {
  const isDescribed = card.scores.some(({ description }) => description);
  const passMarkOf = ({ passMark = card.school.passMark }: CardScore) => passMark;
  const verdict = (grade: CardScore) => {
    if (grade.isSoFar) return 'Nilai sementara';
    return hasPassed(grade.score, passMarkOf(grade)) ? 'Tuntas' : 'Belum tuntas';
  };
  const column = (
    title: string,
    cell: Partial<FlowCell>,
    text: (grade: CardScore, at: number) => string,
  ) => ({
    title,
    cell,
    text,
  });
  return [
    column('No', { width: 28, align: 'center' }, (_, index) => String(index + 1)),
    column('Mata pelajaran', { width: isDescribed ? 140 : 245, align: 'left' }, ({ subject }) => subject),
    column('KKM', { width: 40, align: 'center' }, (grade) => printed(passMarkOf(grade))),
    column('Nilai', { width: 44, align: 'center', bold: true }, ({ score }) => printed(score)),
    ...(hasPredicates(card)
      ? [
          column('Predikat', { width: 54, align: 'center' }, (grade) =>
            grade.isSoFar ? '–' : predicateOf(grade.score, startsFor(card, grade)),
          ),
        ]
      : []),
    column('Keterangan', { align: 'left' }, (grade) =>
      grade.description ? `${verdict(grade)}. ${grade.description}` : verdict(grade),
    ),
  ];
}

const MEAN_COLUMN = 3;

function gradeTable(flow: Flow, card: CardContent, title: string, scores: readonly CardScore[]): Section {
  const columns = columnsOf(card);
  const finished = scores.filter(({ isSoFar }) => !isSoFar).map(({ score }) => score);
  const rows = scores.flatMap((grade, index) => {
    const hasFailed = !grade.isSoFar && !hasPassed(grade.score, grade.passMark ?? card.school.passMark);
    return flow.row(
      columns.map(({ cell, text }) => ({
        ...cell,
        text: text(grade, index),
        color: hasFailed && cell.bold ? ink.alert : ink.text,
      })),
      BOXED,
    );
  });
  const before = columns.slice(0, MEAN_COLUMN).reduce((total, { cell }) => total + (cell.width ?? 0), 0);
  const mean = flow.row(
    [
      { text: 'Rata-rata', width: before, bold: true, align: 'right' },
      { ...columns[MEAN_COLUMN]?.cell, text: finished.length ? printed(averageScore(finished)) : '–' },
      { text: finished.length < scores.length ? 'Tanpa nilai sementara' : '', color: ink.muted },
    ],
    BOXED,
  );
  return {
    title,
    head: flow.row(
      columns.map(({ title: text, cell }) => ({ ...cell, text })),
      TABLE_HEAD,
    ),
    body: [...rows, ...following(mean)],
  };
}

const bands = ({ A, B, C }: PredicateStarts) =>
  `A mulai ${printed(A)}, B mulai ${printed(B)}, C mulai ${printed(C)}, D di bawah ${printed(C)}.`;

function legend(card: CardContent): string {
  const keys = hasPredicates(card)
    ? card.scores.map((grade) => {
        const starts = startsFor(card, grade);
        return `Predikat${card.style.predicates ? '' : ` untuk KKM ${printed(starts.C)}`}: ${bands(starts)}`;
      })
    : [];
  return ['KKM: kriteria ketuntasan minimal.', ...new Set(keys)].join(' ');
}

/** Formal and diniyah subjects apart, each with its mean. */
export function gradeSections(flow: Flow, card: CardContent): Section[] {
  const formal = card.scores.filter(({ isDiniyah }) => !isDiniyah);
  const diniyah = card.scores.filter(({ isDiniyah }) => isDiniyah);
  const tables = Object.entries({
    [diniyah.length ? 'Pelajaran umum' : 'Nilai akademik']: formal,
    'Pelajaran diniyah': diniyah,
  }).flatMap(([title, scores]) => (scores.length ? gradeTable(flow, card, title, scores) : []));
  tables.at(-1)?.body.push(...footnote(flow, legend(card)));
  return tables.length ? tables : [nothingRecorded(flow, 'Nilai akademik')];
}
