// An entry point of its own, so that neither the server nor the app's start-up carries these texts.
export * from './devotions/load';
export * from './quran/search';
export * from './quran/text';
