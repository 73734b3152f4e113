import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/guides/screens'),
  (screens) => screens.AvailabilityScreen,
);
