import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/qibla/screens'),
  (screens) => screens.QiblaScreen,
);
