import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/staff/screens'),
  (screens) => screens.StaffConsoleScreen,
);
