import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/rites/screens'),
  (screens) => screens.CounterScreen,
);
