import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/giving/screens'),
  (screens) => screens.CauseScreen,
);
