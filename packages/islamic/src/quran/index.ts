// Apart from the package's index, so that the web version can start without cities, calendars and prayer times.
export * from '../memorisation';
export * from './divisions';
export * from './passages';
export * from './surahs';
