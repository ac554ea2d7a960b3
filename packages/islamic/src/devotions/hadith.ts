import type { DevotionEntry } from './entry';

export const hadith: readonly DevotionEntry[] = [
  {
    title: { id: 'Niat', en: 'Intention' },
    collection: 'Bukhari',
    number: 1,
    arabic: 'إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى',
    meaning: {
      id: 'Setiap amal bergantung pada niatnya, dan setiap orang memperoleh apa yang ia niatkan.',
      en: 'Deeds depend on intentions, and each person gets what they intended.',
    },
  },
  {
    title: { id: 'Rukun Islam', en: 'The pillars of Islam' },
    collection: 'Bukhari',
    number: 8,
    arabic:
      'بُنِيَ الْإِسْلَامُ عَلَى خَمْسٍ شَهَادَةِ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَأَنَّ مُحَمَّدًا رَسُولُ اللَّهِ وَإِقَامِ الصَّلَاةِ وَإِيتَاءِ الزَّكَاةِ وَالْحَجِّ وَصَوْمِ رَمَضَانَ',
    meaning: {
      id: 'Islam dibangun di atas lima perkara: bersaksi bahwa tiada tuhan selain Allah dan Muhammad utusan Allah, menegakkan salat, menunaikan zakat, berhaji, dan berpuasa Ramadan.',
      en: 'Islam is built on five things: testifying that there is no god but Allah and that Muhammad is His messenger, keeping the prayer, giving zakat, the pilgrimage, and fasting in Ramadan.',
    },
  },
  {
    title: { id: "Belajar Al-Qur'an", en: 'Learning the Quran' },
    collection: 'Bukhari',
    number: 5027,
    arabic: 'خَيْرُكُمْ مَنْ تَعَلَّمَ الْقُرْآنَ وَعَلَّمَهُ',
    meaning: {
      id: "Yang terbaik di antara kalian ialah yang mempelajari Al-Qur'an dan mengajarkannya.",
      en: 'The best of you is the one who learns the Quran and teaches it.',
    },
  },
  {
    title: { id: 'Menuntut ilmu', en: 'Seeking knowledge' },
    collection: 'Muslim',
    number: 2699,
    arabic: 'وَمَنْ سَلَكَ طَرِيقًا يَلْتَمِسُ فِيهِ عِلْمًا سَهَّلَ اللَّهُ لَهُ بِهِ طَرِيقًا إِلَى الْجَنَّةِ',
    meaning: {
      id: 'Siapa yang menempuh jalan untuk mencari ilmu, Allah mudahkan baginya dengan itu jalan ke surga.',
      en: 'Whoever takes a road in search of knowledge, Allah thereby eases their road to Paradise.',
    },
  },
  {
    title: { id: 'Memahami agama', en: 'Understanding the religion' },
    collection: 'Bukhari',
    number: 71,
    arabic: 'مَنْ يُرِدِ اللَّهُ بِهِ خَيْرًا يُفَقِّهْهُ فِي الدِّينِ',
    meaning: {
      id: 'Siapa yang Allah kehendaki kebaikan baginya, Dia jadikan ia paham agama.',
      en: 'When Allah wills good for someone, He gives them understanding of the religion.',
    },
  },
  {
    title: { id: 'Menyampaikan ilmu', en: 'Passing knowledge on' },
    collection: 'Bukhari',
    number: 3461,
    arabic: 'بَلِّغُوا عَنِّي وَلَوْ آيَةً',
    meaning: { id: 'Sampaikanlah dariku walau satu ayat.', en: 'Pass on from me, even a single verse.' },
  },
  {
    title: { id: 'Bersuci', en: 'Purity' },
    collection: 'Muslim',
    number: 223,
    arabic: 'الطُّهُورُ شَطْرُ الْإِيمَانِ',
    meaning: { id: 'Bersuci adalah separuh iman.', en: 'Purification is half of faith.' },
  },
  {
    title: { id: 'Salat berjamaah', en: 'Praying together' },
    collection: 'Bukhari',
    number: 645,
    arabic: 'صَلَاةُ الْجَمَاعَةِ تَفْضُلُ صَلَاةَ الْفَذِّ بِسَبْعٍ وَعِشْرِينَ دَرَجَةً',
    meaning: {
      id: 'Salat berjamaah lebih utama dua puluh tujuh derajat daripada salat sendirian.',
      en: 'Prayer in congregation excels prayer alone by twenty-seven degrees.',
    },
  },
  {
    title: { id: 'Mencintai saudara', en: 'Love for one another' },
    collection: 'Bukhari',
    number: 13,
    arabic: 'لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى يُحِبَّ لِأَخِيهِ مَا يُحِبُّ لِنَفْسِهِ',
    meaning: {
      id: 'Belum sempurna iman seorang dari kalian sampai ia mencintai bagi saudaranya apa yang ia cintai bagi dirinya.',
      en: 'None of you fully believes until he loves for his brother what he loves for himself.',
    },
  },
  {
    title: { id: 'Menjaga lisan dan tangan', en: 'Doing no harm' },
    collection: 'Bukhari',
    number: 10,
    arabic: 'الْمُسْلِمُ مَنْ سَلِمَ الْمُسْلِمُونَ مِنْ لِسَانِهِ وَيَدِهِ وَالْمُهَاجِرُ مَنْ هَجَرَ مَا نَهَى اللَّهُ عَنْهُ',
    meaning: {
      id: 'Muslim ialah orang yang kaum muslim selamat dari lisan dan tangannya, dan orang yang berhijrah ialah yang meninggalkan larangan Allah.',
      en: 'A Muslim is one from whose tongue and hand the Muslims are safe, and an emigrant is one who leaves what Allah has forbidden.',
    },
  },
  {
    title: { id: 'Berkata baik', en: 'Good speech' },
    collection: 'Bukhari',
    number: 6475,
    arabic: 'مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ',
    meaning: {
      id: 'Siapa yang beriman kepada Allah dan hari akhir, hendaklah ia berkata baik atau diam.',
      en: 'Whoever believes in Allah and the Last Day should say what is good or stay silent.',
    },
  },
  {
    title: { id: 'Tanda orang munafik', en: 'The signs of a hypocrite' },
    collection: 'Bukhari',
    number: 33,
    arabic: 'آيَةُ الْمُنَافِقِ ثَلَاثٌ إِذَا حَدَّثَ كَذَبَ وَإِذَا وَعَدَ أَخْلَفَ وَإِذَا اؤْتُمِنَ خَانَ',
    meaning: {
      id: 'Tanda orang munafik ada tiga: bila berbicara ia berdusta, bila berjanji ia ingkar, dan bila dipercaya ia berkhianat.',
      en: 'A hypocrite has three signs: he lies when he speaks, breaks his word when he promises, and betrays when he is trusted.',
    },
  },
  {
    title: { id: 'Nasihat', en: 'Sincere counsel' },
    collection: 'Muslim',
    number: 55,
    arabic: 'الدِّينُ النَّصِيحَةُ',
    meaning: { id: 'Agama adalah nasihat yang tulus.', en: 'The religion is sincere counsel.' },
  },
  {
    title: { id: 'Memudahkan', en: 'Making things easy' },
    collection: 'Bukhari',
    number: 69,
    arabic: 'يَسِّرُوا وَلَا تُعَسِّرُوا وَبَشِّرُوا وَلَا تُنَفِّرُوا',
    meaning: {
      id: 'Mudahkanlah dan jangan mempersulit; gembirakanlah dan jangan membuat orang menjauh.',
      en: 'Make things easy, not hard; bring good news, and do not drive people away.',
    },
  },
  {
    title: { id: 'Silaturahmi', en: 'Family ties' },
    collection: 'Bukhari',
    number: 5986,
    arabic: 'مَنْ أَحَبَّ أَنْ يُبْسَطَ لَهُ فِي رِزْقِهِ وَيُنْسَأَ لَهُ فِي أَثَرِهِ فَلْيَصِلْ رَحِمَهُ',
    meaning: {
      id: 'Siapa yang ingin rezekinya dilapangkan dan umurnya dipanjangkan, hendaklah ia menyambung silaturahmi.',
      en: 'Whoever would like their provision widened and their life lengthened should keep their family ties.',
    },
  },
  {
    title: { id: 'Setiap kebaikan', en: 'Every kindness' },
    collection: 'Bukhari',
    number: 6021,
    arabic: 'كُلُّ مَعْرُوفٍ صَدَقَةٌ',
    meaning: { id: 'Setiap kebaikan adalah sedekah.', en: 'Every good deed is charity.' },
  },
  {
    title: { id: 'Tangan di atas', en: 'The upper hand' },
    collection: 'Bukhari',
    number: 1429,
    arabic: 'الْيَدُ الْعُلْيَا خَيْرٌ مِنَ الْيَدِ السُّفْلَى',
    meaning: {
      id: 'Tangan di atas (yang memberi) lebih baik daripada tangan di bawah (yang meminta).',
      en: 'The upper hand, which gives, is better than the lower hand, which asks.',
    },
  },
  {
    title: { id: 'Adab makan', en: 'Table manners' },
    collection: 'Bukhari',
    number: 5376,
    arabic: 'يَا غُلَامُ سَمِّ اللَّهَ وَكُلْ بِيَمِينِكَ وَكُلْ مِمَّا يَلِيكَ',
    meaning: {
      id: 'Nak, sebutlah nama Allah, makanlah dengan tangan kananmu, dan makanlah yang dekat denganmu.',
      en: 'Young man, say the name of Allah, eat with your right hand, and eat from what is near you.',
    },
  },
  {
    title: { id: 'Sehat dan waktu luang', en: 'Health and free time' },
    collection: 'Bukhari',
    number: 6412,
    arabic: 'نِعْمَتَانِ مَغْبُونٌ فِيهِمَا كَثِيرٌ مِنَ النَّاسِ الصِّحَّةُ وَالْفَرَاغُ',
    meaning: {
      id: 'Ada dua nikmat yang banyak orang merugi di dalamnya: kesehatan dan waktu luang.',
      en: 'There are two blessings in which many people lose out: health and free time.',
    },
  },
  {
    title: { id: 'Seperti musafir', en: 'Like a traveller' },
    collection: 'Bukhari',
    number: 6416,
    arabic: 'كُنْ فِي الدُّنْيَا كَأَنَّكَ غَرِيبٌ أَوْ عَابِرُ سَبِيلٍ',
    meaning: {
      id: 'Hiduplah di dunia seakan-akan engkau orang asing atau musafir yang lewat.',
      en: 'Be in this world as though you were a stranger, or someone passing through.',
    },
  },
];
