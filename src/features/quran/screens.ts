export { QuranScreen } from './browse/quran-screen';
export { loadAllEditions as preloadData } from './editions';
export { ReaderScreen } from './reader/reader-screen';
