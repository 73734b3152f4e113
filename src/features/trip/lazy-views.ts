import { lazyComponent, lazyScreen } from '@/ui';

// Both views load the same chunk. Metro moves code that two chunks share into the first load.
const loadScreens = (): Promise<typeof import('./screens')> => import('./screens');

export const TripScreen = lazyScreen(loadScreens, (screens) => screens.TripScreen);
export const CurrentAndNext = lazyComponent(loadScreens, (screens) => screens.CurrentAndNext);
