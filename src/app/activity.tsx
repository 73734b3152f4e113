import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/activity/screens'),
  (screens) => screens.ActivityScreen,
);
