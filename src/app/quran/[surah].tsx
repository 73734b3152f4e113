import { lazyScreen, loadArabicFont } from '@/ui';

export default lazyScreen(
  () => {
    // Loads in parallel with the screen's code. `useArabicFont` handles a failure.
    void Promise.allSettled([loadArabicFont()]);
    return import('@/features/quran/screens');
  },
  (screens) => screens.ReaderScreen,
);
