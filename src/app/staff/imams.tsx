import { lazyScreen } from '@/ui';

export default lazyScreen(
  () => import('@/features/imams/screens'),
  (screens) => screens.ImamEditorScreen,
);
