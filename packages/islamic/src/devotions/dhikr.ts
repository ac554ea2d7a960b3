import type { DevotionEntry } from './entry';

export const dhikr: readonly DevotionEntry[] = [
  {
    title: { id: 'Istigfar sesudah salat', en: 'Seeking forgiveness after prayer' },
    collection: 'Muslim',
    number: 591,
    times: 3,
    arabic: 'أَسْتَغْفِرُ اللَّهَ',
    meaning: { id: 'Aku memohon ampun kepada Allah.', en: 'I ask Allah for forgiveness.' },
  },
  {
    title: { id: 'Memohon keselamatan', en: 'Asking for peace' },
    collection: 'Muslim',
    number: 591,
    arabic: 'اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ تَبَارَكْتَ ذَا الْجَلَالِ وَالْإِكْرَامِ',
    meaning: {
      id: 'Ya Allah, Engkaulah Yang Mahasejahtera dan dari-Mu datang kesejahteraan. Mahaberkah Engkau, Pemilik keagungan dan kemuliaan.',
      en: 'O Allah, You are Peace and from You comes peace. Blessed are You, Owner of majesty and honour.',
    },
  },
  {
    title: { id: 'Tahlil sesudah salat', en: 'Tahlil after prayer' },
    collection: 'Bukhari',
    number: 844,
    arabic:
      'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ وَلَا مُعْطِيَ لِمَا مَنَعْتَ وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ',
    meaning: {
      id: 'Tiada tuhan selain Allah semata, tiada sekutu bagi-Nya. Milik-Nya kerajaan dan pujian, dan Dia berkuasa atas segala sesuatu. Ya Allah, tiada yang dapat menahan pemberian-Mu, tiada yang dapat memberi apa yang Engkau tahan, dan kekayaan tidak menolong pemiliknya di hadapan-Mu.',
      en: 'There is no god but Allah alone, who has no partner. His are the kingdom and the praise, and He has power over everything. O Allah, none can withhold what You give, none can give what You withhold, and no fortune helps its owner against You.',
    },
  },
  {
    title: { id: 'Tasbih, tahmid, dan takbir', en: 'Tasbih, tahmid and takbir' },
    collection: 'Bukhari',
    number: 843,
    times: 33,
    arabic: 'سُبْحَانَ اللَّهِ وَالْحَمْدُ لِلَّهِ وَاللَّهُ أَكْبَرُ',
    meaning: {
      id: 'Mahasuci Allah, segala puji bagi Allah, dan Allah Mahabesar.',
      en: 'Glory be to Allah, praise be to Allah, and Allah is the greatest.',
    },
  },
  { title: { id: 'Ayat Kursi', en: 'The Throne Verse' }, surah: 2, fromVerse: 255, toVerse: 255 },
  { title: { id: 'Al-Ikhlas', en: 'Al-Ikhlas' }, surah: 112, fromVerse: 1, toVerse: 4 },
  { title: { id: 'Al-Falaq', en: 'Al-Falaq' }, surah: 113, fromVerse: 1, toVerse: 5 },
  { title: { id: 'An-Nas', en: 'An-Nas' }, surah: 114, fromVerse: 1, toVerse: 6 },
  {
    title: { id: 'Tasbih harian', en: 'Daily tasbih' },
    collection: 'Bukhari',
    number: 6405,
    times: 100,
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ',
    meaning: {
      id: 'Mahasuci Allah dan segala puji bagi-Nya.',
      en: 'Glory be to Allah, and praise be to Him.',
    },
  },
  {
    title: { id: 'Dua kalimat yang berat timbangannya', en: 'Two phrases heavy on the scale' },
    collection: 'Bukhari',
    number: 6682,
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ سُبْحَانَ اللَّهِ الْعَظِيمِ',
    meaning: {
      id: 'Mahasuci Allah dan segala puji bagi-Nya. Mahasuci Allah Yang Mahaagung.',
      en: 'Glory be to Allah, and praise be to Him. Glory be to Allah the Magnificent.',
    },
  },
];
