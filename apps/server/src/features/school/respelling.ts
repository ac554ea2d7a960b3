/**
 * The ways in which schools write the Arabic words of subjects' names in Latin letters. It is a closed list,
 * since a rule about sounds would also join Kalam with Qalam. What it misses, an admin can merge.
 */
const variants = [
  'akhlak akhlaq ahlak ahlaq',
  'akidah aqidah aqidoh',
  'alquran quran alkuran kuran',
  'balagah balaghah balaghoh balagoh',
  'faraid faraidh faraidl faroid faroidh faroidl',
  'fikih fiqih fiqh fikh feqih',
  'hadis hadits hadist hadith',
  'insya insha',
  'khat khot khath khoth',
  'mahfuzat mahfudzat mahfudzot mahfuzhat mahfuzot mahfudhot',
  'mantik mantiq manthiq',
  'muhadasah muhadatsah muhadathah',
  'mustalah musthalah mustholah mustolah',
  'mutalaah muthalaah mutholaah mutolaah',
  'nahwu nahu nahw',
  'qiraah qiroah kiraah',
  'saraf sharaf shorof sorof sharf shorf',
  'tahfiz tahfidz tahfizh tahfidh tahfid',
  'tajwid tajweed',
  'tarikh tarih tareh',
  'tasawuf tasawwuf tashawuf tashawwuf',
  'tauhid tawhid',
  'usul ushul',
];

const usualSpelling = new Map(
  variants.flatMap((line) => line.split(' ').map((word) => [word, line] as const)),
);

const wordsOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/['’‘`´]/g, '')
    .replace(/\bal[\s-]+/g, 'al')
    .split(/[\s.,()/&_-]+/)
    .filter(Boolean)
    .map((word) => usualSpelling.get(word) ?? word)
    .join();

/** Fiqih and Fikih are one name. Fikih I and Fikih II are two. */
export const isRespelling = (one: string, other: string): boolean => wordsOf(one) === wordsOf(other);
