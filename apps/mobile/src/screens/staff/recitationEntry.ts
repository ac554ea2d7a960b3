import {
  checkPassage,
  divisionsOf,
  field,
  type Infer,
  type Recitation,
  recitationFields,
  recitationKinds,
  shape,
} from '@pesantren/contract';
import {
  divisionCount,
  divisionRange,
  divisionSpan,
  type Passage,
  passageOf,
  spanOf,
} from '@pesantren/islamic';
import { t } from '../../locales/translate';

const entryKinds = [...recitationKinds, 'exam'] as const;
export type EntryKind = (typeof entryKinds)[number];

export const kindChoices = () =>
  entryKinds.map((value) => ({
    value,
    label: t(value === 'exam' ? 'recitation.exam' : `records.recitationKind.${value}`),
  }));

export const kindFields = (kind: EntryKind): Pick<Recitation, 'kind' | 'isExam'> =>
  kind === 'exam' ? { kind: 'review', isExam: true } : { kind };

export const entryUnits = ['verse', 'page', 'juz'] as const;
export type EntryUnit = (typeof entryUnits)[number];

const { surah, fromVerse, toSurah, toVerse, grade, date, comment } = recitationFields;

/** The range is in the verse fields or, by page or juz, in `first` and `last`. The others keep a valid value. */
const rangeFields = {
  unit: shape.oneOf(entryUnits),
  surah,
  fromVerse,
  toSurah,
  toVerse,
  first: shape.integer(1),
  last: shape.integer(1),
};
export type EntryRange = shape.ObjectOf<typeof rangeFields>;

function checkRange<Range extends EntryRange>(range: Range): Range {
  const { unit, first, last } = range;
  if (unit === 'verse') return checkPassage(range);
  const limit = divisionCount[unit];
  if (first > limit) throw new shape.Fault('too_large', { field: 'first', limit });
  if (last > limit) throw new shape.Fault('too_large', { field: 'last', limit });
  if (last < first) throw new shape.Fault('before_start', { field: 'last' });
  return range;
}

export const entryRange = shape.refine(shape.object(rangeFields), checkRange);

export const recitationEntry = shape.refine(
  shape.object({ ...rangeFields, studentId: field.id, kind: shape.oneOf(entryKinds), grade, date, comment }),
  checkRange,
);
export type RecitationEntry = Infer<typeof recitationEntry>;

export const passageIn = (range: EntryRange): Passage =>
  passageOf(range.unit === 'verse' ? spanOf(range) : divisionSpan(range.unit, range.first, range.last));

/** The passage in the form's fields. By page or juz it grows to fill those that it touches. */
export function rangeOf(
  passage: Passage,
  unit: EntryUnit = divisionsOf(passage)?.division ?? 'verse',
): EntryRange {
  const span = spanOf(passage);
  return {
    unit,
    toSurah: undefined,
    ...passageOf(span),
    ...divisionRange(unit === 'juz' ? unit : 'page', span),
  };
}

export function recitationIn(entry: RecitationEntry): Omit<Recitation, 'id' | 'teacherId'> {
  const { studentId, kind, grade, date, comment } = entry;
  return { studentId, ...passageIn(entry), ...kindFields(kind), grade, date, comment };
}
