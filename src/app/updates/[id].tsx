import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/updates/screens'),
  (screens) => screens.UpdateScreen,
);
