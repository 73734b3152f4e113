import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/prayer/screens'),
  (screens) => screens.AlertsScreen,
);
