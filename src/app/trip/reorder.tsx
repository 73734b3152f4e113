import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/trip/screens'),
  (screens) => screens.ReorderScreen,
);
