import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { juzOpening, searchQuran } from './search';
import { surahName } from './surahs';

const fromPackages = createRequire(import.meta.url);
const surahs = Array.from({ length: 114 }, (_, index) => index + 1);
const found = (query) => searchQuran(query).map(({ surah, verse }) => (verse ? `${surah}:${verse}` : surah));

test.each([
  [36, ['yasin', 'Yaa Siin', '36', '36:', '36. Yasin', 'surat ke-36', 'al quran surat yasin', 'سورة يس']],
  [2, ['surat al baqoroh', 'bakara']],
  [18, ['Al-Kahfi', 'suratul kahfi']],
  [23, ['al mukminun']],
  [55, ['Al-Rahman', 'arrohman']],
  [56, ['Al-Waqi’ah ', 'alwakiah']],
  [93, ['adh-dhuha', 'wad duha']],
  [94, ['al insyiroh', 'alam nasroh']],
  [99, ['al zalzalah', 'zilzal']],
  [106, ['Quraysh']],
  [108, ['al kautsar', 'al kawthar']],
  [112, ['al ikhlash', 'al iklas', 'الاخلاص']],
  ['2:255', ['2:255', 'Q.S. 2:255', 'qs2/255', '2-255', '٢:٢٥٥', 'QS. Al-Baqarah ayat 255']],
  ['2:255', ['QS Al Baqarah [2]:255-257', 'سورة البقرة آية ٢٥٥', 'ayat kursi', 'ayatul kursi', 'آية الكرسي']],
  ['2:142', ['Juz 2']],
  ['78:1', ['juz amma', "Juz 'Amma", 'juz ke-30', 'جزء ٣٠']],
])('%s is all that %j find', (place, queries) =>
  expect(queries.map(found)).toEqual(queries.map(() => [place])),
);

test('the very name comes before those that begin with it', () =>
  expect([found('an nas'), found('al fath').slice(0, 2)]).toEqual([
    [114, 110],
    [48, 1],
  ]));

test.each(['115', '1:8', '2:0', 'juz 0', 'juz 31', 'ayat kursi 3', 'xyz', 'matematika', '???'])(
  '"%s" finds nothing',
  (query) => expect(found(query)).toEqual([]),
);

test('every surah comes first under our name and under the Latin and Arabic ones of three other lists', () => {
  const lists = [
    surahs.map((surah) => ({ name: surahName(surah) })),
    fromPackages('quran-json/dist/quran.json'),
    fromPackages('quran-json-2/surahs/index.json'),
    fromPackages('quran-pack').surahList,
  ];
  const missed = lists.flatMap((list) =>
    list.flatMap(({ name, transliteration, name_latin: latin }, index) =>
      [name, transliteration ?? latin ?? name].filter((spelling) => found(spelling)[0] !== index + 1),
    ),
  );
  expect(missed).toEqual([]);
  expect(found(' ')).toEqual(surahs);
  expect(juzOpening(30)).toEqual({ surah: 78, verse: 1 });
});
