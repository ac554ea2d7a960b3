import {
  JUZ_COUNT,
  PAGE_COUNT,
  type Passage,
  roundJuz,
  type Span,
  spanOf,
  SURAH_COUNT,
  verseCount,
  wholeDivisions,
} from '@pesantren/islamic/quran';
import { limits } from '../../core/limits';
import { endpoint } from '../../core/endpoint';
import { created, date, done, id, page, paging, term } from '../../core/fields';
import {
  boolean,
  decimal,
  Fault,
  type Infer,
  integer,
  list,
  object,
  oneOf,
  nullable,
  optional,
  orBlank,
  refine,
  type Schema,
  text,
} from '../../core/schema';
import { groupFields, student } from '../students/directory';

export const recitationKinds = ['memorisation', 'review', 'reading'] as const;
export type RecitationKind = (typeof recitationKinds)[number];

export const recitationGrades = ['A', 'B', 'C', 'repeat'] as const;
export type RecitationGrade = (typeof recitationGrades)[number];

export const recitationFields = {
  surah: integer(1, SURAH_COUNT),
  fromVerse: integer(1),
  /** By default `surah`. Answers then leave it out, since an app of 0.1.0 can't correct an entry that has it. */
  toSurah: optional(integer(1, SURAH_COUNT)),
  toVerse: integer(1),
  grade: oneOf(recitationGrades),
  date,
  kind: optional(oneOf(recitationKinds)),
  /** A tasmi': a review of whole juz, passed with any grade but `repeat`. */
  isExam: optional(boolean),
  comment: optional(orBlank(text(limits.commentLength))),
};

export function checkPassage<T extends Passage>(passage: T): T {
  const { surah, fromVerse, toSurah = surah, toVerse } = passage;
  if (fromVerse > verseCount(surah))
    throw new Fault('past_surah_end', { field: 'fromVerse', limit: verseCount(surah) });
  if (toSurah < surah) throw new Fault('before_start', { field: 'toSurah' });
  if (toVerse > verseCount(toSurah))
    throw new Fault('past_surah_end', { field: 'toVerse', limit: verseCount(toSurah) });
  if (toSurah === surah && toVerse < fromVerse) throw new Fault('before_start', { field: 'toVerse' });
  return passage;
}

function checkRecitation<T extends Passage & { kind?: RecitationKind; isExam?: boolean }>(entry: T): T {
  const { kind = 'review', isExam } = checkPassage(entry);
  if (!isExam) return entry;
  if (kind !== 'review') throw new Fault('not_a_choice', { field: 'kind' });
  if (!wholeDivisions('juz', spanOf(entry))) throw new Fault('not_whole_juz', { field: 'toVerse' });
  return { ...entry, kind };
}

export const recitation = object({
  id,
  studentId: id,
  ...recitationFields,
  kind: oneOf(recitationKinds),
  teacherId: id,
});
export type Recitation = Infer<typeof recitation>;

const wholeJuz = list(integer(1, JUZ_COUNT), { max: JUZ_COUNT });

export const memorisedFields = {
  /** Memorised verses as [first, last], counted from 1 through the whole Quran. */
  spans: list(list(integer(1), { min: 2, max: 2 })) as Schema<unknown> as Schema<Span[]>,
  /** Whole juz that the student knew already. */
  knownJuz: wholeJuz,
};

/** The kinds of group that can have a target. A student's is that of the first kind that has one. */
export const targetKinds = ['halaqah', 'class'] as const;
export type TargetKind = (typeof targetKinds)[number];

export const targetUnits = ['juz', 'pages'] as const;

/** How much is to be newly memorised within one term. */
export const recitationTarget = refine(
  object({ unit: oneOf(targetUnits), count: decimal(1, PAGE_COUNT) }),
  (value) => {
    if (value.unit === 'juz' && value.count > JUZ_COUNT)
      throw new Fault('too_large', { field: 'count', limit: JUZ_COUNT });
    if (roundJuz(value.count) !== value.count) throw new Fault('too_precise', { field: 'count', limit: 1 });
    return value;
  },
);
export type Target = Infer<typeof recitationTarget>;

const standings = [
  'reached',
  'ahead',
  'on_track',
  'behind',
  /** The term is over. */
  'missed',
  // The rest say why the records allow no verdict.
  'too_early',
  'unrecorded',
  /** The student's records begin well into the term, on `date`. */
  'recorded_late',
  /** No memorisation has been recorded since `date`. */
  'not_recorded_lately',
  /** On leave, or no longer enrolled. */
  'away',
] as const;
export type Standing = (typeof standings)[number];

const targetProgress = object({
  term,
  target: recitationTarget,
  /** Whose target it is. */
  source: oneOf(['student', ...targetKinds]),
  /** What was newly memorised in the term. */
  learnt: object({ juz: decimal(0, JUZ_COUNT), pages: decimal(0, PAGE_COUNT), verses: integer() }),
  /** The share of the student's days in the term that have passed, without holidays. */
  elapsed: decimal(0, 1),
  standing: oneOf(standings),
  date: optional(date),
});
export type TargetProgress = Infer<typeof targetProgress>;

const aboutJuz = { juz: integer(1, JUZ_COUNT), date };
const juzReview = object({ ...aboutJuz, /** That day's reviews covered all of it. */ isWhole: boolean });
export type JuzReview = Infer<typeof juzReview>;
const juzExam = object({ ...aboutJuz, grade: oneOf(recitationGrades) });
export type JuzExam = Infer<typeof juzExam>;

// These lists are optional because a phone may still hold an answer of 0.1.0.
export const memorisation = object({
  juz: decimal(0, JUZ_COUNT),
  verses: integer(),
  ...memorisedFields,
  /** Newly memorised verses in each of the last weeks, ending with the current one. */
  weeks: list(object({ monday: date, verses: integer() })),
  /** The day of the first recitation. Of the weeks before it, nothing is known. */
  firstRecorded: optional(date),
  /** The latest review in each juz that has had one. An exam counts. */
  reviews: optional(list(juzReview)),
  /** The latest exam of each juz that has had one. */
  exams: optional(list(juzExam)),
  /** Against this term's target, if there is one. */
  thisTerm: optional(targetProgress),
  /** Only while this term has nothing to show yet. */
  lastTerm: optional(targetProgress),
});
export type Memorisation = Infer<typeof memorisation>;

const reciter = object({
  student,
  ...memorisedFields,
  exams: optional(list(juzExam)),
  /** The latest recitation of each kind, apart from exams. */
  latest: list(recitation),
});
export type Reciter = Infer<typeof reciter>;

export const recitationEndpoints = {
  listRecitations: endpoint({
    summary: "A student's recitations, latest first",
    method: 'GET',
    path: '/students/:studentId/recitations',
    access: { student: 'recitation' },
    reads: ['recitation'],
    input: object({ studentId: id, ...paging }),
    output: page(recitation),
  }),
  getMemorisation: endpoint({
    summary: 'How much of the Quran a student has memorised',
    method: 'GET',
    path: '/students/:studentId/recitations/progress',
    access: { student: 'recitation' },
    reads: ['recitation'],
    input: object({ studentId: id }),
    output: memorisation,
  }),
  addRecitation: endpoint({
    summary: 'Record a recitation; with an `id` chosen by the sender, a repeat adds nothing',
    method: 'POST',
    path: '/students/:studentId/recitations',
    access: { student: 'writeRecitation', formerTeachers: true },
    changes: ['recitation'],
    input: refine(object({ studentId: id, id: optional(id), ...recitationFields }), checkRecitation),
    output: created,
  }),
  correctRecitation: endpoint({
    summary: 'Correct a recitation; a `kind` or `comment` that is left out stays as it is',
    method: 'PUT',
    path: '/students/:studentId/recitations/:id',
    access: { student: 'writeRecitation', formerTeachers: true },
    changes: ['recitation'],
    input: refine(object({ studentId: id, id, ...recitationFields }), checkRecitation),
    output: done,
  }),
  removeRecitation: endpoint({
    summary: 'Remove a recitation',
    method: 'DELETE',
    path: '/students/:studentId/recitations/:id',
    access: { student: 'writeRecitation', formerTeachers: true },
    changes: ['recitation'],
    input: object({ studentId: id, id }),
    output: done,
  }),
  setKnownJuz: endpoint({
    summary: 'Set the whole juz that a student knew already',
    method: 'PUT',
    path: '/students/:studentId/known-juz',
    access: { student: 'writeRecitation' },
    changes: ['recitation'],
    input: object({ studentId: id, juz: wholeJuz }),
    output: done,
  }),
  setStudentTarget: endpoint({
    summary: "Set a student's own target for the current term; `null` gives them their group's again",
    method: 'PUT',
    path: '/students/:studentId/recitation-target',
    access: { student: 'writeRecitation' },
    changes: ['recitation'],
    input: object({ studentId: id, term, target: nullable(recitationTarget) }),
    output: done,
  }),
  setGroupTarget: endpoint({
    summary: "Set or remove a halaqah's or class's target for the current term, as its lead or an admin",
    method: 'PUT',
    path: '/groups/recitation-target',
    access: { roles: ['teacher'] },
    feature: 'recitation',
    changes: ['recitation'],
    input: object({ ...groupFields, kind: oneOf(targetKinds), term, target: nullable(recitationTarget) }),
    output: done,
  }),
  listReciters: endpoint({
    summary: "A group's students, with what each has memorised and recited last, and its target for the term",
    method: 'GET',
    path: '/groups/recitations',
    access: { roles: ['teacher'] },
    feature: 'recitation',
    reads: ['recitation', 'roster'],
    neededOffline: true,
    input: object(groupFields),
    output: object({ items: list(reciter), nextCursor: nullable(id), target: optional(recitationTarget) }),
  }),
};
