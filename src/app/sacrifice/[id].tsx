import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/sacrifices/screens'),
  (screens) => screens.SacrificeOrderScreen,
);
