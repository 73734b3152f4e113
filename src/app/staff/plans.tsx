import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/insurance/screens'),
  (screens) => screens.PlansScreen,
);
