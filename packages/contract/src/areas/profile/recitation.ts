import { JUZ_COUNT, type Passage, type Span, SURAH_COUNT, verseCount } from '@pesantren/islamic';
import { endpoint } from '../../core/endpoint';
import { created, date, done, id, page, paging } from '../../core/fields';
import {
  decimal,
  Fault,
  type Infer,
  integer,
  list,
  object,
  oneOf,
  optional,
  refine,
  type Schema,
} from '../../core/schema';
import { groupFields, student } from '../students/directory';

export const recitationKinds = ['memorisation', 'review', 'reading'] as const;
export type RecitationKind = (typeof recitationKinds)[number];

export const recitationGrades = ['A', 'B', 'C', 'repeat'] as const;
export type RecitationGrade = (typeof recitationGrades)[number];

const passageFields = { surah: integer(1, SURAH_COUNT), fromVerse: integer(1), toVerse: integer(1) };
const recitationFields = {
  ...passageFields,
  grade: oneOf(recitationGrades),
  date,
  kind: optional(oneOf(recitationKinds)),
};

function withinSurah<T extends Passage>(passage: T): T {
  const limit = verseCount(passage.surah);
  if (passage.fromVerse > limit) throw new Fault('past_surah_end', { field: 'fromVerse', limit });
  if (passage.toVerse > limit) throw new Fault('past_surah_end', { field: 'toVerse', limit });
  if (passage.toVerse < passage.fromVerse) throw new Fault('before_start', { field: 'toVerse' });
  return passage;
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

export const memorisation = object({
  juz: decimal(0, JUZ_COUNT),
  verses: integer(),
  ...memorisedFields,
  /** Newly memorised verses in each of the last weeks, ending with the current one. */
  weeks: list(object({ monday: date, verses: integer() })),
});
export type Memorisation = Infer<typeof memorisation>;

const reciter = object({
  student,
  ...memorisedFields,
  /** The latest recitation of each kind. */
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
    input: refine(object({ studentId: id, id: optional(id), ...recitationFields }), withinSurah),
    output: created,
  }),
  correctRecitation: endpoint({
    summary: 'Correct a recitation',
    method: 'PUT',
    path: '/students/:studentId/recitations/:id',
    access: { student: 'writeRecitation', formerTeachers: true },
    changes: ['recitation'],
    input: refine(object({ studentId: id, id, ...recitationFields }), withinSurah),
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
  listReciters: endpoint({
    summary: "A group's students, with what each has memorised and recited last",
    method: 'GET',
    path: '/groups/recitations',
    access: { roles: ['teacher'] },
    feature: 'recitation',
    reads: ['recitation', 'roster'],
    neededOffline: true,
    input: object(groupFields),
    output: page(reciter),
  }),
};
