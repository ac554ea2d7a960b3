import type { DevotionEntry } from './entry';

export const supplications: readonly DevotionEntry[] = [
  {
    title: { id: 'Kebaikan dunia dan akhirat', en: 'Good in this world and the next' },
    surah: 2,
    fromVerse: 201,
    toVerse: 201,
  },
  { title: { id: 'Untuk kedua orang tua', en: 'For parents' }, surah: 17, fromVerse: 24, toVerse: 24 },
  {
    title: { id: 'Untuk pasangan dan anak', en: 'For spouse and children' },
    surah: 25,
    fromVerse: 74,
    toVerse: 74,
  },
  {
    title: { id: 'Agar anak cucu menjaga salat', en: 'For children who keep the prayer' },
    surah: 14,
    fromVerse: 40,
    toVerse: 41,
  },
  { title: { id: 'Tambahan ilmu', en: 'For more knowledge' }, surah: 20, fromVerse: 114, toVerse: 114 },
  {
    title: { id: 'Kelapangan hati dan kelancaran lisan', en: 'For ease of heart and speech' },
    surah: 20,
    fromVerse: 25,
    toVerse: 28,
  },
  { title: { id: 'Keteguhan hati', en: 'For a steadfast heart' }, surah: 3, fromVerse: 8, toVerse: 8 },
  {
    title: { id: 'Rahmat dan petunjuk', en: 'For mercy and guidance' },
    surah: 18,
    fromVerse: 10,
    toVerse: 10,
  },
  { title: { id: 'Keringanan beban', en: 'For a lighter burden' }, surah: 2, fromVerse: 286, toVerse: 286 },
  { title: { id: 'Doa Nabi Adam', en: 'The prayer of Adam' }, surah: 7, fromVerse: 23, toVerse: 23 },
  { title: { id: 'Doa Nabi Yunus', en: 'The prayer of Yunus' }, surah: 21, fromVerse: 87, toVerse: 87 },
  { title: { id: 'Naik kendaraan', en: 'On setting out' }, surah: 43, fromVerse: 13, toVerse: 14 },
  {
    title: { id: 'Sebelum tidur', en: 'Before sleeping' },
    collection: 'Bukhari',
    number: 6324,
    arabic: 'بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا',
    meaning: {
      id: 'Dengan nama-Mu, ya Allah, aku mati dan aku hidup.',
      en: 'In Your name, O Allah, I die and I live.',
    },
  },
  {
    title: { id: 'Bangun tidur', en: 'On waking' },
    collection: 'Bukhari',
    number: 6324,
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا وَإِلَيْهِ النُّشُورُ',
    meaning: {
      id: 'Segala puji bagi Allah yang menghidupkan kami sesudah mematikan kami, dan kepada-Nya kami dibangkitkan.',
      en: 'Praise belongs to Allah, who gave us life after causing us to die, and to Him is the rising.',
    },
  },
  {
    title: { id: 'Masuk kamar kecil', en: 'On entering the toilet' },
    collection: 'Bukhari',
    number: 142,
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ',
    meaning: {
      id: 'Ya Allah, aku berlindung kepada-Mu dari setan laki-laki dan setan perempuan.',
      en: 'O Allah, I take refuge in You from devils, male and female.',
    },
  },
];
