import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/settings/screens'),
  (screens) => screens.StorageScreen,
);
