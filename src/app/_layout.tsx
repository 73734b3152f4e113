import type { ReactNode } from 'react';
import { RootLayout } from '@/features/shell/screens';
import { preloadScreens } from '@/preload';

export { ErrorBoundary } from '@/features/shell/screens';

export default function Layout(): ReactNode {
  return <RootLayout onSettled={preloadScreens} />;
}
