import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/visa/screens'),
  (screens) => screens.VisaApplicationScreen,
);
