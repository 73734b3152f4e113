import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/me/screens'),
  (screens) => screens.MeScreen,
);
