export * from './memorisation';
export * from './quran/passages';
export * from './quran/surahs';
