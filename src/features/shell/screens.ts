export { ErrorBoundary, NotFoundScreen } from './dead-ends';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
