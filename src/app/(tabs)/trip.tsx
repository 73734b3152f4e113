import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/checklist/screens'),
  (screens) => screens.TripTabScreen,
);
