import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/duas/screens'),
  (screens) => screens.SetScreen,
);
