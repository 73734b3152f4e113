export { getReaderPath } from './navigation';
export { useQuranStore } from './quran-store';
