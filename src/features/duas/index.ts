import { createElement } from 'react';
import { lazyComponent, Skeleton } from '@/ui';

export type { DuaId } from './content';
export type { LocalizedText } from './content/types';

/** Lazy, because Metro moves modules that two chunks import statically into the initial bundle. */
export const DuaCard = lazyComponent(
  () => import('./screens'),
  (screens) => screens.DuaCard,
  createElement(Skeleton, { rows: 1, height: 200 }),
);
