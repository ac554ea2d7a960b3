/** Names that surahs commonly go by beside the listed one. Model-supplied. */
export const otherSurahNames: Record<number, string[]> = {
  1: ['Ummul Quran', 'Ummul Kitab'],
  9: ["Bara'ah", 'براءة'],
  17: ['Bani Israil', 'بني إسرائيل'],
  32: ['Alif Lam Mim Sajdah'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah'],
  62: ["Al-Jum'at"],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ["'Amma", 'عم'],
  83: ['At-Tatfif'],
  94: ['Al-Insyirah', 'Alam Nasyrah', 'الانشراح'],
  96: ["Iqra'"],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Masad', 'Tabbat', 'اللهب'],
  112: ['Qul Hu', 'At-Tauhid'],
};

/** Places that are known by a name of their own. */
export const namedPlaces = [
  { surah: 2, verse: 255, names: ['Al-Kursi', 'Ayatul Kursi', 'آية الكرسي'] },
  { surah: 67, verse: 1, names: ['Juz Tabarak', 'جزء تبارك'] },
  { surah: 78, verse: 1, names: ["Juz 'Amma", 'جزء عم'] },
];
