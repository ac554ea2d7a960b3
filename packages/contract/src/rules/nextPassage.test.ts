import { countVerses, divisionSpan, juzSpan, mergeSpans, passageOf, spanOf } from '@pesantren/islamic';
import { expect, test } from 'vitest';
import { checkPassage } from '../areas/profile/recitation';
import { nextExam, nextPassage } from './nextPassage';

function passage(text) {
  const [surah, fromVerse, toVerse] = text.split(/[:-]/).map(Number);
  return { surah, fromVerse, toVerse };
}
const knowing = (parts) =>
  mergeSpans(parts.map((part) => (typeof part === 'number' ? juzSpan(part) : spanOf(passage(part)))));

test.each([
  ['starts with Juz 30', [], '78:1-5'],
  ['starts after the juz already known', [30, 29], '58:1-5'],
  ['goes on at the same length', ['78:1-8'], '78:9-16'],
  ["stops at the surah's end", ['78:31-38'], '78:39-40'],
  ['opens the next surah at a usual length', ['78:1-38', '78:39-40'], '79:1-5'],
  ['skips what is known', ['78:6-12', '78:1-5'], '78:13-17'],
  ['crosses into the next juz', ['2:139-141'], '2:142-144'],
  ['follows a student who learns backwards', ['114:1-6', '113:1-5'], '112:1-4'],
  ['turns to Juz 28 after Juz 30 and 29', [30, 29, '77:41-50'], '58:1-10'],
])('memorising %s', (_how, learnt, expected) => {
  const last = learnt.findLast((part) => typeof part === 'string');
  expect(nextPassage('memorisation', last && { ...passage(last), grade: 'B' }, knowing(learnt))).toEqual(
    passage(expected),
  );
});

test('a passage graded "repeat" comes again', () => {
  expect(nextPassage('memorisation', { ...passage('67:6-11'), grade: 'repeat' }, [])).toEqual(
    passage('67:6-11'),
  );
});

test('a review starts in what is known and runs through it, and a reading starts over after the last surah', () => {
  expect(nextPassage('review', undefined, knowing([30]))).toEqual(passage('78:1-5'));
  expect(nextPassage('review', { ...passage('78:1-20'), grade: 'A' }, knowing([30]))).toEqual(
    passage('78:21-40'),
  );
  expect(nextPassage('reading', { ...passage('114:1-6'), grade: 'A' }, [])).toEqual(passage('1:1-6'));
});

test.each(['114:1-6', '36:20-59', '78:1-30'])(
  'following the suggestions from %s covers every verse exactly once',
  (start) => {
    let last = passage(start);
    let known = knowing([start]);
    while (countVerses(known) < 6236) {
      last = nextPassage('memorisation', { ...last, grade: 'A' }, known);
      const before = countVerses(known);
      known = mergeSpans([...known, spanOf(last)]);
      expect(checkPassage(last)).toBe(last);
      expect(countVerses(known) - before).toBe(countVerses([spanOf(last)]));
    }
  },
);

const [page, juz] = ['page', 'juz'].map(
  (division) =>
    (...range) =>
      passageOf(divisionSpan(division, ...range)),
);

test.each([
  ['a page follows a page', 'memorisation', page(582), [spanOf(page(582))], page(583)],
  ['two pages follow two', 'reading', page(48, 49), [], page(50, 51)],
  ['a reading by juz starts over', 'reading', juz(30), [], juz(1)],
  ['a review by juz keeps to what is known', 'review', juz(30), knowing([1, 29, 30]), juz(1)],
  [
    'a review stops where the known verses do',
    'review',
    juz(30),
    knowing(['67:1-12', 30]),
    passage('67:1-12'),
  ],
  ['a review of unrecorded juz goes on', 'review', juz(3), knowing([30]), juz(4)],
])('%s', (_how, kind, last, known, next) => {
  expect(nextPassage(kind, { ...last, grade: 'A' }, known)).toEqual(next);
});

test('the next exam is of a memorised juz that has not been passed', () => {
  const exams = [
    { juz: 30, grade: 'B' },
    { juz: 1, grade: 'repeat' },
  ];
  expect(nextExam(knowing([1, 30]), exams)).toEqual(juz(1));
});
