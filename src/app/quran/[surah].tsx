import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/quran/screens'),
  (screens) => screens.ReaderScreen,
);
