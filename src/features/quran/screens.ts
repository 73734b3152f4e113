export { QuranScreen } from './browse/quran-screen';
export { loadAllText as preloadData } from './surah-text';
export { ReaderScreen } from './reader/reader-screen';
